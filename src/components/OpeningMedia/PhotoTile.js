import {Icon} from 'common/Icon/Icon';
import {Footnote} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeDimensionLine} from 'localization/describeDimensionLine';
import {FILE_STATE_ICONS} from './fileStates';
import {PhotoThumbnail} from './PhotoThumbnail';
import {useStyles} from './styles';

export function PhotoTile({photo, number, units, storedFiles, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatLength} = useLengthFormat(units);
  const {fileState, thumbnailPath, caption, dimensionLines, readings} = photo;
  const lines = dimensionLines.map(line => ({
    ...line,
    label: describeDimensionLine(t, line, {readings, formatLength}),
  }));
  const isReady = fileState === 'ready';
  const detail = isReady
    ? [caption, ...lines.map(line => line.label)].filter(Boolean).join(', ')
    : t(`fileStates.${fileState}.title`);
  const nameKey = detail ? 'photos.nameWithDetail' : 'photos.name';

  function renderContent() {
    if (!isReady) {
      return (
        <>
          <Icon name={FILE_STATE_ICONS[fileState]} color="neutralText" />
          <Footnote color="neutralText" numberOfLines={1}>
            {t(`fileStates.${fileState}.short`)}
          </Footnote>
        </>
      );
    }
    if (storedFiles.isMissing(thumbnailPath)) {
      return <Icon name="image" size={24} color="neutralText" />;
    }
    const uri = storedFiles.getUri(thumbnailPath);
    return <PhotoThumbnail photo={photo} uri={uri} lines={lines} />;
  }

  return (
    <Touchable
      aria-label={t(nameKey, {number, detail})}
      onPress={onPress}
      style={styles.photoTile}>
      {renderContent()}
    </Touchable>
  );
}
