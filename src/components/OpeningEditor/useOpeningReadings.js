import {useWatch} from 'react-hook-form';
import {useReadingController} from 'common/ReadingInput/useReadingController';
import {getLaserOrder} from 'domain/readingFields';
import {useTranslation} from 'hooks/useTranslation';

/** Returns the reading controller for the opening's ten fields. */
export function useOpeningReadings({control, actions, ...controllerOptions}) {
  const {t} = useTranslation();
  const type = useWatch({control, name: 'type'});

  function commitReading(field, valueMm) {
    const previousMm = actions.getValues(field);
    const copiedFields = actions.getValues('copiedFields');
    if (!copiedFields.includes(field)) {
      actions.changeValues({[field]: valueMm});
      return null;
    }
    actions.changeValues({
      [field]: valueMm,
      copiedFields: copiedFields.filter(copiedField => copiedField !== field),
    });
    // Undo brings back a copied value, so it brings back its mark too.
    return () =>
      actions.changeValues({
        [field]: previousMm,
        copiedFields: [...actions.getValues('copiedFields'), field],
      });
  }

  return useReadingController({
    ...controllerOptions,
    fields: getLaserOrder(type),
    getValue: actions.getValues,
    getLabel: field => t(`fields.${field}`),
    onCommit: commitReading,
  });
}
