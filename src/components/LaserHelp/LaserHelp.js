import {useState} from 'react';
import {Platform} from 'react-native';
import {FormScrollView} from 'common/FormScrollView/FormScrollView';
import {Header} from 'common/Header/Header';
import {Screen} from 'common/Screen/Screen';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {useTranslation} from 'hooks/useTranslation';
import {HelpCard} from './HelpCard';
import {KeystrokeIllustration} from './KeystrokeIllustration';
import {MeterIllustration} from './MeterIllustration';
import {PairingIllustration} from './PairingIllustration';
import {ReadingTest} from './ReadingTest';
import {useStyles} from './styles';

const PLATFORMS = ['ios', 'android'];

export function LaserHelp() {
  const {t} = useTranslation();
  const styles = useStyles();
  const [platform, setPlatform] = useState(
    Platform.OS === 'android' ? 'android' : 'ios',
  );

  return (
    <Screen>
      <Header title={t('laserHelp.title')} />
      <FormScrollView hasBottomInset>
        <ReadingTest />

        <SectionHeader
          isLarge
          title={t('laserHelp.setUp')}
          style={styles.section}
        />
        <SegmentedControl
          label={t('laserHelp.platform')}
          options={PLATFORMS.map(value => ({
            value,
            label: t(`laserHelp.platforms.${value}`),
          }))}
          value={platform}
          onChange={setPlatform}
        />
        <HelpCard
          stepNumber={1}
          illustration={<MeterIllustration />}
          title={t('laserHelp.keyboardMode.title')}
          text={t('laserHelp.keyboardMode.text')}
        />
        <HelpCard
          stepNumber={2}
          illustration={<PairingIllustration platform={platform} />}
          title={t('laserHelp.pairing.title')}
          text={t(`laserHelp.pairing.${platform}`)}
        />
        <HelpCard
          stepNumber={3}
          illustration={<KeystrokeIllustration />}
          title={t('laserHelp.format.title')}
          text={t('laserHelp.format.text')}
        />

        <SectionHeader
          isLarge
          title={t('laserHelp.troubleshooting')}
          style={styles.section}
        />
        <HelpCard
          icon="languages"
          title={t('laserHelp.layout.title')}
          text={t(`laserHelp.layout.${platform}`)}
        />
        <HelpCard
          icon="keyboard"
          title={t('laserHelp.hiddenKeyboard.title')}
          text={t(`laserHelp.hiddenKeyboard.${platform}`)}
        />
      </FormScrollView>
    </Screen>
  );
}
