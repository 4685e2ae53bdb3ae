import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';
import { assertPhoneHashKeyUnchanged, listCandidateOwnerIds, recordConversation } from './conversations.ts';

const NUMBERS = { senderPhone: '+18005550100', clientPhone: '+12025550143' };

let backend;
let context;
let contextWithOtherKey;
beforeAll(async () => {
  backend = await startTestBackend();
  context = backend.server.context;
  contextWithOtherKey = { ...context, settings: { ...context.settings, PHONE_HASH_KEY: 'another key' } };
});
afterAll(() => backend.close());

test('a stored hash can be matched to its numbers only with the key', async () => {
  const { ownerId } = await createTestOwner(backend);
  await recordConversation(context, ownerId, NUMBERS);
  expect(await listCandidateOwnerIds(context, NUMBERS)).toEqual([ownerId]);
  expect(await listCandidateOwnerIds(contextWithOtherKey, NUMBERS)).toEqual([]);
});

test('the startup check accepts the same key again', async () => {
  await expect(assertPhoneHashKeyUnchanged(context)).resolves.toBeUndefined();
});

test('the startup check refuses a changed key', async () => {
  await expect(assertPhoneHashKeyUnchanged(contextWithOtherKey)).rejects.toThrow('PHONE_HASH_KEY differs');
});
