import {parseValues, settingsSchema} from 'domain/schemas';
import {getSettings} from './queries';
import {settingsTable} from './table';

/** Returns the change set that stores `values` and removes a replaced logo. */
export async function createSettingsChangeSet(store, values) {
  const settings = await getSettings(store);
  const fields = parseValues(settingsSchema, {...settings, ...values});
  const isLogoReplaced =
    settings.logoPath && settings.logoPath !== fields.logoPath;
  return {
    statements: [settingsTable.createUpsert({...settings, ...fields})],
    removedFiles: isLogoReplaced ? [settings.logoPath] : [],
  };
}

/** Changes the fields in `values` and keeps the others. */
export function updateSettings(store, values) {
  return store.writeChanges(() => createSettingsChangeSet(store, values));
}
