import {defineTable} from '../defineTable';

export const photoTable = defineTable({
  name: 'photos',
  columns: [
    'openingId',
    'filePath',
    'thumbnailPath',
    'width',
    'height',
    'caption',
    'createdAt',
    'updatedAt',
  ],
  jsonColumns: ['dimensionLines'],
});
