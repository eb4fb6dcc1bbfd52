import {DEFAULT_SIZE_SETTINGS} from 'domain/sizeRules';
import {defineTable} from '../defineTable';

export const settingsTable = defineTable({
  name: 'settings',
  columns: [
    'language',
    'reportLanguage',
    ...Object.keys(DEFAULT_SIZE_SETTINGS),
    'companyName',
    'surveyorName',
    'contactDetails',
    'logoPath',
  ],
  booleanColumns: ['autoActivate', 'icloud'],
});
