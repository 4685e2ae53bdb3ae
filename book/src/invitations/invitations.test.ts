import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { addDueClients, ANA, BEN, createSentMessage, queueTestMessage } from '../../../test/support/messages.ts';
import { appointmentCollection } from '../appointments/tables.ts';
import { listDueClients } from '../clients/due-queries.ts';
import { storeAcceptedMessage } from '../messages/message-storage.ts';
import { recordOwnInvitation } from './invitation-commands.ts';
import { getInviteAllSelection } from './invitation-queries.ts';
import { invitations } from './tables.ts';

let book;

beforeEach(async () => {
  book = await openTestBook();
  await addDueClients(book);
});

function storeResults(statuses, kind = 'returnInvite') {
  return book.write((tx) => storeAcceptedMessage(tx, 'owner', createSentMessage(statuses, { kind })));
}

async function listInvitedIds() {
  const dueClients = await listDueClients(book, TEST_TODAY, 10);
  return dueClients.filter(({ lastInvitedAt }) => lastInvitedAt !== null).map(({ id }) => id);
}

function getSelection(today = TEST_TODAY) {
  return getInviteAllSelection(book, today, 'America/New_York');
}

describe('an invitation', () => {
  test.each(['sending', 'failed', 'unknown', 'skipped'])('is not recorded for status "%s"', async (status) => {
    await storeResults({ ana: 'sent', ben: status });
    expect(await listInvitedIds()).toEqual([ANA.id]);
  });

  test('is not recorded for another kind of message', async () => {
    await storeResults({ ana: 'sent' }, 'general');
    expect(await listInvitedIds()).toEqual([]);
  });

  test('shows as pending in the due list while it is queued', async () => {
    await queueTestMessage({ book, ownerId: 'owner' }, { kind: 'returnInvite', clientIds: [ANA.id] });
    expect(await listDueClients(book, TEST_TODAY, 10)).toMatchObject([
      { id: ANA.id, hasPendingInvitation: true },
      { id: BEN.id, hasPendingInvitation: false },
    ]);
  });

  test('is recorded once when the message is stored again', async () => {
    await storeResults({ ana: 'sent' });
    await storeResults({ ana: 'delivered' });
    expect(await book.db.select().from(invitations)).toHaveLength(1);
  });

  test('is deleted when the carrier later reports a failure', async () => {
    await storeResults({ ana: 'sent' });
    await storeResults({ ana: 'failed' });
    expect(await listInvitedIds()).toEqual([]);
  });

  test('is recorded again after a successful retry', async () => {
    for (const status of ['sent', 'failed', 'sent']) await storeResults({ ana: status });
    expect(await listInvitedIds()).toEqual([ANA.id]);
  });
});

describe('Invite all', () => {
  test('lists the most recently due first', async () => {
    expect((await getSelection()).clientIds).toEqual([ANA.id, BEN.id]);
  });

  test.each([
    ['2027-01-20', [BEN.id]],
    ['2027-01-21', [ANA.id, BEN.id]],
  ])('after Ana is invited on 2027-01-07, selects on %s the clients %j', async (today, expectedIds) => {
    await book.write((tx) => recordOwnInvitation(tx, ANA.id));
    expect((await getSelection(today)).clientIds).toEqual(expectedIds);
  });

  test('leaves out a client whose invitation is still queued', async () => {
    await queueTestMessage({ book, ownerId: 'owner' }, { kind: 'returnInvite', clientIds: [ANA.id] });
    expect(await getSelection()).toMatchObject({ clientIds: [BEN.id], pendingInvitationCount: 1 });
  });

  test('leaves out a client with an unmarked past visit', async () => {
    const visit = { clientId: ANA.id, startAt: '2027-01-05T15:00:00.000Z', durationMin: 45 };
    await book.write((tx) => tx.insert(appointmentCollection, visit));
    expect(await getSelection()).toMatchObject({ clientIds: [BEN.id], unmarkedVisitCount: 1 });
  });
});
