import { jest } from '@jest/globals';
import { sql } from 'drizzle-orm';
import { TEST_NOW } from '../../../test/support/clock.ts';
import { ANA, BEN, createLocalOwner, createSenderContext, createSentMessage } from '../../../test/support/messages.ts';
import { accountLinkState } from '../account/account-link.ts';
import { deleteClient, updateClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { clientCollection } from '../clients/tables.ts';
import { listHistory } from './history-queries.ts';
import { findMessage } from './message-storage.ts';
import { copyOptOutsToClients } from './opt-outs.ts';
import { listRecipients } from './recipient-queries.ts';
import { refreshMessages } from './refresh-messages.ts';

const ANAS_HISTORY = {
  messages: [createSentMessage({ ana: 'sent' }, { body: 'Dear Ms Ruiz' })],
  replies: [
    { id: 'reply', clientId: ANA.id, from: ANA.phone, body: 'Ruiz here', isOptOut: false, receivedAt: TEST_NOW },
  ],
  optOuts: [{ channel: 'email', address: ANA.email, createdAt: TEST_NOW }],
};

let context, book;

beforeEach(async () => {
  context = await createSenderContext(await createLocalOwner());
  book = context.book;
});

/** Refreshes from a sender whose feeds report the given items as changed. */
function refreshWith({ messages = [], replies = [], optOuts = [], ...senderOverrides }) {
  const sender = {
    ...context.sender,
    listMessages: async (_ownerId, cursor) => ({ messages, cursor: cursor + messages.length, hasMore: false }),
    listReplies: async (_ownerId, cursor) => ({ replies, cursor: cursor + replies.length, hasMore: false }),
    listOptOuts: async () => optOuts,
    ...senderOverrides,
  };
  return refreshMessages({ ...context, sender });
}

async function dumpDatabase() {
  const tables = await book.db.values(sql`select name from sqlite_schema where type = 'table'`);
  const rows = await Promise.all(tables.map(([name]) => book.db.values(sql`select * from ${sql.identifier(name)}`)));
  return JSON.stringify(rows);
}

async function hasAnaUnsubscribed() {
  const [recipient] = await listRecipients(book, [ANA.id]);
  return recipient.email.isOptedOutByClient;
}

function mergeAnaIntoBen(tx) {
  return tx.delete(clientCollection, [ANA.id], { mergedInto: BEN.id });
}

describe('a deleted client', () => {
  const DETAILS_PATTERN = /Ruiz|ana@example\.com|2025550143/;

  test('is erased from the cached history', async () => {
    await refreshWith(ANAS_HISTORY);
    await book.write((tx) => deleteClient(tx, ANA.id));
    expect(await dumpDatabase()).not.toMatch(DETAILS_PATTERN);
  });

  test('stays erased after the next refresh', async () => {
    await book.write((tx) => deleteClient(tx, ANA.id));
    await refreshWith(ANAS_HISTORY);
    expect(await dumpDatabase()).not.toMatch(DETAILS_PATTERN);
  });

  test('leaves the text and the counts of a group message unchanged', async () => {
    const message = createSentMessage({ ana: 'sent', ben: 'delivered' });
    await refreshWith({ messages: [message] });
    await book.write((tx) => deleteClient(tx, ANA.id));
    expect(await findMessage(book, message.id)).toMatchObject({ body: message.body, sentCount: 2 });
  });
});

describe('the history of a merged client', () => {
  test('moves to the client that replaced them', async () => {
    await refreshWith(ANAS_HISTORY);
    await book.write(mergeAnaIntoBen);
    expect(await listHistory(book, { kind: 'client', clientId: BEN.id }, 10)).toHaveLength(2);
  });

  test('also moves if it arrives after the merge', async () => {
    await book.write(mergeAnaIntoBen);
    await refreshWith(ANAS_HISTORY);
    expect(await listHistory(book, { kind: 'client', clientId: BEN.id }, 10)).toHaveLength(2);
  });
});

describe('a client’s own opt-out', () => {
  beforeEach(() => refreshWith({ optOuts: ANAS_HISTORY.optOuts }));

  test('is not cleared by an edit', async () => {
    await book.write((tx) => updateClient(tx, ANA.id, { optOutEmail: true, email: null }));
    await book.write((tx) => updateClient(tx, ANA.id, { optOutEmail: false, email: ANA.email }));
    expect(await hasAnaUnsubscribed()).toBe(true);
  });

  test('is cleared when the server no longer lists it', async () => {
    await refreshWith({ optOuts: [] });
    expect(await hasAnaUnsubscribed()).toBe(false);
  });

  test('is copied to the field of its channel only', async () => {
    await book.write(copyOptOutsToClients);
    expect(await findClient(book, ANA.id)).toMatchObject({ optOutEmail: true, optOutText: false });
    expect(await findClient(book, BEN.id)).toMatchObject({ optOutEmail: false });
  });
});

test('a refresh without changes commits nothing', async () => {
  await refreshWith(ANAS_HISTORY);
  const listener = jest.fn();
  book.subscribe(listener);
  await refreshWith({ optOuts: ANAS_HISTORY.optOuts });
  expect(listener).not.toHaveBeenCalled();
});

test('a response is not stored in a book that was untied meanwhile', async () => {
  await book.write((tx) => accountLinkState.write(tx, null));
  await refreshWith(ANAS_HISTORY);
  expect(await listHistory(book, { kind: 'all' }, 10)).toEqual([]);
});

describe('a message that is being sent', () => {
  const message = createSentMessage({ ana: 'sending', ben: 'sending' }, { status: 'sending' });

  test('has its progress polled', async () => {
    const getMessage = async () => createSentMessage({ ana: 'sent', ben: 'sending' }, { status: 'sending' });
    await refreshWith({ messages: [message], getMessage });
    expect(await findMessage(book, message.id)).toMatchObject({ sentCount: 1, pendingCount: 1 });
  });

  test('ends as unknown if the server no longer has it', async () => {
    await refreshWith({ messages: [message] });
    expect(await findMessage(book, message.id)).toMatchObject({ unknownCount: 2, ownerId: null });
  });
});

test('a recipient who is not in this book is listed without a client', async () => {
  await refreshWith({ messages: [createSentMessage({ elsewhere: 'sent' })] });
  expect(await listHistory(book, { kind: 'all' }, 10)).toMatchObject([{ client: null, sentCount: 1 }]);
});
