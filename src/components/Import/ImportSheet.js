import {BottomSheet} from 'common/BottomSheet/BottomSheet';
import {useTranslation} from 'hooks/useTranslation';
import {ConflictChoice} from './ConflictChoice';
import {ImportFailure} from './ImportFailure';
import {ImportProgress} from './ImportProgress';
import {ImportResults} from './ImportResults';

function ImportStep({importState, onChooseFile, onClose}) {
  const {phase, percent, results, error, conflicts, newCount} = importState;
  switch (phase) {
    case 'choosing':
      return (
        <ConflictChoice
          conflicts={conflicts}
          newCount={newCount}
          onContinue={importState.acceptConflicts}
        />
      );
    case 'finished':
      return (
        <ImportResults
          results={results}
          onChooseFile={onChooseFile}
          onClose={onClose}
        />
      );
    case 'failed':
      return <ImportFailure error={error} onChooseFile={onChooseFile} />;
    default:
      return (
        <ImportProgress
          percent={percent}
          isCancelling={phase === 'cancelling'}
          onCancel={onClose}
        />
      );
  }
}

export function ImportSheet({importState, onChooseFile, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible={importState.phase !== 'idle'}
      isScrollable={false}
      title={t('importSheet.title')}
      subtitle={importState.fileName}
      onClose={onClose}>
      <ImportStep
        importState={importState}
        onChooseFile={onChooseFile}
        onClose={onClose}
      />
    </BottomSheet>
  );
}
