import {memo, useState} from 'react';
import {View} from 'react-native';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {Caption} from 'common/Text/Text';
import {useStoredFiles} from 'hooks/useStoredFiles';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {listPhotos} from 'store/photos/queries';
import {AddPhotoTiles} from './AddPhotoTiles';
import {FailureNotice} from './FailureNotice';
import {getFileState} from './fileStates';
import {PhotoTiles} from './PhotoTiles';
import {useStyles} from './styles';
import {UnavailablePhotoSheet} from './UnavailablePhotoSheet';
import {usePhotoAdding} from './usePhotoAdding';
import {Viewer} from './Viewer/Viewer';

function listLocalPaths(photos) {
  return photos
    .filter(photo => !photo.isDownloading)
    .flatMap(photo => [photo.filePath, photo.thumbnailPath]);
}

/** The opening may not be stored yet: `ensureOpeningStored` runs before any picker. */
export const PhotoStrip = memo(function PhotoStripView({
  openingId,
  units,
  isReadOnly,
  ensureOpeningStored,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const query = useStoreQuery(listPhotos, openingId);
  const adding = usePhotoAdding({openingId, ensureOpeningStored});
  const records = query.data ?? [];
  const storedFiles = useStoredFiles(listLocalPaths(records));
  const [viewerPhotoId, setViewerPhotoId] = useState(null);
  const [sheetPhotoId, setSheetPhotoId] = useState(null);

  const photos = records.map(photo => ({
    ...photo,
    fileState: getFileState(photo, storedFiles),
  }));
  const isReady = photo => photo.fileState === 'ready';
  const openPhoto = photo =>
    isReady(photo) ? setViewerPhotoId(photo.id) : setSheetPhotoId(photo.id);
  const photoCount = photos.length;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('photos.title')}
        detail={photoCount > 0 && t('photos.count', {count: photoCount})}
      />
      {query.error && (
        <FailureNotice error={query.error} onRetry={query.reload} />
      )}
      {adding.failure && (
        <FailureNotice
          error={adding.failure.error}
          onRetry={() => adding.runTask(adding.failure.task)}
        />
      )}
      {isReadOnly && query.data && photoCount === 0 ? (
        <Caption>{t('photos.none')}</Caption>
      ) : (
        <View style={styles.strip}>
          {!isReadOnly && <AddPhotoTiles adding={adding} />}
          <PhotoTiles
            photos={photos}
            units={units}
            storedFiles={storedFiles}
            onOpen={openPhoto}
          />
        </View>
      )}
      {viewerPhotoId && (
        <Viewer
          photos={photos.filter(isReady)}
          initialPhotoId={viewerPhotoId}
          storedFiles={storedFiles}
          isReadOnly={isReadOnly}
          onClose={() => setViewerPhotoId(null)}
        />
      )}
      <UnavailablePhotoSheet
        photo={photos.find(
          photo => photo.id === sheetPhotoId && !isReady(photo),
        )}
        isReadOnly={isReadOnly}
        onClose={() => setSheetPhotoId(null)}
      />
    </View>
  );
});
