import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import {
  addAppointment,
  deleteAppointment,
  reopenAppointments,
  setAppointmentStatus,
  updateAppointment,
} from '@regulars/book/appointments/appointment-commands.ts';
import { addClient, deleteClient, updateClient } from '@regulars/book/clients/client-commands.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { getOutboxStatus } from '@regulars/book/reminders/outbox-status.ts';
import { refreshOutbox } from '@regulars/book/reminders/refresh-outbox.ts';
import { trackWaitingReminders } from '@regulars/book/reminders/track-waiting-reminders.ts';
import { uploadOutbox } from '@regulars/book/reminders/upload-outbox.ts';
import { addMinutes } from '@regulars/core/time/local-time.ts';
import { once } from 'es-toolkit';
import { exportToBytes, restoreFromBytes } from '../support/archive.ts';
import { createTestOwner, startTestBackend } from '../support/backend.ts';
import { openTestBook } from '../support/book.ts';
import { TEST_NOW } from '../support/clock.ts';
import { linkBook } from '../support/messages.ts';
import { dispatchRemindersAt, fetchReminders, REMINDER_TIME, VISIT_START } from '../support/reminders.ts';
import { createTestClient, listMailsTo } from '../support/sending.ts';

const LATER_START = addMinutes(VISIT_START, 120);

let backend;
let owner;
let client;
let book;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  backend.clock.setTime(TEST_NOW);
  owner = await createTestOwner(backend);
  client = { ...createTestClient(), phone: null };
  book = await openLinkedBook();
  await book.write((tx) => addClient(tx, client));
});

async function openLinkedBook() {
  const newBook = await openTestBook({ clock: backend.clock });
  await linkBook(newBook, owner);
  return newBook;
}

async function mergeBooks(source, target) {
  await restoreFromBytes(target, await exportToBytes(source), 'merge');
  return target;
}

function uploadEntries(target, api = owner.api) {
  const sender = createMessageSender(owner.api);
  return uploadOutbox({ book: target, ownerId: owner.ownerId, sender, locale: 'en-US' }, api);
}

/** Does what the app does after each commit. Returns whether anything was uploaded. */
async function flushOutbox(target = book, api = owner.api) {
  await trackWaitingReminders(target, (await fetchReminders(owner)).reminders);
  await refreshOutbox(target, 'en-US');
  return uploadEntries(target, api);
}

async function editAndFlush(command, target = book) {
  backend.clock.advanceBy(1000);
  await target.write(command);
  await flushOutbox(target);
}

function bookVisit(overrides) {
  const visit = { id: 'visit', clientId: client.id, service: 'Cut', startAt: VISIT_START, durationMin: 45 };
  return editAndFlush((tx) => addAppointment(tx, { ...visit, ...overrides }));
}

const cancelVisit = (tx) => setAppointmentStatus(tx, 'visit', 'cancelled');
const moveVisit = (tx) => updateAppointment(tx, 'visit', { startAt: LATER_START });

async function listScheduledStarts() {
  return (await fetchReminders(owner)).reminders.map(({ startAt }) => startAt);
}

test('nothing is uploaded until the owner turns a setting on', async () => {
  await book.write((tx) => addAppointment(tx, { clientId: client.id, startAt: VISIT_START, durationMin: 45 }));
  expect(await flushOutbox()).toBe(false);
});

