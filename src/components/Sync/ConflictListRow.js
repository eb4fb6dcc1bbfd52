import {useState} from 'react';
import {ListRow} from 'common/List/ListRow';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {listConflictedOpenings} from 'store/sync/conflicts';
import {ConflictListSheet} from './ConflictListSheet';

/** Leads from Settings to the openings with a conflict, in every project. */
export function ConflictListRow() {
  const {t} = useTranslation();
  const {data: openings = []} = useStoreQuery(listConflictedOpenings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (openings.length === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="history"
        title={t('sync.conflicts.openingCount', {count: openings.length})}
        detail={t('sync.conflicts.cause')}
        detailColor="warningText"
        onPress={() => setIsSheetVisible(true)}
      />
      <ConflictListSheet
        openings={openings}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
