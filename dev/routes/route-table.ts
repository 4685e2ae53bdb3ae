import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { Backend } from '../host/backend.ts';

export interface RouteEntry {
  method: string;
  path: string;
  isPublic: boolean;
}

/** Starts a backend and records each route as Fastify registers it. CORS answers `OPTIONS`, so that is omitted. */
export async function startWithRouteTable<StartedBackend extends Backend>(
  startBackend: () => Promise<StartedBackend>,
): Promise<{ backend: StartedBackend; routes: RouteEntry[] }> {
  const routesByApp = new Map<FastifyInstance, RouteOptions[]>();
  function collectRoutes(message: unknown): void {
    const { fastify } = message as { fastify: FastifyInstance };
    const appRoutes: RouteOptions[] = [];
    routesByApp.set(fastify, appRoutes);
    fastify.addHook('onRoute', (route) => void appRoutes.push(route));
  }

  subscribe('fastify.initialization', collectRoutes);
  const backend = await startBackend().finally(() => unsubscribe('fastify.initialization', collectRoutes));
  const routes = (routesByApp.get(backend.server.app) ?? [])
    .flatMap(({ method: methods, url, config }) =>
      [methods].flat().map((method) => ({ method, path: url.replace(/\/$/, ''), isPublic: config?.isPublic ?? false })),
    )
    .filter(({ method }) => method !== 'OPTIONS');
  return { backend, routes };
}