describe('reminders', () => {
  beforeEach(async () => {
    await bookVisit();
    await editAndFlush((tx) => updateProfile(tx, { sendsReminders: true }));
  });

  test('turning them on schedules the visits that are already booked', async () => {
    expect(await listScheduledStarts()).toEqual([VISIT_START]);
  });

  test('an unrelated edit uploads nothing', async () => {
    await book.write((tx) => addClient(tx, { firstName: 'Ben' }));
    expect(await flushOutbox()).toBe(false);
  });

  test('text with quotes, escapes and emoji is acknowledged', async () => {
    await editAndFlush((tx) => updateClient(tx, client.id, { firstName: '"Ána"\t\\ \u2028 / 💇' }));
    expect(await flushOutbox()).toBe(false);
  });

  test.each([
    ['stale reminder: cancelling the visit', cancelVisit],
    ['deleting the visit', (tx) => deleteAppointment(tx, 'visit')],
    ['moving the visit into the past', (tx) => updateAppointment(tx, 'visit', { startAt: addMinutes(TEST_NOW, -60) })],
    ['deleting the client', (tx) => deleteClient(tx, client.id)],
    ['opting the client out', (tx) => updateClient(tx, client.id, { optOutEmail: true })],
    ['turning the setting off', (tx) => updateProfile(tx, { sendsReminders: false })],
  ])('%s withdraws the reminder', async (_description, command) => {
    await editAndFlush(command);
    await dispatchRemindersAt(backend, REMINDER_TIME);
    expect(listMailsTo(backend, client)).toEqual([]);
  });

  test('moving the visit moves the reminder', async () => {
    await editAndFlush(moveVisit);
    expect(await listScheduledStarts()).toEqual([LATER_START]);
  });

  test('undoing a cancellation schedules the reminder again', async () => {
    await editAndFlush(cancelVisit);
    await editAndFlush((tx) => reopenAppointments(tx, ['visit']));
    expect(await listScheduledStarts()).toEqual([VISIT_START]);
  });

  test('a corrected address receives the reminder', async () => {
    const { email } = createTestClient();
    await editAndFlush((tx) => updateClient(tx, client.id, { email }));
    await dispatchRemindersAt(backend, REMINDER_TIME);
    expect([listMailsTo(backend, client).length, listMailsTo(backend, { email }).length]).toEqual([0, 1]);
  });

  test('a cancellation is reported as not withdrawn until it is uploaded', async () => {
    await book.write(cancelVisit);
    await refreshOutbox(book, 'en-US');
    expect((await getOutboxStatus(book, 'visit')).outdatedCount).toBe(1);
    await flushOutbox();
    expect((await getOutboxStatus(book, 'visit')).outdatedCount).toBe(0);
  });

  test.each([true, false])(
    'a deletion during an upload is uploaded too (outbox refreshed: %s)',
    async (isRefreshed) => {
      await book.write(moveVisit);
      const deleteVisit = once(() => book.write((tx) => deleteAppointment(tx, 'visit')));
      await flushOutbox(book, {
        async request(route, input) {
          await deleteVisit();
          if (isRefreshed) await refreshOutbox(book, 'en-US');
          return owner.api.request(route, input);
        },
      });
      await refreshOutbox(book, 'en-US');
      await uploadEntries(book);
      expect(await listScheduledStarts()).toEqual([]);
    },
  );

  test('replacing the book with an older archive restores its reminders', async () => {
    const archiveBytes = await exportToBytes(book);
    await editAndFlush(moveVisit);
    await bookVisit({ id: 'later-visit' });
    await restoreFromBytes(book, archiveBytes, 'replace');
    await flushOutbox();
    expect((await fetchReminders(owner)).reminders).toMatchObject([{ appointmentId: 'visit', startAt: VISIT_START }]);
  });

  test('a new account receives the reminders of the book', async () => {
    owner = await createTestOwner(backend);
    await linkBook(book, owner);
    await flushOutbox();
    expect(await listScheduledStarts()).toEqual([VISIT_START]);
  });

  describe('with a second phone', () => {
    let secondBook;

    beforeEach(async () => {
      secondBook = await mergeBooks(book, await openLinkedBook());
    });

    test('one reminder is sent', async () => {
      await flushOutbox(secondBook);
      await dispatchRemindersAt(backend, REMINDER_TIME);
      expect(listMailsTo(backend, client)).toHaveLength(1);
    });

    test('its outdated copy does not undo a cancellation', async () => {
      await editAndFlush(cancelVisit);
      await flushOutbox(secondBook);
      expect(await listScheduledStarts()).toEqual([]);
    });

    test('it withdraws a reminder that it never uploaded', async () => {
      await editAndFlush((tx) => deleteAppointment(tx, 'visit'), secondBook);
      expect(await listScheduledStarts()).toEqual([]);
    });

    test('concurrent edits of the visit and the client both take effect after a merge', async () => {
      await editAndFlush(moveVisit);
      await editAndFlush((tx) => updateClient(tx, client.id, { firstName: 'Anna' }), secondBook);
      await flushOutbox(await mergeBooks(book, secondBook));
      expect((await fetchReminders(owner)).reminders).toMatchObject([{ firstName: 'Anna', startAt: LATER_START }]);
    });
  });
});

describe('confirmations', () => {
  const enableConfirmations = (tx) => updateProfile(tx, { sendsConfirmations: true });

  async function listSubjects() {
    await dispatchRemindersAt(backend, backend.clock.now());
    return listMailsTo(backend, client).map(({ subject }) => subject);
  }

  test('a series gets one, for its first visit', async () => {
    await book.write(enableConfirmations);
    await bookVisit({ repeatWeeks: 2 });
    expect(await listSubjects()).toEqual(['You’re booked for Friday, January 15 at 2:00 PM']);
  });

  test('adding a repeat to a confirmed visit sends no other', async () => {
    await book.write(enableConfirmations);
    await bookVisit();
    await editAndFlush((tx) => updateAppointment(tx, 'visit', { repeatWeeks: 4 }));
    expect(await listSubjects()).toHaveLength(1);
  });

  test.each([{ startAt: addMinutes(TEST_NOW, -60) }, { source: 'import' }, { source: 'website' }])(
    'a visit with %j gets none',
    async (overrides) => {
      await book.write(enableConfirmations);
      await bookVisit(overrides);
      expect(await listSubjects()).toEqual([]);
    },
  );

  test('a visit booked before the setting was turned on gets none', async () => {
    await bookVisit();
    await editAndFlush(enableConfirmations);
    expect(await listSubjects()).toEqual([]);
  });

  test('a restored visit gets none', async () => {
    await bookVisit();
    const newBook = await openLinkedBook();
    await newBook.write(enableConfirmations);
    await flushOutbox(await mergeBooks(book, newBook));
    expect(await listSubjects()).toEqual([]);
  });
});
