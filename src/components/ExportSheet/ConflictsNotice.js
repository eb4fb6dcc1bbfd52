import {Notice} from 'common/Notice/Notice';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {listConflictedOpenings} from 'store/sync/conflicts';

/** Warns before a size is sent while a reading from another device awaits a choice. */
export function ConflictsNotice({projectId}) {
  const {t} = useTranslation();
  const {data: openings = []} = useStoreQuery(
    listConflictedOpenings,
    projectId,
  );
  if (openings.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="history"
      title={t('sync.conflicts.openingCount', {count: openings.length})}
      detail={t('exportSheet.conflictsDetail')}
    />
  );
}
