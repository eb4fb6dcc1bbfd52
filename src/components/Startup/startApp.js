import {setLanguage} from 'localization/i18n';
import {resolveLanguage} from 'localization/languages';
import {openStore} from 'store/openStore';
import {getSettings} from 'store/settings/queries';
import {loadPreferences} from './loadPreferences';

/** Loads what the first screen needs, so that it never renders with defaults first. */
export async function startApp(services) {
  let languageSetting = null;
  try {
    const [store, preferences] = await Promise.all([
      openStore(services),
      loadPreferences(services.preferences),
    ]);
    const settings = await getSettings(store);
    languageSetting = settings.language;
    return {store, preferences, settings};
  } finally {
    // After a failure there is no setting, and the device's language explains it.
    await setLanguage(resolveLanguage(languageSetting, services.locale));
  }
}
