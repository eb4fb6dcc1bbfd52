import {createLengthFormat} from 'localization/formatLength';

test.each([
  ['en', 'mm', 10000, '10000'],
  ['en', 'cm', 1234, '123.4'],
  ['en', 'cm', 1200, '120'],
  ['de', 'cm', 1234, '123,4'],
  ['fr', 'mm', 10000, '10000'],
])('in %s and %s, %i mm reads %s', (language, units, valueMm, expectedText) => {
  expect(createLengthFormat(language, units).formatLength(valueMm)).toBe(
    expectedText,
  );
});
