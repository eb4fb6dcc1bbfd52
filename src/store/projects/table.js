import {SIZE_RULE_FIELDS} from 'domain/sizeRules';
import {defineTable} from '../defineTable';

export const projectTable = defineTable({
  name: 'projects',
  columns: [
    'name',
    'client',
    'site',
    'notes',
    'context',
    'units',
    'status',
    ...SIZE_RULE_FIELDS,
    'createdAt',
    'detailsEditedAt',
    'sizeRulesEditedAt',
    'updatedAt',
    'sharedAt',
    'sharedRevision',
  ],
  booleanColumns: ['isRecovered'],
});
