import { listMessagesRoute } from '@regulars/core/messages/message-routes.ts';
import { cancelReminderRoute, updateRemindersRoute } from '@regulars/core/reminders/reminder-routes.ts';
import { createNextStamp } from '@regulars/core/sync/stamp.ts';
import { addMinutes, DAY_MS } from '@regulars/core/time/local-time.ts';
import { eq } from 'drizzle-orm';
import { createTestOwner, startTestBackend, updateOwner } from '../../../test/support/backend.ts';
import { TEST_NOW } from '../../../test/support/clock.ts';
import { dispatchRemindersAt, fetchReminders, REMINDER_TIME, VISIT_START } from '../../../test/support/reminders.ts';
import {
  createTestClient,
  fetchEntitlements,
  listMailsTo,
  listTextsTo,
  resendMessage,
} from '../../../test/support/sending.ts';
import { waitUntil } from '../../../test/support/wait-until.ts';
import { addOptOut } from '../opt-outs/opt-out-store.ts';
import { startServer } from '../server.ts';
import { parseSettings } from '../settings.ts';
import { confirmVisit } from './confirm-visit.ts';
import { reminders } from './tables.ts';

let backend;
let owner;
let client;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  backend.clock.setTime(TEST_NOW);
  owner = await createTestOwner(backend, { textBalance: 10 });
  client = createTestClient();
});

function createStamp(offsetMs) {
  return createNextStamp(null, Date.parse(TEST_NOW) + offsetMs, 'aaaaaaaa');
}

function createMessage(overrides) {
  return {
    ...client,
    clientId: client.id,
    businessName: 'Juniper',
    timezone: 'America/New_York',
    preferredChannel: 'text',
    service: 'Cut',
    startAt: VISIT_START,
    durationMin: 45,
    body: '{service} on {date} at {time}',
    ...overrides,
  };
}

function postUpdate(overrides) {
  const update = { kind: 'reminder', appointmentId: 'visit', stamp: createStamp(0), message: createMessage() };
  return owner.api.request(updateRemindersRoute, {
    params: owner.params,
    body: { updates: [{ ...update, ...overrides }] },
  });
}

function cancelReminder() {
  return owner.api.request(cancelReminderRoute, {
    params: { ...owner.params, kind: 'reminder', appointmentId: 'visit' },
  });
}

async function listWaiting() {
  return (await fetchReminders(owner)).reminders;
}

describe('a reminder', () => {
  test('is neither sent nor charged before it is due', async () => {
    await postUpdate();
    await dispatchRemindersAt(backend, addMinutes(REMINDER_TIME, -1));
    expect(await listWaiting()).toMatchObject([{ channel: 'text', dueAt: REMINDER_TIME }]);
    expect((await fetchEntitlements(owner)).textBalance).toBe(10);
  });

  test('is sent the day before, with the local date and time', async () => {
    await postUpdate();
    await dispatchRemindersAt(backend, REMINDER_TIME);
    expect(listTextsTo(backend, client)[0].body).toContain('Juniper: Cut on Friday, January 15 at 2:00 PM');
  });

  test('keeps its wall-clock time across a clock change', async () => {
    await postUpdate({ message: createMessage({ startAt: '2027-03-14T14:00:00.000Z' }) });
    expect(await listWaiting()).toMatchObject([{ dueAt: '2027-03-13T15:00:00.000Z' }]);
  });

  test('repeated reminder: dispatched again by a new server, it is one message and one credit', async () => {
    await postUpdate();
    const matchesOwner = eq(reminders.ownerId, owner.ownerId);
    const [waitingRow] = await backend.db.select().from(reminders).where(matchesOwner);
    await dispatchRemindersAt(backend, REMINDER_TIME);

    const newServer = await startServer(parseSettings({ ...backend.environment, PORT: '0' }), { clock: backend.clock });
    await backend.db.update(reminders).set(waitingRow).where(matchesOwner);
    await dispatchRemindersAt(backend, REMINDER_TIME);
    await newServer.close();

    expect(listTextsTo(backend, client)).toHaveLength(1);
    expect((await fetchEntitlements(owner)).textBalance).toBe(9);
  });

  test('is not scheduled again for a start time that it was sent for', async () => {
    await postUpdate();
    await dispatchRemindersAt(backend, REMINDER_TIME);
    await postUpdate({ stamp: createStamp(1), message: createMessage({ service: 'Color' }) });
    expect(await listWaiting()).toEqual([]);
  });

  test('is sent again for a new start time', async () => {
    await postUpdate();
    await dispatchRemindersAt(backend, REMINDER_TIME);
    await postUpdate({ stamp: createStamp(1), message: createMessage({ startAt: addMinutes(VISIT_START, 60) }) });
    await dispatchRemindersAt(backend, addMinutes(REMINDER_TIME, 60));
    expect(listTextsTo(backend, client)[1].body).toContain('3:00 PM');
  });

  test('is not sent once the visit has begun', async () => {
    await postUpdate();
    await dispatchRemindersAt(backend, VISIT_START);
    expect(listTextsTo(backend, client)).toEqual([]);
  });

  test('is not scheduled for a visit that begins within the hour', async () => {
    await postUpdate({ message: createMessage({ startAt: addMinutes(TEST_NOW, 30) }) });
    await dispatchRemindersAt(backend, TEST_NOW);
    expect(listTextsTo(backend, client)).toEqual([]);
  });

  test('goes by email if the client has since replied STOP', async () => {
    await postUpdate();
    await addOptOut(backend.db, { ...owner.params, address: client.phone, channel: 'text', createdAt: new Date(0) });
    await dispatchRemindersAt(backend, REMINDER_TIME);
    expect([listTextsTo(backend, client).length, listMailsTo(backend, client).length]).toEqual([0, 1]);
  });
});

