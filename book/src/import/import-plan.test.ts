import { TEST_TODAY } from '../../../test/support/clock.ts';
import { createBestPlan, createPlan, findOpenQuestion, setColumnField, setDateOrder } from './import-plan.ts';

function createBirthdayPlan(...birthdays) {
  return createPlan(
    { name: 'Sheet', rows: [['Name', 'Birthday'], ...birthdays.map((text) => ['Ana', text])] },
    TEST_TODAY,
  );
}

test('one decisive value anywhere in a column sets its date order', () => {
  const plan = createBirthdayPlan(...Array(200).fill('03/04/1990'), '25/12/1985');
  expect(plan.columns[1].dateOrder).toBe('dayFirst');
});

test('a column with both date orders asks about its ambiguous values', () => {
  expect(findOpenQuestion(createBirthdayPlan('25/12/1985', '12/25/1985', '03/04/1990'))).toContain('03/04/1990');
});

test('a date that reads the same both ways asks nothing', () => {
  expect(findOpenQuestion(createBirthdayPlan('04/04/1990'))).toBeUndefined();
});

test('an answer closes the date question', () => {
  expect(findOpenQuestion(setDateOrder(createBirthdayPlan('03/04/1990'), 1, 'dayFirst'))).toBeUndefined();
});

test('leaving a column out closes its date question', () => {
  expect(findOpenQuestion(setColumnField(createBirthdayPlan('03/04/1990'), 1, null))).toBeUndefined();
});

test('mapping a single-valued field takes it from its previous column', () => {
  const { columns } = setColumnField(createBirthdayPlan('1990-04-30'), 1, 'fullName');
  expect(columns.map(({ field }) => field)).toEqual([null, 'fullName']);
});

test('the client list is chosen among several sheets', () => {
  const prices = {
    name: 'Sheet1',
    rows: [
      ['Name', 'Price'],
      ['Cut', '50'],
      ['Color', '110'],
    ],
  };
  const people = {
    name: 'Sheet2',
    rows: [
      ['Name', 'Phone'],
      ['Ana', '2025550143'],
    ],
  };
  expect(createBestPlan([prices, people], TEST_TODAY).sheet).toBe(people);
});
