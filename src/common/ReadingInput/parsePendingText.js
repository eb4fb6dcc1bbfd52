import {
  parseBottomOffset,
  parseReading,
  parseSizeRule,
} from 'domain/parseReading';

const PARSERS = {
  reading: parseReading,
  offset: parseBottomOffset,
  sizeRule: parseSizeRule,
};

/**
 * Parses `{text, isFromKeypad}` for a field of `kind`. In a cm project, meter
 * text without a unit also gives `centimetreValueMm`, if that is in range.
 */
export function parsePendingText({text, isFromKeypad}, {kind, units}) {
  const parse = PARSERS[kind];
  if (units !== 'cm') {
    return parse(text);
  }
  const centimetreResult = parse(`${text}cm`);
  if (isFromKeypad) {
    return centimetreResult;
  }
  const result = parse(text);
  const isAmbiguous =
    result.inferredUnit !== 'm' && centimetreResult.valueMm > 0;
  return isAmbiguous
    ? {...result, centimetreValueMm: centimetreResult.valueMm}
    : result;
}
