import {useTranslation} from 'react-i18next';
import {Header} from 'common/Header/Header';
import {ReadingDock} from 'common/ReadingInput/ReadingDock';
import {ReadingScrollView} from 'common/ReadingInput/ReadingScrollView';
import {Screen} from 'common/Screen/Screen';
import {AboutSection} from './AboutSection';
import {GeneralSection} from './GeneralSection';
import {SharingSection} from './SharingSection';
import {SizeSettingsSection} from './SizeSettingsSection';
import {useApplyOnLeave} from './useApplyOnLeave';
import {useSizeSettings} from './useSizeSettings';

export function Settings() {
  const {t} = useTranslation();
  const sizeSettings = useSizeSettings();
  const {controller, values, changeValues} = sizeSettings;
  useApplyOnLeave(sizeSettings);

  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ReadingScrollView controller={controller} hasBottomInset>
        <GeneralSection />
        <SizeSettingsSection
          controller={controller}
          values={values}
          onChange={changeValues}
        />
        <SharingSection />
        <AboutSection />
      </ReadingScrollView>
      <ReadingDock controller={controller} />
    </Screen>
  );
}
