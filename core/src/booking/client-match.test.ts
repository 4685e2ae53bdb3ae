import { findMatchingClient } from './client-match.ts';

const ANA = { firstName: 'Ana', lastName: 'Muñoz', phone: '+12025550143', email: 'ana@example.com' };

test.each([
  ['the name without accents and the phone', { firstName: 'ana', lastName: 'munoz', email: null }],
  ['the name and the email', { phone: null }],
  ['only the first name and an address', { lastName: '' }],
  ['the full name in the first field', { firstName: 'Ana Muñoz', lastName: '' }],
])('a visitor with %s matches', (_description, overrides) => {
  expect(findMatchingClient({ ...ANA, ...overrides }, [ANA])).toBe(ANA);
});

test.each([
  ['another first name on the same phone', { firstName: 'Leo' }],
  ['another last name on the same phone', { lastName: 'Silva' }],
  ['the same name and other addresses', { phone: '+12025550199', email: null }],
])('a visitor with %s does not match', (_description, overrides) => {
  expect(findMatchingClient({ ...ANA, ...overrides }, [ANA])).toBeUndefined();
});

test('two blank addresses are not a shared address', () => {
  const client = { ...ANA, email: null };
  expect(findMatchingClient({ ...client, phone: '+12025550199' }, [client])).toBeUndefined();
});

test('among relatives on one phone, the name decides', () => {
  const leo = { ...ANA, firstName: 'Leo' };
  expect(findMatchingClient({ ...leo }, [ANA, leo])).toBe(leo);
});

test('an ambiguous visitor matches nobody', () => {
  expect(findMatchingClient({ ...ANA, lastName: '' }, [ANA, { ...ANA, lastName: 'Silva' }])).toBeUndefined();
});
