import {ListRow} from 'common/List/ListRow';
import {useTranslation} from 'hooks/useTranslation';
import {ConflictListSheet} from './ConflictListSheet';
import {useConflictList} from './useConflictList';

/** Leads from Settings to the openings with a conflict, in every project. */
export function ConflictListRow() {
  const {t} = useTranslation();
  const {openingCount, showSheet, sheetProps} = useConflictList();
  if (openingCount === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="history"
        title={t('sync.conflicts.openingCount', {count: openingCount})}
        detail={t('sync.conflicts.cause')}
        detailColor="warningText"
        onPress={showSheet}
      />
      <ConflictListSheet {...sheetProps} />
    </>
  );
}
