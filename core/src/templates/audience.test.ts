import { FREE_ENTITLEMENTS } from '../plans/entitlement-cache.ts';
import { getDefaultChannel } from './audience.ts';

const REACHABLE = { address: 'address' };
const MISSING = { address: null };
const BOTH = { email: REACHABLE, text: REACHABLE };
const PHONE_ONLY = { email: MISSING, text: REACHABLE };
const UNSUBSCRIBED = { email: { ...REACHABLE, isOptedOutByClient: true }, text: REACHABLE };

test.each([
  ['no recipients', 'email', [], 100],
  ['a client with both addresses', 'email', [BOTH], 100],
  ['a client with only a phone', 'text', [PHONE_ONLY], 0],
  ['a client who unsubscribed', 'text', [UNSUBSCRIBED], 0],
  ['a mixed group with texts left', 'text', [BOTH, PHONE_ONLY], 100],
  ['a mixed group without texts left', 'email', [BOTH, PHONE_ONLY], 0],
])('the default channel for %s is %s', (_description, expectedChannel, recipients, textBalance) => {
  expect(getDefaultChannel(recipients, { ...FREE_ENTITLEMENTS, textBalance })).toBe(expectedChannel);
});
