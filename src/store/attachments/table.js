import {defineTable} from '../defineTable';

export const attachmentTable = defineTable({
  name: 'attachments',
  columns: [
    'openingId',
    'filePath',
    'mime',
    'name',
    'size',
    'createdAt',
    'updatedAt',
  ],
});
