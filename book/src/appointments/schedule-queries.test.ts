import { toInstant } from '@regulars/core/time/local-time.ts';
import { addTestBlock, addTestClient, addTestVisit, TEST_CLIENT_ID } from '../../../test/support/appointments.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { deleteClient } from '../clients/client-commands.ts';
import { listCalendarDays } from './calendar-days.ts';
import { listOpenTimes } from './open-times.ts';
import { findOverlaps } from './schedule-queries.ts';

const FRIDAY = '2027-01-08';
const COLOR = { durationMin: 90, processingGaps: [{ offsetMin: 30, durationMin: 30 }] };

let book;
const createItem = (time, durationMin) => ({
  startAt: toInstant(`${FRIDAY}T${time}`, 'America/New_York'),
  durationMin,
});
const countOverlaps = async (item, excludedIds) => (await findOverlaps(book, [item], excludedIds)).length;
const listFridayEntries = async () => (await listCalendarDays(book, [FRIDAY]))[0].segments.map(({ item }) => item);

beforeEach(async () => {
  book = await openTestBook();
  await addTestClient(book);
});

describe('findOverlaps', () => {
  test.each([
    ['09:15', 45, 1],
    ['09:45', 15, 1],
    ['09:00', 120, 1],
    ['09:00', 30, 0],
    ['10:30', 30, 0],
  ])('with 09:30–10:30 booked, %s for %i minutes has %i overlaps', async (time, durationMin, expected) => {
    await addTestVisit(book, `${FRIDAY}T09:30`);
    expect(await countOverlaps(createItem(time, durationMin))).toBe(expected);
  });

  test.each(['cancelled', 'noShow'])('ignores a visit with status "%s"', async (status) => {
    await addTestVisit(book, `${FRIDAY}T10:00`, { status });
    expect(await countOverlaps(createItem('10:00', 60))).toBe(0);
  });

  test('ignores the visit that is being edited', async () => {
    const visitId = await addTestVisit(book, `${FRIDAY}T10:00`);
    expect(await countOverlaps(createItem('10:00', 60), [visitId])).toBe(0);
  });

  test.each([
    [30, 0],
    [35, 1],
  ])('%i minutes in a 30-minute processing gap have %i overlaps', async (durationMin, expected) => {
    await addTestVisit(book, `${FRIDAY}T10:00`, COLOR);
    expect(await countOverlaps(createItem('10:30', durationMin))).toBe(expected);
  });

  test('ignores a visit inside the processing gap of the new one', async () => {
    await addTestVisit(book, `${FRIDAY}T10:30`, { durationMin: 30 });
    expect(await countOverlaps({ ...createItem('10:00'), ...COLOR })).toBe(0);
  });

  test('finds a visit that started the day before', async () => {
    await addTestVisit(book, '2027-01-07T23:30');
    expect(await countOverlaps(createItem('00:15', 30))).toBe(1);
  });

  test('finds a visit that starts the day after', async () => {
    await addTestVisit(book, '2027-01-09T00:15');
    expect(await countOverlaps(createItem('23:30', 60))).toBe(1);
  });

  test('finds a block of several days that began a week earlier', async () => {
    await addTestBlock(book, '2027-01-01', { isAllDay: true, lastDate: FRIDAY });
    expect(await countOverlaps(createItem('10:00', 30))).toBe(1);
  });
});

describe('listCalendarDays', () => {
  test('keeps a cancelled visit while its time is free', async () => {
    await addTestVisit(book, `${FRIDAY}T10:00`, { status: 'cancelled' });
    expect(await listFridayEntries()).toMatchObject([{ status: 'cancelled' }]);
  });

  test('omits a cancelled visit whose time is taken', async () => {
    await addTestVisit(book, `${FRIDAY}T10:00`, { status: 'cancelled' });
    await addTestVisit(book, `${FRIDAY}T10:30`);
    expect(await listFridayEntries()).toMatchObject([{ status: 'booked' }]);
  });

  test('keeps the done visit of a deleted client, without a name', async () => {
    await addTestVisit(book, `${FRIDAY}T10:00`, { status: 'done', price: 5000 });
    book.clock.setTime('2027-01-09T15:00Z');
    await book.write((tx) => deleteClient(tx, TEST_CLIENT_ID));
    expect(await listFridayEntries()).toMatchObject([{ firstName: '', lastName: '', price: 5000 }]);
  });
});

test('open times are the working hours without visits and blocks', async () => {
  await addTestVisit(book, `${FRIDAY}T09:00`, { durationMin: 180 });
  await addTestBlock(book, FRIDAY, { endTime: '17:00' });
  expect(await listOpenTimes(book, { date: FRIDAY, durationMin: 60 })).toEqual([`${FRIDAY}T12:00`, `${FRIDAY}T17:00`]);
});
