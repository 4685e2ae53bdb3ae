import { createHttpClient } from '@regulars/app/backend/http-client.ts';
import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import type { SessionStore } from '@regulars/app/backend/session-store.ts';
import { createStoreBilling } from '@regulars/app/backend/store-billing.ts';
import { systemClock } from '@regulars/core/time/clock.ts';
import { createLocalBackend, type BackendServices } from '../local/local-backend.ts';
import { createLocalDatabase } from '../local/local-database.ts';
import type { LocalDelivery } from '../local/local-deliveries.ts';
import { LOCAL_DELIVERIES_PATH } from '../protocol.ts';
import { appStore, storeSheets } from './app-store.ts';
import { openBrowserDatabase } from './database.ts';
import { fetchIfOnline } from './network.ts';

async function postDeliveries(deliveries: LocalDelivery[]): Promise<void> {
  await fetch(LOCAL_DELIVERIES_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(deliveries),
  });
}

/** Returns the shipped services, or the SQLite stand-ins if `serverUrl` is null. */
export function createBackendServices(serverUrl: string | null, session: SessionStore): BackendServices {
  if (serverUrl === null) {
    const database = createLocalDatabase(() => openBrowserDatabase('local-backend.db'));
    return createLocalBackend({
      database,
      session,
      storeSheets,
      deliverMessages: postDeliveries,
      clock: systemClock,
      createId: () => crypto.randomUUID(),
    });
  }
  const api = createHttpClient({ serverUrl, session, fetch: fetchIfOnline });
  return {
    api,
    billing: createStoreBilling({ api, session, store: appStore }),
    messageSender: createMessageSender(api),
  };
}
