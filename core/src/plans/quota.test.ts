import {
  findQuotaShortfall,
  getChargeSource,
  getLatestPeriodEnd,
  getMessagesLeft,
  getQuotaPeriodStart,
} from './quota.ts';

const ENTITLEMENTS = { tier: 'none', textBalance: 97, emailsUsedThisMonth: 6, textsUsedThisMonth: 3 };

test.each([
  ['none', 24, 97],
  ['cloudEmail', Infinity, 97],
  ['cloudText', Infinity, Infinity],
  ['website', Infinity, Infinity],
])('tier %s leaves %d emails and %d texts', (tier, emailCount, textCount) => {
  expect(getMessagesLeft({ ...ENTITLEMENTS, tier }, 'email')).toBe(emailCount);
  expect(getMessagesLeft({ ...ENTITLEMENTS, tier }, 'text')).toBe(textCount);
});

test('packs are not charged on a tier with unlimited texts', () => {
  expect(getChargeSource('cloudText', 'text')).toBe('allowance');
});

test('usage above the free allowance leaves zero emails after a lapse', () => {
  expect(getMessagesLeft({ ...ENTITLEMENTS, emailsUsedThisMonth: 400 }, 'email')).toBe(0);
});

test('a cost equal to the messages left is covered', () => {
  expect(findQuotaShortfall(ENTITLEMENTS, 'email', 24)).toBeUndefined();
});

test('a shortfall names the cost and the messages left', () => {
  expect(findQuotaShortfall(ENTITLEMENTS, 'email', 25)).toBe('This needs 25 emails, and you have 24 left.');
});

test.each([
  ['2027-01-31T11:00:00.000Z', '2027-01-31'],
  ['2027-02-28T11:59:59.999Z', '2027-01-31'],
  ['2027-02-28T12:00:00.000Z', '2027-02-28'],
  ['2027-03-30T12:00:00.000Z', '2027-02-28'],
  ['2027-03-31T12:00:00.000Z', '2027-03-31'],
  ['2028-03-01T00:00:00.000Z', '2028-02-29'],
])('at %s, the month anchored on 31 January starts on %s', (now, expectedDate) => {
  const periodStart = getQuotaPeriodStart(new Date('2027-01-31T12:00:00Z'), new Date(now));
  expect(periodStart.toISOString()).toBe(`${expectedDate}T12:00:00.000Z`);
});

test.each([
  ['2027-01-07', '2027-02-07'],
  ['2027-01-30', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
])('a period that starts on %s has ended by %s', (startDate, expectedDate) => {
  expect(getLatestPeriodEnd(new Date(`${startDate}T12:00:00Z`))).toEqual(new Date(`${expectedDate}T12:00:00Z`));
});
