import {useState} from 'react';
import {Notice} from 'common/Notice/Notice';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {listOpeningConflicts} from 'store/sync/conflicts';
import {ReadingConflictSheet} from './ReadingConflictSheet';
import {SetConflictSheet} from './SetConflictSheet';

/**
 * Offers the measurements that lost a sync conflict, one conflict at a time.
 * `onRestore(changedReadings)` stores readings through the editor.
 */
export function ReadingConflictNotice({
  openingId,
  project,
  readings,
  onRestore,
}) {
  const {t} = useTranslation();
  const {data: conflicts = []} = useStoreQuery(listOpeningConflicts, openingId);
  const [shownConflictId, setShownConflictId] = useState(null);
  // The query keeps the previous opening's result while `openingId` changes.
  const ownConflicts = conflicts.filter(
    conflict => conflict.openingId === openingId,
  );
  if (ownConflicts.length === 0) {
    return null;
  }
  // A conflict that arrives does not replace the one that is being compared.
  const conflict =
    ownConflicts.find(({id}) => id === shownConflictId) ?? ownConflicts[0];
  const sheetProps = {
    conflict,
    project,
    isVisible: conflict.id === shownConflictId,
    onClose: () => setShownConflictId(null),
  };

  return (
    <>
      <Notice
        tone="warning"
        icon="history"
        title={t(
          conflict.readings
            ? 'sync.conflicts.readingsNotice'
            : 'sync.conflicts.setNotice',
        )}
        detail={t('sync.conflicts.noticeDetail')}
        onPress={() => setShownConflictId(conflict.id)}
      />
      {conflict.readings ? (
        <ReadingConflictSheet
          key={conflict.id}
          {...sheetProps}
          readings={readings}
          onRestore={onRestore}
        />
      ) : (
        <SetConflictSheet key={conflict.id} {...sheetProps} />
      )}
    </>
  );
}
