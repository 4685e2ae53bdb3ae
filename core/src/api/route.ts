import type { z } from 'zod';

/** A JSON route. The server validates against it, and the client takes its types from it. */
export interface RouteContract {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A Fastify path. Each `:name` segment is a string parameter. */
  path: string;
  summary: string;
  /** Routes require a session token unless this is set. */
  isPublic?: boolean;
  /** Constraints on path parameters other than `ownerId`, which authentication checks. */
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Overrides the default request size limit. */
  maxBodyBytes?: number;
  response: z.ZodType;
}

type PathParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type RouteParams<Route extends RouteContract> = Record<PathParamNames<Route['path']>, string>;

export type RouteRequest<Route extends RouteContract> = ([PathParamNames<Route['path']>] extends [never]
  ? unknown
  : { params: RouteParams<Route> }) &
  (Route extends { query: z.ZodType } ? { query: z.input<Route['query']> } : unknown) &
  (Route extends { body: z.ZodType } ? { body: z.input<Route['body']> } : unknown);

export type RouteResponse<Route extends RouteContract> = z.output<Route['response']>;

export function defineRoute<const Route extends RouteContract>(route: Route): Route {
  return route;
}
