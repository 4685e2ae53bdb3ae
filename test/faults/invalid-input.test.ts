import { hash } from 'node:crypto';
import { errorResponseSchema } from '@regulars/core/api/api-error.ts';
import { ACCOUNT_DELETION_ROUTE_NAME } from '@regulars/dev/routes/account-requests.ts';
import { startWithRouteTable } from '@regulars/dev/routes/route-table.ts';
import { createSampleAccount } from '@regulars/dev/routes/sample-account.ts';
import { buildUrl, sendSampleRequest } from '@regulars/dev/routes/sample-request.ts';
import {
  isExpectedStatus,
  listUnmatchedRouteNames,
  prepareSampleRequest,
  REPEATABLE_ROUTE_NAMES,
} from '@regulars/dev/routes/sample-requests.ts';
import { MAX_JSON_VALUE_COUNT } from '@regulars/server/http/json-parser.ts';
import { flattenObject, pick, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { startTestBackend } from '../support/backend.ts';
import { openTestBook } from '../support/book.ts';

/** The pages below a preview have the handlers of those below `/s`. */
const ROUTE_NAMES = [...REPEATABLE_ROUTE_NAMES, ACCOUNT_DELETION_ROUTE_NAME].filter(
  (name) => !name.includes('/preview/:siteKey/'),
);
const PUSH_ROUTE_NAME = 'POST /owners/:ownerId/changes';
const SEND_ROUTE_NAME = 'POST /owners/:ownerId/messages';

/** PostgreSQL cannot compress this enough for an index entry. */
const LONG_TEXT = range(100)
  .map((index) => hash('sha256', String(index)))
  .join('');
const TEXT_VALUES = [
  '',
  'a\0b',
  'a\ud83d',
  'constructor',
  LONG_TEXT,
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
];
const VALUES_BY_PART = {
  params: ['a%00b', 'a%ED%A0%BD', '%', 'constructor', '1e99', LONG_TEXT],
  query: [...TEXT_VALUES, '-1', '1e99'],
  form: TEXT_VALUES,
  json: [...TEXT_VALUES, null, -1, Number.MAX_SAFE_INTEGER, { toString: 0 }],
};
const DEEPLY_NESTED_JSON = '['.repeat(50_000) + ']'.repeat(50_000);
const INVALID_BODIES = {
  'truncated JSON': '{"email":',
  'invalid UTF-8': Buffer.from([0x22, 0xed, 0xa0, 0xbd, 0x22]),
  'a prototype key': '{"__proto__":{"body":"x"}}',
  null: 'null',
  'deep nesting': `{"recipients":${DEEPLY_NESTED_JSON}}`,
  '17 MB': Buffer.alloc(17 * 1024 * 1024, ' '),
};

let backend;
let routes;
let account;
beforeAll(async () => {
  ({ backend, routes } = await startWithRouteTable(startTestBackend));
  account = await createSampleAccount(backend, await openTestBook());
});
afterAll(() => backend.close());

/** Returns the path of each field of the sample request, such as "json.recipients.0.to". An array counts once. */
async function listFieldPaths(routeName) {
  const request = await prepareSampleRequest(account, routeName);
  const paramPaths = (routeName.match(/(?<=:)\w+/g) ?? []).map((name) => `params.${name}`);
  const otherPaths = Object.keys(flattenObject(pick(request, ['query', 'form', 'json'])));
  return [...paramPaths, ...otherPaths].filter((path) => path !== 'params.ownerId' && !/\.[1-9]/.test(path));
}

async function sendRawBody(routeName, createPayload) {
  const request = await prepareSampleRequest(account, routeName);
  return backend.server.app.inject({
    method: routeName.split(' ')[0],
    url: buildUrl('', routeName, request),
    headers: {
      authorization: request.authorization,
      'content-type': 'application/json',
      'x-twilio-signature': 'wrong',
    },
    payload: createPayload(request),
  });
}

test('every route has a sample request', () => {
  expect(listUnmatchedRouteNames(routes)).toEqual([]);
});

test.each(ROUTE_NAMES)('%s gives no server error for any value in any field', async (routeName) => {
  const failures = [];
  for (const path of await listFieldPaths(routeName)) {
    for (const value of VALUES_BY_PART[path.split('.')[0]]) {
      const request = set(structuredClone(await prepareSampleRequest(account, routeName)), path, value);
      const response = await sendSampleRequest(backend, routeName, request);
      await response.arrayBuffer();
      if (response.status >= 500) failures.push(`${path} = ${JSON.stringify(value).slice(0, 30)}`);
    }
  }
  expect(failures).toEqual([]);
});

test('every route accepts its sample request, whatever earlier requests stored', async () => {
  const failures = [];
  for (const routeName of REPEATABLE_ROUTE_NAMES) {
    const response = await sendSampleRequest(backend, routeName, await prepareSampleRequest(account, routeName));
    await response.arrayBuffer();
    if (!isExpectedStatus(routeName, response.status)) failures.push(`${routeName}: ${response.status}`);
  }
  expect(failures).toEqual([]);
});

test.each(Object.keys(INVALID_BODIES))('a body of %s gives no server error on any route', async (bodyName) => {
  const failures = [];
  for (const routeName of ROUTE_NAMES.filter((name) => !name.startsWith('GET'))) {
    const { statusCode } = await sendRawBody(routeName, () => INVALID_BODIES[bodyName]);
    if (statusCode >= 500) failures.push(routeName);
  }
  expect(failures).toEqual([]);
});

test('a deeply nested record is refused without its page', async () => {
  const response = await sendRawBody(PUSH_ROUTE_NAME, ({ json }) =>
    JSON.stringify(json).replace('"Prefers mornings"', DEEPLY_NESTED_JSON),
  );
  expect(response.json().refusals).toEqual([{ index: 0, reason: 'too_large' }]);
});

test('a body with too many values is refused', async () => {
  const response = await sendRawBody(SEND_ROUTE_NAME, () => ({ recipients: range(MAX_JSON_VALUE_COUNT) }));
  expect(response.json()).toEqual({ code: 'payload_too_large', message: expect.stringContaining('JSON values') });
});

test('delimiters inside a string are not counted as values', async () => {
  const notes = '",'.repeat(MAX_JSON_VALUE_COUNT + 1);
  const response = await sendRawBody(PUSH_ROUTE_NAME, ({ json }) => set(json, 'changes.0.record.fields.notes', notes));
  expect(response.json().refusals).toEqual([]);
});

test('a validation error names only the first invalid fields', async () => {
  const response = await sendRawBody(SEND_ROUTE_NAME, ({ json }) => ({ ...json, recipients: range(1000) }));
  expect(response.json().message.match(/body\/recipients\/\d+/g)).toHaveLength(5);
});

test('a route without a body accepts the JSON content type', async () => {
  expect((await sendRawBody('POST /auth/logout', () => '')).statusCode).toBe(200);
});

test('a path that cannot be decoded gets the usual error body', async () => {
  const response = await fetch(`${backend.url}/owners/%/account`);
  expect(errorResponseSchema.parse(await response.json()).code).toBe('invalid_request');
});
