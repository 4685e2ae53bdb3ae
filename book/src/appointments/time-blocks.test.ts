import { eq } from 'drizzle-orm';
import { addTestBlock } from '../../../test/support/appointments.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { listCalendarDays } from './calendar-days.ts';
import { timeBlocks } from './tables.ts';
import { deleteTimeBlock, updateTimeBlock } from './time-blocks.ts';

const THREE_WEEKS = { repeat: 1, repeatUntil: '2027-01-22' };

let book;
async function listField(field) {
  const blocks = await book.db
    .select()
    .from(timeBlocks)
    .where(eq(timeBlocks.deleted, false))
    .orderBy(timeBlocks.startAt);
  return blocks.map((block) => block[field]);
}

beforeEach(async () => {
  book = await openTestBook();
});

test('a block of several days has one row per day, as long as that day', async () => {
  await addTestBlock(book, '2027-11-06', { isAllDay: true, lastDate: '2027-11-08' });
  expect(await listField('durationMin')).toEqual([1440, 1500, 1440]);
});

test('an all-day block on a 23-hour day shows on that date alone', async () => {
  await addTestBlock(book, '2027-03-14', { isAllDay: true, title: 'Day off' });
  expect(await listCalendarDays(book, ['2027-03-14', '2027-03-15'])).toMatchObject([
    { allDayBlocks: [{ title: 'Day off' }], segments: [] },
    { allDayBlocks: [], segments: [] },
  ]);
});

test('a repeat on working days skips closed days', async () => {
  await addTestBlock(book, '2027-01-08', { repeat: 'workingDays', repeatUntil: '2027-01-12' });
  expect(await listField('localStart')).toEqual(['2027-01-08T13:00', '2027-01-09T13:00', '2027-01-12T13:00']);
});

test('an update with scope "following" moves the later blocks', async () => {
  const [, secondId] = await addTestBlock(book, '2027-01-08', THREE_WEEKS);
  const timing = { date: '2027-01-14', isAllDay: false, startTime: '12:00', endTime: '12:30' };
  await book.write((tx) => updateTimeBlock(tx, secondId, { timing }, 'following'));
  expect(await listField('localStart')).toEqual(['2027-01-08T13:00', '2027-01-14T12:00', '2027-01-21T12:00']);
});

test('an update with scope "single" renames one block', async () => {
  const [, secondId] = await addTestBlock(book, '2027-01-08', THREE_WEEKS);
  await book.write((tx) => updateTimeBlock(tx, secondId, { title: 'Dentist' }, 'single'));
  expect(await listField('title')).toEqual(['Lunch', 'Dentist', 'Lunch']);
});

test('a deletion with scope "following" keeps the earlier blocks', async () => {
  const [, secondId] = await addTestBlock(book, '2027-01-08', THREE_WEEKS);
  await book.write((tx) => deleteTimeBlock(tx, secondId, 'following'));
  expect(await listField('localStart')).toEqual(['2027-01-08T13:00']);
});
