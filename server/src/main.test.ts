/** Runs the production entry point with only the required settings, and calls it over plain HTTP. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createTemporaryDatabase } from '@regulars/dev/host/postgres.ts';
import { startSmtpListener } from '@regulars/dev/host/smtp-listener.ts';
import { waitForCode } from '../../test/support/account-codes.ts';
import { createTestDirectory } from '../../test/support/book.ts';
import { getUnsubscribeUrl } from '../../test/support/sending.ts';
import { waitUntil } from '../../test/support/wait-until.ts';

const CREDENTIALS = { email: 'owner@example.com', password: 'correct horse battery' };
const MESSAGE = {
  channel: 'email',
  recipients: [{ clientId: 'ana-ruiz', to: 'ana@example.com' }],
  subject: 'Balayage',
  body: 'See you soon',
};

let database;
let smtp;
const children = [];
beforeAll(async () => {
  database = await createTemporaryDatabase();
  smtp = await startSmtpListener();
});
afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await smtp.close();
  await database.drop();
});

function spawnServer(overrides = {}) {
  const requiredSettings = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://regulars.example',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'mail@regulars.example',
  };
  const child = spawn(process.execPath, [join(import.meta.dirname, 'main.ts')], {
    cwd: createTestDirectory(),
    env: { ...process.env, ...requiredSettings, HOST: '127.0.0.1', PORT: '0', ...overrides },
  });
  children.push(child);
  const server = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (server.output += chunk));
  return server;
}

function waitForUrl(server) {
  return waitUntil(() => /listening at ([^"]+)/.exec(server.output)[1], 50_000);
}

function postJson(url, body, token) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

test('every missing or invalid setting is named, without its value', async () => {
  const server = spawnServer({ MAIL_FROM: '', SMTP_URL: 'user:secret@host', REVENUECAT_API_KEY: 'secret' });
  expect(await server.exitCode).toBe(1);
  expect(server.output.trim().split('\n')).toEqual([
    'Invalid server settings:',
    '  SMTP_URL: expected an smtp:// or smtps:// URL',
    '  MAIL_FROM: required but not set',
    '  REVENUECAT_WEBHOOK_AUTHORIZATION: required because REVENUECAT_API_KEY is set',
  ]);
});

test('a database that cannot be opened is reported in one line', async () => {
  const server = spawnServer({ DATABASE_URL: database.url.replace('regulars_test', 'missing') });
  expect(await server.exitCode).toBe(1);
  expect(server.output).toMatch(/^Cannot connect to the database at DATABASE_URL: .*missing.*\n$/);
});

test('an unreachable mail server is logged at startup', async () => {
  const closedSmtp = await startSmtpListener();
  await closedSmtp.close();
  const server = spawnServer({ SMTP_URL: closedSmtp.url });
  await waitForUrl(server);
  await waitUntil(() => expect(server.output).toContain('mail server at SMTP_URL'));
  server.child.kill();
  await server.exitCode;
});

describe('after a sign-up, a send, an unsubscribe and SIGTERM', () => {
  let server;
  let sendResponse;
  let privateValues;
  beforeAll(async () => {
    server = spawnServer({ LOG_LEVEL: 'debug' });
    const url = await waitForUrl(server);
    const { token, ownerId } = await (await postJson(`${url}/auth/signup`, CREDENTIALS)).json();
    await postJson(`${url}/auth/confirm`, { code: await waitForCode({ smtp }, CREDENTIALS.email, 'Confirm') }, token);
    sendResponse = await (await postJson(`${url}/owners/${ownerId}/messages`, MESSAGE, token)).json();
    const { pathname: unsubscribePath } = new URL(getUnsubscribeUrl(smtp.mails.at(-1)));
    for (const path of [unsubscribePath, `${unsubscribePath}/unknown`, `${unsubscribePath}%`])
      await postJson(url + path, MESSAGE, token);

    privateValues = [
      token,
      unsubscribePath,
      MESSAGE.subject,
      MESSAGE.body,
      ...Object.values(CREDENTIALS),
      ...Object.values(MESSAGE.recipients[0]),
    ];
    server.child.kill('SIGTERM');
    await server.exitCode;
  });

  test('the email was sent', () => {
    expect(sendResponse.results).toEqual([{ clientId: 'ana-ruiz', status: 'sent', error: null }]);
  });

  test('the exit code is 0', async () => {
    expect(await server.exitCode).toBe(0);
  });

  test('the log holds route patterns, but no client data or token', () => {
    expect(server.output).toContain('/unsubscribe/:token');
    expect(privateValues.filter((value) => server.output.includes(value))).toEqual([]);
  });
});
