import {READING_FIELDS} from './readingFields';

/**
 * Returns the fields in which `readings` differs from `opening`. An empty field
 * counts too: a wrong reading that was cleared must not return unseen.
 */
export function listLostFields(readings, opening) {
  return READING_FIELDS.filter(field => readings[field] !== opening[field]);
}

const formatSizes = windowSet =>
  windowSet?.elements
    .map(({width, height, bottomOffset}) => [width, height, bottomOffset])
    .join(';');

/** Either set may be null. */
export function hasSameElementSizes(firstSet, secondSet) {
  return formatSizes(firstSet) === formatSizes(secondSet);
}
