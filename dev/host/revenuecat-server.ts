import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Clock } from '@regulars/core/time/clock.ts';
import { revenueCatWebhookRoute } from '@regulars/server/billing/routes.ts';
import Fastify, { type FastifyInstance } from 'fastify';
import { renewSubscriptions } from '../local/store-rules.ts';
import { STORE_PATH, type StoreCommand, type StorePurchase } from '../store-protocol.ts';
import { renderSubscriber, type WireObject } from './revenuecat-protocol.ts';
import { applyStoreCommand } from './store-commands.ts';

const API_KEY = 'sk_stand_in';
const WEBHOOK_AUTHORIZATION = 'Bearer stand-in-webhook-secret';

interface RevenueCatOptions {
  serverUrl: string;
  clock: Clock;
  /** A JSON file that keeps the purchases between runs. */
  stateFile: string;
}

/** Stands in for the app stores and for RevenueCat, which observes them. */
export interface RevenueCatServer {
  /** The server settings that point at this stand-in. */
  environment: Record<string, string>;
  listPurchases(ownerId?: string): StorePurchase[];
  /** Changes the store and returns the resulting events without delivering them. */
  applyCommand(command: StoreCommand): WireObject[];
  deliverEvent(event: WireObject): Promise<Response>;
  /** Applies `command` and delivers its events. */
  runCommand(command: StoreCommand): Promise<void>;
  close(): Promise<void>;
}

export async function startRevenueCatServer({
  serverUrl,
  clock,
  stateFile,
}: RevenueCatOptions): Promise<RevenueCatServer> {
  const purchases = existsSync(stateFile) ? (JSON.parse(readFileSync(stateFile, 'utf8')) as StorePurchase[]) : [];

  function listPurchases(ownerId?: string): StorePurchase[] {
    renewSubscriptions(purchases, clock.now());
    return purchases.filter((purchase) => ownerId === undefined || purchase.ownerId === ownerId);
  }

  function applyCommand(command: StoreCommand): WireObject[] {
    renewSubscriptions(purchases, clock.now());
    const events = applyStoreCommand(purchases, command, clock.now());
    mkdirSync(dirname(stateFile), { recursive: true });
    writeFileSync(stateFile, JSON.stringify(purchases));
    return events.map((event) => ({ id: randomUUID(), event_timestamp_ms: clock.now().getTime(), ...event }));
  }

  function deliverEvent(event: WireObject): Promise<Response> {
    return fetch(serverUrl + revenueCatWebhookRoute.path, {
      method: 'POST',
      headers: { authorization: WEBHOOK_AUTHORIZATION, 'content-type': 'application/json' },
      body: JSON.stringify({ api_version: '1.0', event }),
    });
  }

  const app = Fastify({ forceCloseConnections: true });
  app.get<{ Params: { userId: string } }>('/v1/subscribers/:userId', ({ headers, params }, reply) => {
    if (headers.authorization !== `Bearer ${API_KEY}`)
      return reply.status(401).send({ code: 7225, message: 'Invalid API Key.' });
    return { request_date_ms: clock.now().getTime(), subscriber: renderSubscriber(listPurchases(params.userId)) };
  });

  return {
    environment: {
      REVENUECAT_API_URL: await app.listen({ host: '127.0.0.1', port: 0 }),
      REVENUECAT_API_KEY: API_KEY,
      REVENUECAT_WEBHOOK_AUTHORIZATION: WEBHOOK_AUTHORIZATION,
    },
    listPurchases,
    applyCommand,
    deliverEvent,
    async runCommand(command) {
      for (const event of applyCommand(command)) await deliverEvent(event);
    },
    close: () => app.close(),
  };
}

/** The routes behind the store sheet and the dev page's Purchases panel. */
export function registerStoreRoutes(app: FastifyInstance, revenueCat: RevenueCatServer): void {
  app.get<{ Querystring: { ownerId?: string } }>(STORE_PATH, ({ query }) => revenueCat.listPurchases(query.ownerId));
  app.post<{ Body: StoreCommand }>(STORE_PATH, async ({ body }, reply) => {
    await revenueCat.runCommand(body);
    return reply.status(204).send();
  });
}
