import {checkOpening} from './checkOpening';
import {checkWindowSet} from './checkWindowSet';
import {recommendFrame} from './recommendFrame';

/**
 * Returns every size and warning of an opening. Screens and exports all call
 * this, so they agree. `sizeRules` holds the project's clearances and
 * thresholds; `windowSet` is null for an opening without a set.
 */
export function evaluateOpening(opening, sizeRules, windowSet = null) {
  const check = checkOpening(opening, sizeRules);
  const {frame, warnings: frameWarnings} = recommendFrame(check, sizeRules);
  const set = windowSet ? checkWindowSet(windowSet.elements, frame) : null;
  return {
    ...check,
    frame,
    set,
    orderSize: set ? set.size : frame,
    hasError: frameWarnings.length > 0,
    warnings: [...frameWarnings, ...check.warnings, ...(set?.warnings ?? [])],
  };
}
