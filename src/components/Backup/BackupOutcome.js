import {Notice} from 'common/Notice/Notice';
import {describeUnavailableFile} from 'exports/describeUnavailableFile';
import {useTranslation} from 'hooks/useTranslation';

const MAX_NAMED_FILE_COUNT = 5;

function describeFiles(t, files) {
  const lines = files.slice(0, MAX_NAMED_FILE_COUNT).map(file =>
    t('backup.omittedFile', {
      projectName: file.projectName,
      description: describeUnavailableFile(t, file),
    }),
  );
  const otherCount = files.length - lines.length;
  if (otherCount > 0) {
    lines.push(t('backup.moreFiles', {count: otherCount}));
  }
  return lines.join('\n');
}

export function BackupOutcome({isConfirmed, unavailableFiles}) {
  const {t} = useTranslation();
  return (
    <>
      {isConfirmed ? (
        <Notice tone="success" title={t('backup.shared')} />
      ) : (
        <Notice
          tone="info"
          title={t('backup.unconfirmedTitle')}
          detail={t('backup.unconfirmedDetail')}
        />
      )}
      {unavailableFiles.length > 0 && (
        <Notice
          tone="warning"
          icon="image-off"
          title={t('backup.omittedFiles', {count: unavailableFiles.length})}
          detail={describeFiles(t, unavailableFiles)}
        />
      )}
    </>
  );
}
