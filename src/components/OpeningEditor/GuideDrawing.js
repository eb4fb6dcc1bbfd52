import {Drawing} from 'common/Drawing/Drawing';
import {hasMixedHeights} from 'domain/checkWindowSet';
import {buildMeasuringGuide} from 'domain/drawing/buildMeasuringGuide';
import {useTranslation} from 'hooks/useTranslation';
import {getWarnedFields} from './getWarnedFields';
import {useDeferredResult} from './useOpeningResult';

// The guide shows proportions only, so a few millimetres need not redraw the wall.
const SIZE_STEP_MM = 50;
const roundSize = valueMm => Math.round(valueMm / SIZE_STEP_MM) * SIZE_STEP_MM;

export function GuideDrawing({width, height}) {
  const {t} = useTranslation();
  const {opening, windowSet, evaluation, activeField} = useDeferredResult();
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
    focusedField: activeField,
    warnedFields: getWarnedFields(evaluation),
  });
  return <Drawing drawing={drawing} accessibleName={t('drawing.guideName')} />;
}
