import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {ControlText} from 'common/Text/Text';
import {Toggle} from 'common/Toggle/Toggle';
import {useTranslation} from 'hooks/useTranslation';
import {GuideCaption} from './GuideCaption';
import {GuideDrawing} from './GuideDrawing';
import {useStyles} from './styles';

const SMALL_GUIDE = {width: 92, height: 108};
const LARGE_GUIDE = {width: 150, height: 140};

export function GuideCard({isWide, isLaserMode, onLaserModeChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.guideCard, isWide && styles.wideGuideCard]}>
      <GuideDrawing {...(isWide ? LARGE_GUIDE : SMALL_GUIDE)} />
      <View style={styles.guideTexts}>
        <GuideCaption />
        <Toggle
          label={t('opening.laserMode')}
          value={isLaserMode}
          onChange={onLaserModeChange}
          style={styles.laserToggle}>
          <Icon name="crosshair" color="accent" />
          <ControlText numberOfLines={2} style={styles.laserLabel}>
            {t('opening.laserMode')}
          </ControlText>
        </Toggle>
      </View>
    </View>
  );
}
