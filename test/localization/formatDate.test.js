import {formatDateTime, formatRecentDate} from 'localization/formatDate';
import {i18n} from 'localization/i18n';

const now = new Date(2027, 0, 11, 0, 30).getTime();

test.each([
  ['earlier today', new Date(2027, 0, 11, 0, 5), 'Today, 00:05'],
  ['an hour ago, before midnight', new Date(2027, 0, 10, 23, 30), 'Yesterday'],
  ['earlier this year', new Date(2027, 0, 6), '6 Jan'],
  ['last year', new Date(2026, 11, 14), '14 Dec 2026'],
])('formats a date from %s', (_description, date, expectedText) => {
  expect(
    formatRecentDate(date.getTime(), {t: i18n.t, language: 'en', now}),
  ).toBe(expectedText);
});

test.each([
  ['en', '11 Jan 2027, 00:30'],
  ['de', '11. Jan. 2027, 00:30'],
  ['pl', '11 sty 2027, 00:30'],
])('formats the date and time in %s', (language, expectedText) => {
  expect(formatDateTime(now, language)).toBe(expectedText);
});
