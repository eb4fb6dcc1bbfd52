import {useEffect} from 'react';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Header} from 'common/Header/Header';
import {QueryState} from 'common/QueryState/QueryState';
import {Screen} from 'common/Screen/Screen';
import {
  FILE_STATE_ICONS,
  getFileState,
} from 'components/OpeningMedia/fileStates';
import {useStoredFiles} from 'hooks/useStoredFiles';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {getPhotoDetails} from 'store/photos/queries';
import {LineEditor} from './LineEditor';

export function DimensionLines({navigation, route}) {
  const {t} = useTranslation();
  const query = useStoreQuery(getPhotoDetails, route.params.photoId);
  const {photo, opening, project} = query.data ?? {};
  const storedFiles = useStoredFiles(
    photo && !photo.isDownloading ? [photo.filePath] : [],
  );

  useEffect(() => {
    // iOS would read a line that is drawn from the left as a swipe back.
    navigation.setOptions({gestureEnabled: false});
  }, [navigation]);

  function renderBody() {
    if (!photo) {
      return <QueryState query={query} />;
    }
    const fileState = getFileState(photo, storedFiles);
    if (fileState !== 'ready') {
      return (
        <EmptyState
          icon={FILE_STATE_ICONS[fileState]}
          title={t(`fileStates.${fileState}.title`)}
          message={t(`fileStates.${fileState}.detail`)}
        />
      );
    }
    return (
      <LineEditor
        photo={photo}
        uri={storedFiles.getUri(photo.filePath)}
        opening={opening}
        project={project}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={t('dimensionLines.title')}
        subtitle={[opening?.label, photo?.caption].filter(Boolean).join(' · ')}>
        <Button
          variant="text"
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      </Header>
      {renderBody()}
    </Screen>
  );
}
