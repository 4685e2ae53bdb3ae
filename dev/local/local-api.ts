import type { SqlDriver } from '@regulars/book/store/sql-driver.ts';
import type { ApiClient } from '@regulars/core/api/api-client.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import type { RouteContract, RouteRequest, RouteResponse } from '@regulars/core/api/route.ts';
import type { LocalDatabase } from './local-database.ts';

export interface LocalRoute {
  route: RouteContract;
  handleRequest(driver: SqlDriver, input: unknown): Promise<unknown>;
}

export function defineLocalRoute<Route extends RouteContract>(
  route: Route,
  handleRequest: (driver: SqlDriver, input: RouteRequest<Route>) => Promise<RouteResponse<Route>>,
): LocalRoute {
  return { route, handleRequest };
}

function rejectUnsupported(): Promise<never> {
  return Promise.reject(new ApiError('not_configured', 'This needs the server, which needs PostgreSQL.'));
}

/** Answers each of `routes` in one transaction, and rejects all other requests with `not_configured`. */
export function createLocalApi(database: LocalDatabase, routes: LocalRoute[]): ApiClient {
  return {
    request<Route extends RouteContract>(route: Route, input: RouteRequest<Route>) {
      const localRoute = routes.find((candidate) => candidate.route === route);
      if (!localRoute) return rejectUnsupported();
      return database.runTransaction((driver) => localRoute.handleRequest(driver, input)) as Promise<
        RouteResponse<Route>
      >;
    },
    uploadFile: rejectUnsupported,
    downloadFile: rejectUnsupported,
  };
}
