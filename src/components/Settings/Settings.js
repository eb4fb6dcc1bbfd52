import {useEffect} from 'react';
import {Header} from 'common/Header/Header';
import {ReadingDock} from 'common/ReadingInput/ReadingDock';
import {ReadingScrollView} from 'common/ReadingInput/ReadingScrollView';
import {Screen} from 'common/Screen/Screen';
import {useTranslation} from 'hooks/useTranslation';
import {GeneralSection} from './GeneralSection';
import {LowerSections} from './LowerSections';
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
        <LowerSections />
      </ReadingScrollView>
      <ReadingDock controller={controller} />
    </Screen>
  );
}
