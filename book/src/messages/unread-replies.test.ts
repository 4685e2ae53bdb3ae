import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { storeReply } from './message-storage.ts';
import { countUnreadReplies, markRepliesRead } from './unread-replies.ts';

let book;

function receiveReply(id) {
  book.clock.advanceBy(1000);
  const receivedAt = book.clock.now().toISOString();
  const reply = { id, clientId: null, from: '+12025550143', body: 'Running late', isOptOut: false, receivedAt };
  return book.write((tx) => storeReply(tx, reply));
}

beforeEach(async () => {
  book = await openTestBook();
  await receiveReply('first');
});

test('only replies received after markRepliesRead are unread', async () => {
  await book.write(markRepliesRead);
  await receiveReply('second');
  expect(await countUnreadReplies(book)).toBe(1);
});

test('a reply that is older than a week counts as read', async () => {
  book.clock.advanceBy(8 * DAY_MS);
  expect(await countUnreadReplies(book)).toBe(0);
});
