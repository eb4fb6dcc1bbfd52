import {getEnteredFields} from './readingFields';

/** Returns the fields in which `readings` holds a value that `opening` does not. */
export function listLostFields(readings, opening) {
  return getEnteredFields(readings).filter(
    field => readings[field] !== opening[field],
  );
}

const formatSizes = windowSet =>
  windowSet?.elements
    .map(({width, height, bottomOffset}) => [width, height, bottomOffset])
    .join(';');

/** Either set may be null. */
export function hasSameElementSizes(firstSet, secondSet) {
  return formatSizes(firstSet) === formatSizes(secondSet);
}
