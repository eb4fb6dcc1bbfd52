const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// The complement of XML 1.0's `Char`, plus DEL and the C1 controls. With the
// `u` flag, it matches an unpaired surrogate but not an emoji.
const ILLEGAL_CHARACTER_PATTERN =
  /[^\t\n\x20-\x7E\xA0-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Returns `text` without the characters that XML and XLSX cannot hold, so that
 * every format holds the same text. A required text never becomes empty.
 */
export function cleanText(text) {
  const cleanedText = text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(ILLEGAL_CHARACTER_PATTERN, '')
    .trim();
  return cleanedText || REPLACEMENT_CHARACTER;
}

/** Returns a copy of `record` with cleanText applied to each of `fields`. */
export function cleanFields(record, fields) {
  const cleanedEntries = fields.map(field => [
    field,
    record[field] ? cleanText(record[field]) : null,
  ]);
  return {...record, ...Object.fromEntries(cleanedEntries)};
}
