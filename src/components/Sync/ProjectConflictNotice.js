import {Notice} from 'common/Notice/Notice';
import {useTranslation} from 'hooks/useTranslation';
import {ConflictListSheet} from './ConflictListSheet';
import {useConflictList} from './useConflictList';

/** Counts the project's openings with a conflict, so that none is ordered unseen. */
export function ProjectConflictNotice({projectId, detail, isPressable = true}) {
  const {t} = useTranslation();
  const {openingCount, showSheet, sheetProps} = useConflictList(projectId);
  if (openingCount === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="history"
        title={t('sync.conflicts.openingCount', {count: openingCount})}
        detail={detail ?? t('sync.conflicts.cause')}
        onPress={isPressable ? showSheet : undefined}
      />
      <ConflictListSheet {...sheetProps} />
    </>
  );
}
