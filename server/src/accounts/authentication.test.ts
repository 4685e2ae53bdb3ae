import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { uniq } from 'es-toolkit';
import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';

/** Add a path only after checking that it exposes no owner's private data. */
const PUBLIC_PATHS = [
  '/auth/account-status',
  '/auth/login',
  '/auth/reset',
  '/auth/reset/code',
  '/auth/signup',
  '/healthz',
  '/openapi.json',
  '/webhooks/revenuecat',
];

/** These act on the owner of the token and take no owner id. */
const SESSION_PATHS = ['/auth/confirm', '/auth/confirm/code', '/auth/logout'];

const routesByApp = new Map();
let routes;
let backend;
let owner;

/** Records every route as Fastify registers it, including those hidden from OpenAPI. CORS answers `OPTIONS` itself. */
function collectRoutes({ fastify }) {
  const appRoutes = [];
  routesByApp.set(fastify, appRoutes);
  fastify.addHook('onRoute', ({ method, url, config }) => {
    for (const methodName of [method].flat()) {
      if (methodName !== 'OPTIONS')
        appRoutes.push({ method: methodName, path: url, isPublic: config?.isPublic === true });
    }
  });
}

beforeAll(async () => {
  subscribe('fastify.initialization', collectRoutes);
  backend = await startTestBackend();
  unsubscribe('fastify.initialization', collectRoutes);
  routes = routesByApp.get(backend.server.app);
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
  expect(listPaths(({ isPublic }) => isPublic)).toEqual(PUBLIC_PATHS);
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
