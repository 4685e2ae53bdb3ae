import { addTestClient, addTestVisit, TEST_CLIENT_ID } from '../../../test/support/appointments.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { TEST_NOW, TEST_TODAY } from '../../../test/support/clock.ts';
import { photoCollection, photos } from '../photos/tables.ts';
import {
  deleteAppointment,
  reopenAppointments,
  setAppointmentStatus,
  settleUnmarkedVisits,
  updateAppointment,
} from './appointment-commands.ts';
import { countUnmarkedVisits, listVisits } from './appointment-queries.ts';

let book;
const listField = async (field) =>
  (await listVisits(book, { start: '2026', end: '2030' })).map((visit) => visit[field]);

beforeEach(async () => {
  book = await openTestBook();
  await addTestClient(book);
});

test('a repeat keeps its wall-clock time across a clock change', async () => {
  await addTestVisit(book, '2027-03-02T10:00', { repeatWeeks: 2, repeatUntil: '2027-03-16' });
  expect(await listField('startAt')).toEqual(['2027-03-02T15:00:00.000Z', '2027-03-16T14:00:00.000Z']);
  expect(await listField('localStart')).toEqual(['2027-03-02T10:00', '2027-03-16T10:00']);
});

test('a repeat ends within a year', async () => {
  await addTestVisit(book, '2027-01-07T10:00', { repeatWeeks: 1, repeatUntil: '2029-01-01' });
  expect((await listField('localStart')).at(-1)).toBe('2028-01-06T10:00');
});

test('photos follow a visit to another client', async () => {
  await addTestClient(book, { id: 'ben' });
  const appointmentId = await addTestVisit(book, '2027-01-07T10:00');
  await book.write((tx) => tx.insert(photoCollection, { appointmentId, clientId: TEST_CLIENT_ID, takenAt: TEST_NOW }));
  await book.write((tx) => updateAppointment(tx, appointmentId, { clientId: 'ben' }));
  expect(await book.db.select({ clientId: photos.clientId }).from(photos)).toEqual([{ clientId: 'ben' }]);
});

test('an update of a deleted visit is rejected', async () => {
  const appointmentId = await addTestVisit(book, '2027-01-07T10:00');
  await book.write((tx) => deleteAppointment(tx, appointmentId));
  await expect(book.write((tx) => updateAppointment(tx, appointmentId, { price: 1 }))).rejects.toThrow('deleted');
});

describe('the second of three weekly visits', () => {
  let secondId;
  let thirdId;

  beforeEach(async () => {
    await addTestVisit(book, '2027-03-02T10:00', { price: 5000, repeatWeeks: 1, repeatUntil: '2027-03-16' });
    [, secondId, thirdId] = await listField('id');
  });

  test.each([
    ['single', [5000, 6000, 5000]],
    ['following', [5000, 6000, 6000]],
  ])('is updated with scope "%s"', async (scope, expected) => {
    await book.write((tx) => updateAppointment(tx, secondId, { price: 6000 }, scope));
    expect(await listField('price')).toEqual(expected);
  });

  test.each([
    ['single', ['booked', 'cancelled', 'booked']],
    ['following', ['booked', 'cancelled', 'cancelled']],
  ])('is cancelled with scope "%s"', async (scope, expected) => {
    await book.write((tx) => setAppointmentStatus(tx, secondId, 'cancelled', scope));
    expect(await listField('status')).toEqual(expected);
  });

  test.each([
    ['single', ['2027-03-02T10:00', '2027-03-16T10:00']],
    ['following', ['2027-03-02T10:00']],
  ])('is deleted with scope "%s"', async (scope, expected) => {
    await book.write((tx) => deleteAppointment(tx, secondId, scope));
    expect(await listField('localStart')).toEqual(expected);
  });

  test('moves the later visit to the same weekday and wall-clock time', async () => {
    await book.write((tx) => updateAppointment(tx, secondId, { startAt: '2027-03-10T19:00:00.000Z' }, 'following'));
    expect(await listField('localStart')).toEqual(['2027-03-02T10:00', '2027-03-10T14:00', '2027-03-17T14:00']);
  });

  test('does not update a later visit that is done', async () => {
    await book.write((tx) => setAppointmentStatus(tx, thirdId, 'done'));
    await book.write((tx) => updateAppointment(tx, secondId, { price: 6000 }, 'following'));
    expect(await listField('price')).toEqual([5000, 6000, 5000]);
  });

  test('replaces the later visit when the interval changes', async () => {
    await book.write((tx) => updateAppointment(tx, secondId, { repeatWeeks: 3, repeatUntil: '2027-04-01' }));
    expect(await listField('localStart')).toEqual(['2027-03-02T10:00', '2027-03-09T10:00', '2027-03-30T10:00']);
  });

  test.each(['done', 'cancelled'])(
    'does not rebook a later visit that is %s when the interval changes',
    async (status) => {
      await book.write((tx) => updateAppointment(tx, thirdId, { status, startAt: '2027-03-23T14:00:00.000Z' }));
      await book.write((tx) => updateAppointment(tx, secondId, { repeatWeeks: 2, repeatUntil: '2027-03-23' }));
      expect(await listField('status')).toEqual(['booked', 'booked', status]);
    },
  );

  test('is reopened together with the visit that was cancelled with it', async () => {
    const cancelledIds = await book.write((tx) => setAppointmentStatus(tx, secondId, 'cancelled', 'following'));
    await book.write((tx) => reopenAppointments(tx, cancelledIds));
    expect(await listField('status')).toEqual(['booked', 'booked', 'booked']);
  });
});

describe('unmarked visits', () => {
  test('exclude today’s and deleted visits', async () => {
    await addTestVisit(book, '2027-01-06T23:00');
    await addTestVisit(book, '2027-01-07T08:00');
    const deletedId = await addTestVisit(book, '2027-01-05T10:00');
    await book.write((tx) => deleteAppointment(tx, deletedId));
    expect(await countUnmarkedVisits(book, TEST_TODAY)).toBe(1);
  });

  test('are settled as done unless given another status', async () => {
    const missedId = await addTestVisit(book, '2027-01-05T10:00');
    await addTestVisit(book, '2027-01-06T10:00');
    await addTestVisit(book, '2027-01-08T10:00');
    await book.write((tx) => settleUnmarkedVisits(tx, TEST_TODAY, { [missedId]: 'noShow' }));
    expect(await listField('status')).toEqual(['noShow', 'done', 'booked']);
  });
});
