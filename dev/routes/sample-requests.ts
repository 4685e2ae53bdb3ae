/** One valid request per server route, for the routes benchmark and the tests of invalid input. */
import { invariant, uniq, xor } from 'es-toolkit';
import { ACCOUNT_DELETION_ROUTE_NAME, ACCOUNT_REQUESTS } from './account-requests.ts';
import type { RouteEntry } from './route-table.ts';
import type { SampleAccount } from './sample-account.ts';
import type { SampleRequest, SampleRequestFactories } from './sample-request.ts';
import { SENDING_REQUESTS } from './sending-requests.ts';
import { SYNC_REQUESTS } from './sync-requests.ts';
import { WEBSITE_REQUESTS } from './website-requests.ts';

const REQUEST_FACTORIES: SampleRequestFactories = {
  'GET /healthz': () => ({}),
  'GET /openapi.json': () => ({}),
  ...SYNC_REQUESTS,
  ...WEBSITE_REQUESTS,
  ...SENDING_REQUESTS,
  ...ACCOUNT_REQUESTS,
};

/** Every route except the account's deletion, which succeeds only once. */
export const REPEATABLE_ROUTE_NAMES = Object.keys(REQUEST_FACTORIES).filter(
  (name) => name !== ACCOUNT_DELETION_ROUTE_NAME,
);

/** Returns the routes without a sample request, and the sample requests without a route. */
export function listUnmatchedRouteNames(routes: RouteEntry[]): string[] {
  const routeNames = routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, path }) => `${method} ${path.replace(/\w+\.woff2$/, ':fileName')}`);
  return xor(uniq(routeNames), Object.keys(REQUEST_FACTORIES));
}

export async function prepareSampleRequest(account: SampleAccount, routeName: string): Promise<SampleRequest> {
  const createRequest = REQUEST_FACTORIES[routeName];
  invariant(createRequest, `No sample request for route "${routeName}"`);
  const token = await account.resetAccess();
  const request = await createRequest(account);
  return { authorization: `Bearer ${token}`, ...request, params: { ownerId: account.ownerId, ...request.params } };
}

/** A preview refuses a valid booking form, because it must store nothing. */
export function isExpectedStatus(routeName: string, status: number): boolean {
  return routeName === 'POST /preview/:siteKey/book/details' ? status === 403 : status < 400;
}
