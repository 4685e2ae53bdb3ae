import type { RouteContract, RouteRequest, RouteResponse } from './route.ts';

/** Calls the server with the current session token. Every failure is an `ApiError`. */
export interface ApiClient {
  request<Route extends RouteContract>(route: Route, input: RouteRequest<Route>): Promise<RouteResponse<Route>>;
  uploadFile(path: string, bytes: Uint8Array, contentType: string): Promise<void>;
  downloadFile(path: string): Promise<Uint8Array>;
}
