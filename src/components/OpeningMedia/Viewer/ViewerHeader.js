import {useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'common/IconButton/IconButton';
import {Heading} from 'common/Text/Text';
import {useTranslation} from 'hooks/useTranslation';
import {spacing} from 'theme/metrics';
import {CaptionPanel} from './CaptionPanel';
import {useStyles} from './styles';
import {ViewerContext} from './ViewerContext';

export function ViewerHeader({imageIndex}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {photos, panel, getPhoto, closeViewer} = useContext(ViewerContext);
  const number = photos.indexOf(getPhoto(imageIndex)) + 1;
  return (
    <View style={styles.header}>
      <View style={[styles.titleRow, {paddingTop: top + spacing.xs}]}>
        <IconButton
          icon="x"
          size={24}
          label={t('common.close')}
          onPress={closeViewer}
        />
        <Heading role="heading" style={styles.title}>
          {t('photos.position', {number, total: photos.length})}
        </Heading>
      </View>
      {/* At the top, where the keyboard cannot cover it. */}
      {panel?.name === 'caption' && <CaptionPanel />}
    </View>
  );
}
