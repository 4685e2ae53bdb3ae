import { createBirthday, getAge, getBirthdayInYear } from './birthday.ts';

test('a birthday without a year has no age', () => {
  expect(getAge('--02-29', '2027-03-01')).toBeNull();
});

test.each([
  [2027, '2027-02-28'],
  [2028, '2028-02-29'],
])('29 February in %i falls on %s', (year, expected) => {
  expect(getBirthdayInYear('--02-29', year)).toBe(expected);
});

test('the age increases on the birthday', () => {
  expect([getAge('1990-04-30', '2027-04-29'), getAge('1990-04-30', '2027-04-30')]).toEqual([36, 37]);
});

test('createBirthday rejects 29 February of a common year', () => {
  expect(createBirthday({ year: 1991, month: 2, day: 29 })).toBeUndefined();
});
