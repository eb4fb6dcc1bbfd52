import {LIMITS} from './limits';

/**
 * Returns the bottom offset that brings the top of `elements[index]` level with
 * the highest other element, or null if no valid offset does.
 */
export function getAlignedOffset(elements, index) {
  const {height} = elements[index];
  const otherTops = elements
    .filter(
      (element, otherIndex) => otherIndex !== index && element.height !== null,
    )
    .map(element => element.bottomOffset + element.height);
  if (height === null || otherTops.length === 0) {
    return null;
  }
  const offset = Math.max(...otherTops) - height;
  return offset >= 0 && offset <= LIMITS.maxReadingMm ? offset : null;
}
