import { randomUUID } from 'node:crypto';
import { startWithRouteTable } from '@regulars/dev/routes/route-table.ts';
import { uniq } from 'es-toolkit';
import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';

/** Add a pattern only after checking that its routes expose no owner's private data. */
const PUBLIC_PATH_PATTERNS = [
  /^\/auth\/(signup|login|reset|reset\/code|account-status)$/,
  /^\/(healthz|openapi\.json)$/,
  /^\/webhooks\/(revenuecat|twilio)/,
  /^\/unsubscribe\/:token$/,
  /^\/(s|preview)\/:siteKey/,
  /^\/fonts\//,
];

/** These act on the owner of the token and take no owner id. */
const SESSION_PATHS = ['/auth/confirm', '/auth/confirm/code', '/auth/logout'];

let routes;
let backend;
let owner;

beforeAll(async () => {
  ({ backend, routes } = await startWithRouteTable(startTestBackend));
  owner = await createTestOwner(backend, { tier: 'website' });
});
afterAll(() => backend.close());

function isOwnerRoute({ path }) {
  return path.startsWith('/owners/:ownerId/');
}

function listPaths(predicate) {
  return uniq(routes.filter(predicate).map(({ path }) => path)).sort();
}

async function expectStatusOnRoutes(predicate, headers, expectedStatus) {
  expect.hasAssertions();
  for (const { method, path } of routes.filter(predicate)) {
    const url = path.replace(':ownerId', owner.ownerId).replace(/:\w+/g, randomUUID());
    const { statusCode } = await backend.server.app.inject({ method, url, headers });
    expect({ method, path, statusCode }).toEqual({ method, path, statusCode: expectedStatus });
  }
}

test('only the listed paths are public', () => {
  const publicPaths = listPaths(({ isPublic }) => isPublic);
  expect(publicPaths.filter((path) => !PUBLIC_PATH_PATTERNS.some((pattern) => pattern.test(path)))).toEqual([]);
});

test('every private route is an owner route or a listed session route', () => {
  expect(listPaths((route) => !route.isPublic && !isOwnerRoute(route))).toEqual(SESSION_PATHS);
});

test('every private route refuses a request without a token', async () => {
  await expectStatusOnRoutes(({ isPublic }) => !isPublic, {}, 401);
});

test('every private route refuses an unknown token', async () => {
  await expectStatusOnRoutes(({ isPublic }) => !isPublic, { authorization: 'Bearer unknown' }, 401);
});

test('every owner route refuses another owner', async () => {
  const otherOwner = await createTestOwner(backend, { tier: 'website' });
  await expectStatusOnRoutes(isOwnerRoute, { authorization: `Bearer ${otherOwner.token}` }, 403);
});
