import {HEIGHT_FIELDS, WIDTH_FIELDS} from './readingFields';

/**
 * Deducts the clearances from the smallest opening size. `frame` is null if a
 * dimension is missing, or if a result is 0 or less; the latter also gives the
 * warning 'frameTooSmall', which is shown as an error.
 */
export function recommendFrame({width, height}, {gapSide, gapTop, gapBottom}) {
  const frameWidth = width === null ? null : width - 2 * gapSide;
  const frameHeight = height === null ? null : height - gapTop - gapBottom;
  const isTooSmall = length => length !== null && length <= 0;
  const fields = [
    ...(isTooSmall(frameWidth) ? WIDTH_FIELDS : []),
    ...(isTooSmall(frameHeight) ? HEIGHT_FIELDS : []),
  ];
  if (fields.length > 0) {
    return {frame: null, warnings: [{code: 'frameTooSmall', fields}]};
  }
  if (frameWidth === null || frameHeight === null) {
    return {frame: null, warnings: []};
  }
  return {frame: {width: frameWidth, height: frameHeight}, warnings: []};
}
