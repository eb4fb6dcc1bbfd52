import {LIMITS} from './limits';

const LENGTH_PATTERN = /^(\d*)(?:[.,](\d*))?\s*(mm|cm|m)?$/;
const DECIMAL_SHIFT_BY_UNIT = {mm: 0, cm: 1, m: 3};
const METRE_THRESHOLD = 20;

function splitLength(text) {
  const [, integerDigits, fractionDigits = '', unit] =
    LENGTH_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  return integerDigits || fractionDigits
    ? {integerDigits, fractionDigits, unit}
    : null;
}

// Rounds on the digits: in binary floating point, 0.5005 * 1000 is below 500.5.
function convertToMillimetres({integerDigits, fractionDigits}, unit) {
  const shift = DECIMAL_SHIFT_BY_UNIT[unit];
  const paddedFraction = fractionDigits.padEnd(shift + 1, '0');
  const truncatedMm = Number(integerDigits + paddedFraction.slice(0, shift));
  return Number(paddedFraction[shift]) >= 5 ? truncatedMm + 1 : truncatedMm;
}

function inferMeterUnit({integerDigits}) {
  return Number(integerDigits) < METRE_THRESHOLD ? 'm' : 'mm';
}

function parseLength(text, {minMm, maxMm, inferUnit}) {
  const length = splitLength(text);
  if (!length) {
    return {error: 'unparseable'};
  }
  const unit = length.unit ?? inferUnit(length);
  const valueMm = convertToMillimetres(length, unit);
  if (valueMm < minMm || valueMm > maxMm) {
    return {error: 'outOfRange', minMm, maxMm};
  }
  return {valueMm, inferredUnit: length.unit ? null : unit};
}

/**
 * Parses text from the meter or the keypad. Returns `{valueMm, inferredUnit}`,
 * where `inferredUnit` is null if `text` names its unit, or `{error}` with
 * 'unparseable' or 'outOfRange' (then with `minMm` and `maxMm`).
 */
export function parseReading(text) {
  return parseLength(text, {
    minMm: LIMITS.minReadingMm,
    maxMm: LIMITS.maxReadingMm,
    inferUnit: inferMeterUnit,
  });
}

/** As parseReading, but from 0, and an integer without a unit is millimetres. */
export function parseBottomOffset(text) {
  return parseLength(text, {
    minMm: 0,
    maxMm: LIMITS.maxReadingMm,
    inferUnit: length =>
      length.fractionDigits ? inferMeterUnit(length) : 'mm',
  });
}

/** Parses a clearance or a threshold, which is an integer in millimetres. */
export function parseSizeRule(text) {
  if (/[.,]/.test(text)) {
    return {error: 'unparseable'};
  }
  return parseLength(text, {
    minMm: 0,
    maxMm: LIMITS.maxSizeRuleMm,
    inferUnit: () => 'mm',
  });
}
