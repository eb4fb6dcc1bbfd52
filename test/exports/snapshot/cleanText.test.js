import {cleanText} from 'exports/snapshot/cleanText';

test.each([
  ['keeps markup, tabs and emoji', 'A & B\t<1> 🏠', 'A & B\t<1> 🏠'],
  ['converts line breaks to LF', 'a\r\nb\rc\vd\u2028e', 'a\nb\nc\nd\ne'],
  ['removes controls', 'a\u0000\u001B\u007F\u0090b', 'ab'],
  ['removes non-characters', 'a\uFFFE\uFFFFb', 'ab'],
  ['removes unpaired surrogates', 'a\uD83Cb\uDFE0c', 'abc'],
  ['never returns an empty text', '\u0001', '\uFFFD'],
])('cleanText %s', (_, text, expectedText) => {
  expect(cleanText(text)).toBe(expectedText);
});
