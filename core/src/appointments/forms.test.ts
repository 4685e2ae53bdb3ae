import { createAppointmentFormSchema } from './appointment-form.ts';
import { createServiceFormSchema } from './service-form.ts';
import { createTimeBlockFormSchema } from './time-block-form.ts';
import { workingHoursFormSchema } from './working-hours-form.ts';

const TIMEZONE = 'America/New_York';

function listInvalidFields(schema, input) {
  return schema.safeParse(input).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('the appointment form', () => {
  const schema = createAppointmentFormSchema({ currency: 'USD', timezone: TIMEZONE });
  const validInput = {
    clientId: 'ana',
    service: 'Cut',
    serviceItems: [],
    processingGaps: [],
    localStart: '2027-01-07T10:00',
    durationMin: '60',
    price: '',
    note: '',
    repeatWeeks: 2,
    repeatUntil: null,
    scope: 'single',
  };

  test.each([
    ['durationMin', '5'],
    ['durationMin', '480'],
    ['localStart', '2020-01-07T10:00'],
    ['localStart', '2027-11-07T01:30'],
  ])('accepts %s "%s"', (field, value) => {
    expect(listInvalidFields(schema, { ...validInput, [field]: value })).toEqual([]);
  });

  test.each([
    ['clientId', ''],
    ['durationMin', '4'],
    ['durationMin', '481'],
    ['price', '-5'],
    ['localStart', '2027-03-14T02:30'],
    ['repeatUntil', '2027-01-06'],
    ['repeatUntil', '2028-02-01'],
  ])('rejects %s "%s"', (field, value) => {
    expect(listInvalidFields(schema, { ...validInput, [field]: value })).toEqual([field]);
  });
});

describe('the service form', () => {
  const schema = createServiceFormSchema('USD');
  const createInput = (processingGap) => ({ name: 'Color', durationMin: '60', price: '110', processingGap });

  test('rejects a gap that ends after the service', () => {
    const input = createInput({ isEnabled: true, offsetMin: '30', durationMin: '45' });
    expect(listInvalidFields(schema, input)).toEqual(['processingGap.durationMin']);
  });

  test('ignores the minutes of a disabled gap', () => {
    expect(schema.parse(createInput({ isEnabled: false, offsetMin: '', durationMin: '999' })).processingGap).toBeNull();
  });
});

describe('the time block form', () => {
  const schema = createTimeBlockFormSchema(TIMEZONE);
  const createInput = (endTime) => ({
    title: '',
    isAllDay: false,
    date: '2027-01-07',
    lastDate: '2027-01-07',
    startTime: '13:00',
    endTime,
    repeat: null,
    repeatUntil: null,
    scope: 'single',
  });

  test('rejects an end before the start', () => {
    expect(listInvalidFields(schema, createInput('12:00'))).toEqual(['endTime']);
  });

  test('accepts midnight as the end', () => {
    expect(listInvalidFields(schema, createInput('00:00'))).toEqual([]);
  });
});

test('the working hours form rejects closing before opening', () => {
  const input = { workingHours: [{ weekday: 1, isOpen: true, start: '18:00', end: '09:00' }] };
  expect(listInvalidFields(workingHoursFormSchema, input)).toEqual(['workingHours.0']);
});
