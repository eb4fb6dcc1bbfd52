import {useNavigation} from '@react-navigation/native';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {ToggleRow} from 'common/List/ToggleRow';
import {useSettings} from 'hooks/useSettings';
import {useTranslation} from 'hooks/useTranslation';
import {ROUTES} from 'navigation/routes';
import {LanguageRow} from './LanguageRow';
import {Section} from './Section';
import {useSaveSettings} from './useSaveSettings';

export function SharingSection() {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Section title={t('settings.sections.sharing')}>
      <ListGroup>
        <ListRow
          icon="building"
          title={t('settings.companyProfile')}
          detail={settings.companyName ?? t('settings.companyProfileDetail')}
          onPress={() => navigation.navigate(ROUTES.CompanyProfile)}
        />
        <LanguageRow
          icon="file-text"
          title={t('settings.reportLanguage')}
          value={settings.reportLanguage}
          automaticLabel={t('settings.appLanguage')}
          automaticCode={i18n.language}
          onChange={reportLanguage => saveSettings({reportLanguage})}
        />
        <ToggleRow
          icon="share"
          title={t('settings.autoActivate')}
          detail={t('settings.autoActivateDetail')}
          value={settings.autoActivate}
          onChange={autoActivate => saveSettings({autoActivate})}
        />
      </ListGroup>
    </Section>
  );
}
