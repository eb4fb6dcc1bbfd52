import {useTranslation} from 'react-i18next';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {Header} from 'common/Header/Header';
import {Screen} from 'common/Screen/Screen';
import {AboutSection} from './AboutSection';
import {GeneralSection} from './GeneralSection';
import {SharingSection} from './SharingSection';

export function Settings() {
  const {t} = useTranslation();
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <FormScrollView hasBottomInset>
        <GeneralSection />
        <SharingSection />
        <AboutSection />
      </FormScrollView>
    </Screen>
  );
}
