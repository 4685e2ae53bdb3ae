import type { StoreOutcome } from '@regulars/app/backend/billing-service.ts';
import type { Services } from '@regulars/app/services.ts';
import { createAccountRoutes } from './local-accounts.ts';
import { createLocalApi } from './local-api.ts';
import { createLocalBilling } from './local-billing.ts';
import type { LocalDatabase } from './local-database.ts';
import type { LocalDelivery } from './local-deliveries.ts';
import { createLocalMessageSender } from './local-message-sender.ts';

export type BackendServices = Pick<Services, 'api' | 'billing' | 'messageSender'>;

export interface StoreSheets {
  showPurchaseSheet(productId: string): Promise<StoreOutcome>;
  /** Resolves to whether the owner chose to cancel the subscription. */
  showSubscriptionSettings(): Promise<boolean>;
}

export interface LocalContext extends Pick<Services, 'session' | 'clock' | 'createId'> {
  database: LocalDatabase;
  storeSheets: StoreSheets;
  deliverMessages: (deliveries: LocalDelivery[]) => Promise<void>;
}

/** Replaces the whole server with SQLite, in jest and where there is no PostgreSQL. */
export function createLocalBackend(context: LocalContext): BackendServices {
  return {
    api: createLocalApi(context.database, createAccountRoutes(context)),
    billing: createLocalBilling(context),
    messageSender: createLocalMessageSender(context),
  };
}
