import {Notice} from 'common/Notice/Notice';
import {describeUnavailableFile} from 'exports/describeUnavailableFile';
import {buildSnapshot} from 'exports/snapshot/buildSnapshot';
import {listUnavailableFiles} from 'exports/snapshot/listFiles';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';

const MAX_NAMED_FILE_COUNT = 3;

async function findUnavailableFiles(store, projectId) {
  return listUnavailableFiles(await buildSnapshot(store, projectId));
}

export function UnavailableFilesNotice({projectId}) {
  const {t} = useTranslation();
  const {data: files = []} = useStoreQuery(findUnavailableFiles, projectId);
  if (files.length === 0) {
    return null;
  }
  const lines = files
    .slice(0, MAX_NAMED_FILE_COUNT)
    .map(file => describeUnavailableFile(t, file));
  const otherCount = files.length - lines.length;
  if (otherCount > 0) {
    lines.push(t('exportSheet.moreFiles', {count: otherCount}));
  }
  return (
    <Notice
      tone="warning"
      icon="image-off"
      title={t('exportSheet.unavailableFiles', {count: files.length})}
      detail={lines.join('\n')}
    />
  );
}
