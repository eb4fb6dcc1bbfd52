import {useState} from 'react';
import {isReadOnly} from 'domain/statusTransitions';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {resolveConflict, restoreWindowSet} from 'store/sync/conflicts';
import {ConflictSheet} from './ConflictSheet';
import {VersionChoice} from './VersionChoice';

export function SetConflictSheet({conflict, project, isVisible, onClose}) {
  const {t} = useTranslation();
  const store = useStore();
  const {formatSize, formatLength} = useLengthFormat(project.units);
  const [isRestored, setIsRestored] = useState(false);

  const describeElement = element => ({
    text: formatSize(element),
    note:
      element.bottomOffset > 0 &&
      t('sync.conflicts.offset', {offset: formatLength(element.bottomOffset)}),
  });

  async function applyChoice() {
    if (isRestored) {
      await restoreWindowSet(store, conflict);
    } else {
      await resolveConflict(store, conflict);
    }
    onClose();
  }

  return (
    <ConflictSheet
      conflict={conflict}
      title={t('sync.conflicts.setTitle')}
      confirmLabel={t(
        isRestored ? 'sync.conflicts.restoreSet' : 'sync.conflicts.keepSet',
      )}
      onConfirm={applyChoice}
      isReadOnly={isReadOnly(project)}
      isVisible={isVisible}
      onClose={onClose}>
      <VersionChoice
        isCompact
        label={t('sync.conflicts.elementSizes', {units: project.units})}
        currentLines={
          conflict.currentSet?.elements.map(describeElement) ?? [
            {text: t('sync.conflicts.noSet')},
          ]
        }
        replacedLines={conflict.windowSet.elements.map(describeElement)}
        isRestored={isRestored}
        isDisabled={isReadOnly(project)}
        onChange={setIsRestored}
      />
    </ConflictSheet>
  );
}
