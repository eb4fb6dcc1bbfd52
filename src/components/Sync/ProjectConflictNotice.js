import {useState} from 'react';
import {Notice} from 'common/Notice/Notice';
import {useStoreQuery} from 'hooks/useStoreQuery';
import {useTranslation} from 'hooks/useTranslation';
import {listConflictedOpenings} from 'store/sync/conflicts';
import {ConflictListSheet} from './ConflictListSheet';

/** Leads to the project's openings with a conflict, so that none is ordered unseen. */
export function ProjectConflictNotice({projectId, style}) {
  const {t} = useTranslation();
  const {data: openings = []} = useStoreQuery(
    listConflictedOpenings,
    projectId,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (openings.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="history"
        title={t('sync.conflicts.openingCount', {count: openings.length})}
        detail={t('sync.conflicts.cause')}
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <ConflictListSheet
        openings={openings}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
