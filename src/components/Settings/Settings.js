import {useEffect} from 'react';
import {AfterFirstFrame, FirstFrame} from 'common/FirstFrame/FirstFrame';
import {Header} from 'common/Header/Header';
import {ReadingDock} from 'common/ReadingInput/ReadingDock';
import {ReadingScrollView} from 'common/ReadingInput/ReadingScrollView';
import {Screen} from 'common/Screen/Screen';
import {useTranslation} from 'hooks/useTranslation';
import {AboutSection} from './AboutSection';
import {DataSection} from './DataSection';
import {GeneralSection} from './GeneralSection';
import {SharingSection} from './SharingSection';
import {SizeSettingsSection} from './SizeSettingsSection';
import {useApplyOnLeave} from './useApplyOnLeave';
import {useSizeSettings} from './useSizeSettings';

export function Settings({navigation}) {
  const {t} = useTranslation();
  const sizeSettings = useSizeSettings();
  const {controller, values, getLabel, changeValues} = sizeSettings;
  useApplyOnLeave(sizeSettings);

  // A covered field must not take the readings meant for the laser test.
  useEffect(
    () => navigation.addListener('blur', controller.hideKeypad),
    [navigation, controller],
  );

  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ReadingScrollView controller={controller} hasBottomInset>
        <GeneralSection />
        <SizeSettingsSection
          controller={controller}
          values={values}
          getLabel={getLabel}
          onChange={changeValues}
        />
        <FirstFrame>
          <AfterFirstFrame>
            <SharingSection />
            <DataSection />
            <AboutSection />
          </AfterFirstFrame>
        </FirstFrame>
      </ReadingScrollView>
      <ReadingDock controller={controller} />
    </Screen>
  );
}
