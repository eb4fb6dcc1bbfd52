import {useState} from 'react';
import {listLostFields} from 'domain/lostReadings';
import {isReadOnly} from 'domain/statusTransitions';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useStore} from 'hooks/useStore';
import {useTranslation} from 'hooks/useTranslation';
import {resolveConflict} from 'store/sync/conflicts';
import {ConflictSheet} from './ConflictSheet';
import {VersionChoice} from './VersionChoice';

/** The choice is per field, because each device may have corrected another one. */
export function ReadingConflictSheet({
  conflict,
  project,
  readings,
  onRestore,
  isVisible,
  onClose,
}) {
  const {t} = useTranslation();
  const store = useStore();
  const {formatLength} = useLengthFormat(project.units);
  const [isRestoredByField, setIsRestoredByField] = useState({});
  const fields = listLostFields(conflict.readings, readings);
  const restoredFields = fields.filter(field => isRestoredByField[field]);
  const restoredCount = restoredFields.length;

  const describeReading = valueMm => [
    {
      text:
        valueMm === null
          ? t('sync.conflicts.noReading')
          : formatLength(valueMm),
    },
  ];

  async function applyChoice() {
    const restoredReadings = Object.fromEntries(
      restoredFields.map(field => [field, conflict.readings[field]]),
    );
    if (restoredCount > 0) {
      await onRestore(restoredReadings);
    }
    await resolveConflict(store, conflict, restoredReadings);
    onClose();
  }

  return (
    <ConflictSheet
      conflict={conflict}
      title={t('sync.conflicts.readingsTitle')}
      confirmLabel={
        restoredCount > 0
          ? t('sync.conflicts.restoreReadings', {count: restoredCount})
          : t('sync.conflicts.keepReadings')
      }
      onConfirm={applyChoice}
      isReadOnly={isReadOnly(project)}
      isVisible={isVisible}
      onClose={onClose}>
      {fields.map(field => (
        <VersionChoice
          key={field}
          label={t('sync.conflicts.fieldLabel', {
            field: t(`fields.${field}`),
            units: project.units,
          })}
          currentLines={describeReading(readings[field])}
          replacedLines={describeReading(conflict.readings[field])}
          isRestored={restoredFields.includes(field)}
          isDisabled={isReadOnly(project)}
          onChange={isRestored =>
            setIsRestoredByField({...isRestoredByField, [field]: isRestored})
          }
        />
      ))}
    </ConflictSheet>
  );
}
