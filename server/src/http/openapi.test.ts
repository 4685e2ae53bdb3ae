import { startWithRouteTable } from '@regulars/dev/routes/route-table.ts';
import { startTestBackend } from '../../../test/support/backend.ts';

/** Only links in a website's own pages lead to these. */
const UNDOCUMENTED_PATH_PATTERN = /^\/(fonts|preview|s\/:siteKey)\//;

let backend;
let operations;
beforeAll(async () => {
  const started = await startWithRouteTable(startTestBackend);
  backend = started.backend;
  const { paths } = await (await fetch(`${backend.url}/openapi.json`)).json();
  operations = started.routes
    .filter(({ method, path }) => method !== 'HEAD' && !UNDOCUMENTED_PATH_PATTERN.test(path))
    .map((route) => ({ ...route, ...paths[route.path.replace(/:(\w+)/g, '{$1}')]?.[route.method.toLowerCase()] }));
});
afterAll(() => backend.close());

function listViolations(isValid) {
  return operations.filter((operation) => !isValid(operation)).map(({ method, path }) => `${method} ${path}`);
}

test('every route has a summary', () => {
  expect(listViolations(({ summary }) => summary)).toEqual([]);
});

test('every route describes its result', () => {
  expect(listViolations(({ responses }) => responses[204] ?? responses[200].content)).toEqual([]);
});

test('every route describes its errors', () => {
  expect(listViolations(({ responses }) => responses.default.content)).toEqual([]);
});

test('every route declares its path parameters', () => {
  expect(
    listViolations(
      ({ path, parameters = [] }) =>
        parameters.filter((parameter) => parameter.in === 'path').length === path.split(':').length - 1,
    ),
  ).toEqual([]);
});

test('exactly the private routes require a session', () => {
  expect(listViolations(({ isPublic, security }) => security.length === (isPublic ? 0 : 1))).toEqual([]);
});
