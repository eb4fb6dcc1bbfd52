import {READING_FIELDS} from 'domain/readingFields';
import {defineTable} from '../defineTable';

export const openingTable = defineTable({
  name: 'openings',
  columns: [
    'projectId',
    'sortIndex',
    'label',
    'type',
    'room',
    'floor',
    'notes',
    ...READING_FIELDS,
    'operation',
    'hingeSide',
    'direction',
    'updatedAt',
  ],
  booleanColumns: ['isRecovered'],
  jsonColumns: ['copiedFields'],
});
