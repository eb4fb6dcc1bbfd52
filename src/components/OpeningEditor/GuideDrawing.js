import {useTranslation} from 'react-i18next';
import {Drawing} from 'common/Drawing/Drawing';
import {useActiveField} from 'common/ReadingInput/useReadingController';
import {hasMixedHeights} from 'domain/checkWindowSet';
import {buildMeasuringGuide} from 'domain/drawing/buildMeasuringGuide';
import {getWarnedFields} from './getWarnedFields';
import {useOpeningResult} from './useOpeningResult';

// The guide shows proportions only, so a few millimetres need not redraw the wall.
const SIZE_STEP_MM = 50;
const roundSize = valueMm => Math.round(valueMm / SIZE_STEP_MM) * SIZE_STEP_MM;

export function GuideDrawing({controller, width, height}) {
  const {t} = useTranslation();
  const {opening, windowSet, evaluation} = useOpeningResult();
  const focusedField = useActiveField(controller);
  const isLShaped = windowSet && hasMixedHeights(windowSet.elements);
  const drawing = buildMeasuringGuide({
    width,
    height,
    openingType: opening.type,
    openingSize: {
      width: roundSize(evaluation.width),
      height: roundSize(evaluation.height),
    },
    elements: isLShaped ? windowSet.elements : undefined,
    focusedField,
    warnedFields: getWarnedFields(evaluation),
  });
  return <Drawing drawing={drawing} accessibleName={t('drawing.guideName')} />;
}
