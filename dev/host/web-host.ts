import httpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import { DEV_CONFIG_PATH, PHONE_PATH, type DevConfig } from '../protocol.ts';
import type { Backend } from './backend.ts';
import { registerDevRoutes } from './dev-routes.ts';

/** The app comes from a running Metro server or from an exported bundle. */
export type AppSource = { metroUrl: string } | { exportDirectory: string };

export interface WebHost {
  /** The dev page. */
  url: string;
  close(): Promise<void>;
}

async function serveApp(app: FastifyInstance, source: AppSource): Promise<void> {
  if ('metroUrl' in source) {
    await app.register(httpProxy, { upstream: source.metroUrl, websocket: true });
  } else {
    await app.register(fastifyStatic, { root: source.exportDirectory });
    app.get(PHONE_PATH, (_request, reply) => reply.sendFile('index.html'));
  }
}

/** Serves the dev page and the app on `port`, and again on a second port for the second phone. */
export async function startWebHost(source: AppSource, backend: Backend | null, ports = [0, 0]): Promise<WebHost> {
  const apps: FastifyInstance[] = [];
  const listeningPorts: string[] = [];

  for (const port of ports) {
    const app = Fastify({ forceCloseConnections: true });
    app.get(DEV_CONFIG_PATH, (request): DevConfig => ({
      serverUrl: backend?.url ?? null,
      phoneOrigins: listeningPorts.map((listeningPort) => `http://${request.hostname}:${listeningPort}`),
    }));
    registerDevRoutes(app, backend);
    await serveApp(app, source);
    listeningPorts.push(new URL(await app.listen({ host: '127.0.0.1', port })).port);
    apps.push(app);
  }

  return {
    url: `http://localhost:${listeningPorts[0] ?? ''}`,
    async close() {
      await Promise.all(apps.map((app) => app.close()));
    },
  };
}
