import {useNavigation} from '@react-navigation/native';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {useServices} from 'hooks/useServices';
import {useSettings} from 'hooks/useSettings';
import {useTranslation} from 'hooks/useTranslation';
import {resolveLanguage} from 'localization/languages';
import {ROUTES} from 'navigation/routes';
import {LanguageRow} from './LanguageRow';
import {useSaveSettings} from './useSaveSettings';

export function GeneralSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {locale} = useServices();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <ListGroup>
      <LanguageRow
        icon="languages"
        title={t('settings.language')}
        value={settings.language}
        automaticLabel={t('settings.deviceLanguage')}
        automaticCode={resolveLanguage(null, locale)}
        onChange={language => saveSettings({language})}
      />
      <ListRow
        icon="crosshair"
        title={t('settings.laserHelp')}
        detail={t('settings.laserHelpDetail')}
        onPress={() => navigation.navigate(ROUTES.LaserHelp)}
      />
    </ListGroup>
  );
}
