import {memo} from 'react';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {SectionHeader} from 'common/SectionHeader/SectionHeader';
import {Caption} from 'common/Text/Text';
import {useStoredFiles} from 'hooks/useStoredFiles';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {listAttachments} from 'store/attachments/queries';
import {AttachmentRow} from './AttachmentRow';
import {CopyingRow} from './CopyingRow';
import {FailureNotice} from './FailureNotice';
import {getFileState} from './fileStates';
import {useStyles} from './styles';
import {useAttachmentAdding} from './useAttachmentAdding';

function listLocalPaths(attachments) {
  return attachments
    .filter(attachment => !attachment.isDownloading)
    .map(attachment => attachment.filePath);
}

/** The opening may not be stored yet: `ensureOpeningStored` runs before any picker. */
export const AttachmentList = memo(function AttachmentListView({
  openingId,
  isReadOnly,
  ensureOpeningStored,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const query = useStoreQuery(listAttachments, openingId);
  const adding = useAttachmentAdding({openingId, ensureOpeningStored});
  const attachments = query.data ?? [];
  const storedFiles = useStoredFiles(listLocalPaths(attachments));
  const isEmpty = query.data?.length === 0 && !adding.progress;

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('attachments.title')}
        style={!isReadOnly && styles.headerWithButton}>
        {!isReadOnly && (
          <Button
            isCompact
            variant="text"
            label={t('attachments.add')}
            onPress={adding.pickAttachment}
          />
        )}
      </SectionHeader>
      {query.error && (
        <FailureNotice error={query.error} onRetry={query.reload} />
      )}
      {adding.failure && (
        <FailureNotice
          error={adding.failure.error}
          onRetry={adding.pickAttachment}
        />
      )}
      {attachments.map(attachment => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          fileState={getFileState(attachment, storedFiles)}
          isReadOnly={isReadOnly}
        />
      ))}
      {adding.progress && (
        <CopyingRow name={adding.progress.name} onCancel={adding.cancelTask} />
      )}
      {isEmpty && (
        <Caption>
          {t(isReadOnly ? 'attachments.none' : 'attachments.hint')}
        </Caption>
      )}
    </View>
  );
});
