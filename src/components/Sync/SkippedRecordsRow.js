import {useConfirm} from 'common/Confirm/useConfirm';
import {ListRow} from 'common/List/ListRow';
import {useTranslation} from 'hooks/useTranslation';

/** `counts` maps each reason for skipping a record to the number of records. */
export function SkippedRecordsRow({counts, onDismiss}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const reasons = Object.keys(counts).filter(reason => counts[reason] > 0);
  if (reasons.length === 0) {
    return null;
  }
  const count = reasons.reduce((sum, reason) => sum + counts[reason], 0);
  const title = t('sync.skipped.title', {count});

  async function showReport() {
    const isDismissed = await confirm({
      title,
      message: reasons
        .map(reason => t(`sync.skipped.${reason}`, {count: counts[reason]}))
        .join('\n\n'),
      confirmLabel: t('sync.skipped.dismiss'),
      cancelLabel: t('common.close'),
    });
    if (isDismissed) {
      await onDismiss();
    }
  }

  return (
    <ListRow
      icon="file-x"
      title={title}
      detail={t('sync.skipped.detail')}
      onPress={showReport}
    />
  );
}
