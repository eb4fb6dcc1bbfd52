import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {IconButton} from 'common/IconButton/IconButton';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {Footnote} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useTranslation} from 'hooks/useTranslation';
import {useStyles} from './styles';

/** Take and Pick, or a progress bar while photos are being added. */
export function AddPhotoTiles({adding}) {
  const {t} = useTranslation();
  const styles = useStyles();

  if (adding.progress) {
    const {index, total} = adding.progress;
    const label = t('photos.adding', {number: index + 1, total});
    return (
      <View style={styles.progressTile}>
        <View style={styles.progressContent}>
          <Footnote color="text" numberOfLines={2}>
            {label}
          </Footnote>
          <ProgressBar label={label} progress={(index + 0.5) / total} />
        </View>
        <IconButton
          icon="x"
          color="textMuted"
          label={t('photos.cancelAdding')}
          onPress={adding.cancelTask}
        />
      </View>
    );
  }

  const sources = [
    {name: 'take', icon: 'camera', onPress: adding.takePhoto},
    {name: 'pick', icon: 'images', onPress: adding.pickPhotos},
  ];
  return sources.map(({name, icon, onPress}) => (
    <Touchable
      key={name}
      aria-label={t(`photos.${name}Name`)}
      onPress={onPress}
      style={styles.addTile}>
      <Icon name={icon} size={22} color="textMuted" />
      <Footnote numberOfLines={1}>{t(`photos.${name}`)}</Footnote>
    </Touchable>
  ));
}