describe('stamps', () => {
  test('an older update does not undo a withdrawal', async () => {
    await postUpdate({ stamp: createStamp(1), message: null });
    await postUpdate({ stamp: createStamp(0) });
    expect(await listWaiting()).toEqual([]);
  });

  test('a stamp from a fast clock does not block a later withdrawal', async () => {
    await postUpdate({ stamp: createStamp(DAY_MS) });
    await postUpdate({ stamp: createStamp(1), message: null });
    expect(await listWaiting()).toEqual([]);
  });
});

describe('after Cancel', () => {
  beforeEach(() => postUpdate().then(cancelReminder));

  test('an edit of the visit does not schedule the reminder again', async () => {
    await postUpdate({ stamp: createStamp(1) });
    expect(await listWaiting()).toEqual([]);
  });

  test('a move schedules a new reminder', async () => {
    await postUpdate({ stamp: createStamp(1), message: createMessage({ startAt: addMinutes(VISIT_START, 60) }) });
    expect(await listWaiting()).toHaveLength(1);
  });
});

describe('with a short quota', () => {
  let messageId;

  beforeEach(async () => {
    await updateOwner(backend, owner.ownerId, { textBalance: 0 });
    await postUpdate();
    await dispatchRemindersAt(backend, REMINDER_TIME);
    const { messages } = await owner.api.request(listMessagesRoute, { params: owner.params, query: {} });
    messageId = messages[0].id;
  });

  test('the owner is mailed the reason', async () => {
    await waitUntil(() => expect(listMailsTo(backend, owner).at(-1).text).toContain('you have none left'));
  });

  test('the failure is counted for the app', async () => {
    expect((await fetchReminders(owner)).failedCount).toBe(1);
  });

  test('the reminder can be resent after buying texts', async () => {
    await updateOwner(backend, owner.ownerId, { textBalance: 1 });
    await resendMessage(owner, messageId, [client]);
    expect(listTextsTo(backend, client)).toHaveLength(1);
  });

  test('the reminder cannot be resent after its visit is cancelled', async () => {
    await postUpdate({ stamp: createStamp(1), message: null });
    await expect(resendMessage(owner, messageId, [client])).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('a confirmation', () => {
  const LATE_EVENING = '2027-01-08T03:00:00.000Z';
  const NEXT_MORNING = '2027-01-08T13:00:00.000Z';

  test('by email has a calendar attachment', async () => {
    await postUpdate({ kind: 'confirmation', message: createMessage({ preferredChannel: 'email' }) });
    await dispatchRemindersAt(backend, TEST_NOW);
    const [{ contentType, text }] = listMailsTo(backend, client)[0].attachments;
    expect(contentType).toBe('text/calendar');
    expect(text.split(/\r?\n/)).toEqual(
      expect.arrayContaining(['DTSTART:20270115T190000Z', 'DTEND:20270115T194500Z', 'SUMMARY:Cut at Juniper']),
    );
  });

  test('by text waits until 08:00', async () => {
    backend.clock.setTime(LATE_EVENING);
    await postUpdate({ kind: 'confirmation' });
    await dispatchRemindersAt(backend, addMinutes(NEXT_MORNING, -1));
    expect(listTextsTo(backend, client)).toEqual([]);
    await dispatchRemindersAt(backend, NEXT_MORNING);
    expect(listTextsTo(backend, client)).toHaveLength(1);
  });

  test('goes by email if the visit begins before a text could be sent', async () => {
    backend.clock.setTime(LATE_EVENING);
    await postUpdate({ kind: 'confirmation', message: createMessage({ startAt: NEXT_MORNING }) });
    await dispatchRemindersAt(backend, LATE_EVENING);
    expect(listMailsTo(backend, client)).toHaveLength(1);
  });

  test('delays a reminder that is already due by three hours', async () => {
    backend.clock.setTime(REMINDER_TIME);
    await postUpdate({ kind: 'confirmation' });
    await postUpdate();
    await dispatchRemindersAt(backend, REMINDER_TIME);
    expect(await listWaiting()).toMatchObject([{ kind: 'reminder', dueAt: addMinutes(REMINDER_TIME, 180) }]);
  });

  test('from the server is not repeated by a phone', async () => {
    const { context } = backend.server;
    await context.db.transaction((tx) => confirmVisit(context, tx, owner.ownerId, 'visit', createMessage()));
    await postUpdate({ kind: 'confirmation' });
    await dispatchRemindersAt(backend, TEST_NOW);
    expect(listTextsTo(backend, client)).toHaveLength(1);
  });
});
