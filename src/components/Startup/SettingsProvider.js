import {useEffect} from 'react';
import {AppState} from 'react-native';
import {showErrorToast} from 'common/Toast/showToast';
import {useServices} from 'hooks/useServices';
import {SettingsContext} from 'hooks/useSettings';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {setLanguage} from 'localization/i18n';
import {resolveLanguage} from 'localization/languages';
import {getSettings} from 'store/settings/queries';

export function SettingsProvider({initialSettings, children}) {
  const {locale} = useServices();
  const {data: settings = initialSettings} = useStoreQuery(getSettings);

  useEffect(() => {
    function applyLanguage() {
      setLanguage(resolveLanguage(settings.language, locale)).catch(
        showErrorToast,
      );
    }
    applyLanguage();
    // The device's language has no change event, but it changes outside the app.
    const subscription = AppState.addEventListener('change', applyLanguage);
    return () => subscription.remove();
  }, [settings.language, locale]);

  return <SettingsContext value={settings}>{children}</SettingsContext>;
}
