import { TEST_TODAY } from '../../../../test/support/clock.ts';
import { parseBirthdayText, parseDate } from './dates.ts';

test.each([
  '2026-10-15',
  '2026/10/15',
  '20261015',
  '10/15/26',
  '15.10.2026',
  '15-Oct-26',
  '15 de octubre de 2026',
  '15. Okt. 2026',
  '46310',
  'Thursday, October 15th, 2026',
  'Oct 15, 2026 - 2:30 PM',
  '2026-10-15T14:30:00.000Z',
])('"%s" is 15 October 2026', (text) => expect(parseDate(text, undefined, TEST_TODAY)).toBe('2026-10-15'));

test.each(['02/30/2026', '13/13/2026', 'Oct 2026', '10/15', '2026', 'last spring'])('"%s" is not a date', (text) => {
  expect(parseDate(text, 'monthFirst', TEST_TODAY)).toBeUndefined();
});

test.each(['4/30', '30-Apr', '--0430', '4/30/2027', '4/30/27', '1604-04-30', '1900-04-30', '0000-04-30'])(
  'the birthday "%s" has no year',
  (text) => expect(parseBirthdayText(text, undefined, TEST_TODAY)).toBe('--04-30'),
);

test('a two-digit birth year is in the past', () => {
  expect(parseBirthdayText('4/30/31', undefined, TEST_TODAY)).toBe('1931-04-30');
});

test('1 January 1900 is no birthday', () => {
  expect(parseBirthdayText('1/1/1900', undefined, TEST_TODAY)).toBeNull();
});
