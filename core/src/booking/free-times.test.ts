import { getBusyIntervals } from '../appointments/intervals.ts';
import { DEFAULT_WORKING_HOURS } from '../profile/working-hours.ts';
import { getTimePart, toInstant, toLocalDateTime } from '../time/local-time.ts';
import { listFreeStarts } from './free-times.ts';

const FRIDAY = '2027-01-08';
const FRIDAY_MORNING = [{ weekday: 5, start: '09:00', end: '11:00' }];

function listFreeTimes({
  date = FRIDAY,
  timezone = 'America/New_York',
  workingHours = FRIDAY_MORNING,
  now = '2027-01-07T10:00',
  durationMin = 30,
  processingGap = null,
  visits = [],
}) {
  const busyIntervals = visits.flatMap((visit) =>
    getBusyIntervals({ ...visit, startAt: toInstant(visit.localStart, timezone) }),
  );
  const schedule = { timezone, workingHours, busyIntervals };
  const starts = listFreeStarts(schedule, { durationMin, processingGap }, date, new Date(toInstant(now, timezone)));
  return starts.map((startAt) => getTimePart(toLocalDateTime(startAt, timezone)));
}

test('starts are 15 minutes apart and the service ends by closing time', () => {
  expect(listFreeTimes({ durationMin: 90 })).toEqual(['09:00', '09:15', '09:30']);
});

test('a closed day has no free time', () => {
  expect(listFreeTimes({ date: '2027-01-10', workingHours: DEFAULT_WORKING_HOURS })).toEqual([]);
});

test('a service longer than the working day has no free time', () => {
  expect(listFreeTimes({ durationMin: 180 })).toEqual([]);
});

test('a service can be adjacent to a visit but cannot overlap it', () => {
  const visits = [{ localStart: `${FRIDAY}T09:30`, durationMin: 60 }];
  expect(listFreeTimes({ visits })).toEqual(['09:00', '10:30']);
});

test('a block that began on the previous day is busy', () => {
  const visits = [{ localStart: '2027-01-07T22:30', durationMin: 720 }];
  expect(listFreeTimes({ visits })).toEqual(['10:30']);
});

test('the processing gap of a visit is free', () => {
  const processingGaps = [{ offsetMin: 30, durationMin: 30 }];
  const visits = [{ localStart: `${FRIDAY}T09:00`, durationMin: 120, processingGaps }];
  expect(listFreeTimes({ visits })).toEqual(['09:30']);
});

test('the processing gap of the requested service can contain a visit', () => {
  const visits = [{ localStart: `${FRIDAY}T09:45`, durationMin: 30 }];
  const processingGap = { offsetMin: 30, durationMin: 30 };
  expect(listFreeTimes({ visits, durationMin: 90, processingGap })).toEqual(['09:15']);
});

test('the first start is at least 12 hours ahead', () => {
  expect(listFreeTimes({ now: '2027-01-07T22:01' })).toEqual(['10:15', '10:30']);
});

test('the last bookable date is 8 weeks ahead', () => {
  const workingHours = DEFAULT_WORKING_HOURS;
  expect(listFreeTimes({ date: '2027-03-04', workingHours })).toContain('17:30');
  expect(listFreeTimes({ date: '2027-03-05', workingHours })).toEqual([]);
});

test('working hours keep their local time after a clock change', () => {
  expect(listFreeTimes({ now: '2027-03-01T10:00', date: '2027-03-19', durationMin: 120 })).toEqual(['09:00']);
});

test('times that the clocks skip are not offered', () => {
  const workingHours = [{ weekday: 7, start: '01:30', end: '03:30' }];
  const times = listFreeTimes({ now: '2027-03-01T10:00', date: '2027-03-14', workingHours });
  expect(times).toEqual(['01:30', '01:45', '03:00']);
});

test('starts fall on quarter hours in a zone with a 45-minute offset', () => {
  expect(listFreeTimes({ timezone: 'Asia/Kathmandu', durationMin: 105 })).toEqual(['09:00', '09:15']);
});
