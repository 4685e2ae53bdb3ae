import { getMessageStatus } from './recipients.ts';

test.each([
  [['sent', 'delivered', 'skipped'], 'sent'],
  [['sent', 'sending'], 'sending'],
  [['sent', 'failed'], 'partial'],
  [['sent', 'unknown'], 'partial'],
  [['failed', 'unknown'], 'failed'],
  [['skipped'], 'failed'],
])('recipients %j give the message status %s', (statuses, expectedStatus) => {
  expect(getMessageStatus(statuses.map((status) => ({ status })))).toBe(expectedStatus);
});
