import {AppError} from 'domain/AppError';
import {describeError} from 'localization/describeError';
import {i18n} from 'localization/i18n';

test('fills in the parameters of an AppError', () => {
  const error = new AppError('tooManyOpenings', 'Too many', {limit: 2000});
  expect(describeError(i18n.t, error)).toBe(
    'A project holds at most 2000 openings.',
  );
});

test.each([
  '[SqlExecutionError] database or disk is full',
  'write failed: ENOSPC',
])('recognises a full disk in "%s"', message => {
  expect(describeError(i18n.t, new Error(message))).toMatch(/storage is full/);
});

test.each([
  [
    'a native error code',
    Object.assign(new Error('No file'), {code: 'NSCocoaErrorDomain:516'}),
  ],
  ['a rejection without an error', undefined],
])('gives the general text for %s', (_description, error) => {
  expect(describeError(i18n.t, error)).toBe(
    'That did not work. Please try again.',
  );
});
