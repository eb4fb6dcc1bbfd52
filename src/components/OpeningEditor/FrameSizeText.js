import {useLengthFormat} from 'hooks/useLengthFormat';
import {useTranslation} from 'hooks/useTranslation';
import {describeFrame} from './describeResult';
import {useOpeningResult} from './useOpeningResult';

/** The live frame size, as a string for a parent `Text`. */
export function FrameSizeText() {
  const {t} = useTranslation();
  const {project, evaluation} = useOpeningResult();
  return describeFrame(t, evaluation, useLengthFormat(project.units)).sizeText;
}
