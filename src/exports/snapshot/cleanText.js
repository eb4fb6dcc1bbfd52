const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// XML 1.0's `Char` without DEL and the C1 controls. It has no `u` flag, because
// Babel's translation of that flag mishandles an unpaired surrogate.
const LEGAL_TEXT_PATTERN =
  /[\t\n\x20-\x7E\xA0-\uD7FF\uE000-\uFFFD]+|[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Returns `text` without the characters that XML and XLSX cannot hold, so that
 * every format holds the same text. A required text never becomes empty.
 */
export function cleanText(text) {
  const legalParts = text
    .replace(LINE_BREAK_PATTERN, '\n')
    .match(LEGAL_TEXT_PATTERN);
  return legalParts?.join('').trim() || REPLACEMENT_CHARACTER;
}

/** Returns a copy of `record` with cleanText applied to each of `fields`. */
export function cleanFields(record, fields) {
  const cleanedEntries = fields.map(field => [
    field,
    record[field] ? cleanText(record[field]) : null,
  ]);
  return {...record, ...Object.fromEntries(cleanedEntries)};
}
