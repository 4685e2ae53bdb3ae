import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 8000;

/** On shutdown, closes each connection after its response, and any that remain after `DRAIN_TIMEOUT_MS`. */
export function registerConnectionDraining(app: FastifyInstance): void {
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!app.server.listening) app.server.closeIdleConnections();
    done();
  });
  app.addHook('preClose', (done) => {
    // The timer is unreferenced, so it does not delay the exit.
    void sleep(DRAIN_TIMEOUT_MS, undefined, { ref: false }).then(() => app.server.closeAllConnections());
    done();
  });
}
