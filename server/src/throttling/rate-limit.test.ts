import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { countBy, range } from 'es-toolkit';
import { createTestOwner, startTestBackend, TEST_PASSWORD } from '../../../test/support/backend.ts';
import { startServer } from '../server.ts';
import { parseSettings } from '../settings.ts';
import { getIpKey } from './rate-limit.ts';

const FIRST_IP = '203.0.113.1';
const SECOND_IP = '203.0.113.2';

let backend;
let directServer;
let proxiedServer;
let owner;
beforeAll(async () => {
  backend = await startTestBackend();
  directServer = backend.server;
  const settings = parseSettings({ ...backend.environment, PORT: '0', TRUST_PROXY: 'loopback' });
  proxiedServer = await startServer(settings, { clock: backend.clock });
});
afterAll(async () => {
  await proxiedServer.close();
  await backend.close();
});
beforeEach(async () => {
  owner = await createTestOwner(backend);
});

async function getSignInStatus(server, forwardedFor, password = TEST_PASSWORD) {
  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/login',
    headers: { 'x-forwarded-for': forwardedFor },
    payload: { email: owner.email, password },
  });
  return response.statusCode;
}

function failSignIns(server, forwardedFor, attemptCount = 10) {
  return Promise.all(range(attemptCount).map(() => getSignInStatus(server, forwardedFor, 'wrong password')));
}

test('parallel attempts on two servers share one limit', async () => {
  const statuses = await Promise.all([failSignIns(directServer, '127.0.0.1'), failSignIns(proxiedServer, '127.0.0.1')]);
  expect(countBy(statuses.flat(), String)).toEqual({ 401: 10, 429: 10 });
});

test('the limit ends with its window', async () => {
  await failSignIns(directServer, FIRST_IP);
  backend.clock.advanceBy(15 * MINUTE_MS);
  expect(await getSignInStatus(directServer, FIRST_IP)).toBe(200);
});

test('a successful sign-in resets the failure count', async () => {
  await failSignIns(directServer, FIRST_IP, 9);
  await getSignInStatus(directServer, FIRST_IP);
  expect(await getSignInStatus(directServer, FIRST_IP)).toBe(200);
});

test('X-Forwarded-For is ignored without TRUST_PROXY', async () => {
  await failSignIns(directServer, FIRST_IP);
  expect(await getSignInStatus(directServer, SECOND_IP)).toBe(429);
});

describe('behind a trusted proxy', () => {
  test('failures from one address do not block another', async () => {
    await failSignIns(proxiedServer, FIRST_IP);
    expect(await getSignInStatus(proxiedServer, SECOND_IP)).toBe(200);
  });

  test('only the address that the proxy appended counts', async () => {
    await failSignIns(proxiedServer, FIRST_IP);
    expect(await getSignInStatus(proxiedServer, `${SECOND_IP}, ${FIRST_IP}`)).toBe(429);
  });

  test('failures from many addresses reach the limit of the account', async () => {
    for (const index of range(5)) await failSignIns(proxiedServer, `198.51.100.${index}`);
    expect(await getSignInStatus(proxiedServer, FIRST_IP)).toBe(429);
  });
});

test('an address gets at most eight reset codes a day', async () => {
  const request = { method: 'POST', url: '/auth/reset/code', payload: { email: owner.email } };
  const responses = await Promise.all(range(9).map(() => directServer.app.inject(request)));
  expect(countBy(responses, ({ statusCode }) => statusCode)).toEqual({ 200: 8, 429: 1 });
});

test.each([
  ['2001:db8::1', '2001:db8:0:0:ffff::2'],
  ['::ffff:203.0.113.1', '203.0.113.1'],
])('%s and %s share a key', (firstIp, secondIp) => {
  expect(getIpKey({ ip: firstIp })).toBe(getIpKey({ ip: secondIp }));
});

test.each(['true', '1', 'localhost'])('TRUST_PROXY=%s is refused at startup', (value) => {
  expect(() => parseSettings({ ...backend.environment, TRUST_PROXY: value })).toThrow(
    'TRUST_PROXY: expected addresses',
  );
});
