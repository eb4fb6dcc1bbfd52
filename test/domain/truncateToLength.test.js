import {truncateToLength} from 'domain/truncateToLength';

test.each([
  ['abc', 2, 'ab'],
  ['a🏠', 2, 'a'],
  ['a🏠', 3, 'a🏠'],
])('%j with maxLength %i gives %j', (text, maxLength, expected) => {
  expect(truncateToLength(text, maxLength)).toBe(expected);
});
