import {useContext} from 'react';
import {evaluateOpening} from 'domain/evaluateOpening';
import {READING_FIELDS} from 'domain/readingFields';
import {useFieldValues} from 'hooks/useFieldValues';
import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeFrame} from './describeResult';
import {OpeningSourcesContext} from './useOpeningResult';

/** The live frame size, as a string for a parent `Text`. */
export function FrameSizeText() {
  const {t} = useTranslation();
  const {control, project} = useContext(OpeningSourcesContext);
  const lengthFormat = useLengthFormat(project.units);
  const readings = useFieldValues(control, READING_FIELDS);
  return describeFrame(t, evaluateOpening(readings, project), lengthFormat)
    .sizeText;
}
