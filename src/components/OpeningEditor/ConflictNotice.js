import {ReadingConflictNotice} from 'components/Sync/ReadingConflictNotice';
import {useDeferredResult} from './useOpeningResult';

/** Offers readings that lost a sync conflict, and restores them through the form. */
export function ConflictNotice({openingId, actions}) {
  const {opening, project} = useDeferredResult();
  const restoreReadings = readings =>
    actions.changeValues({
      ...readings,
      copiedFields: opening.copiedFields.filter(field => !(field in readings)),
    });
  return (
    <ReadingConflictNotice
      openingId={openingId}
      project={project}
      readings={opening}
      onRestore={restoreReadings}
    />
  );
}
