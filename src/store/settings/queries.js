import {settingsTable} from './table';

export async function getSettings(store) {
  const [settings] = await settingsTable.selectRecords(store, 'WHERE id = 1');
  return settings;
}
getSettings.recordTypes = [];
