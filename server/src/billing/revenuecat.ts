import { ApiError } from '@regulars/core/api/api-error.ts';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import type { Settings } from '../settings.ts';

const REQUEST_TIMEOUT_MS = 10_000;

const dateSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

const subscriberSchema = z.object({
  /** Includes expired entitlements. A null `expires_date` means that it never expires. */
  entitlements: z.record(
    z.string(),
    z.object({
      product_identifier: z.string(),
      expires_date: dateSchema.nullable(),
      grace_period_expires_date: dateSchema.nullish(),
    }),
  ),
  subscriptions: z
    .record(
      z.string(),
      z.object({
        is_sandbox: z.boolean(),
        unsubscribe_detected_at: dateSchema.nullish(),
        billing_issues_detected_at: dateSchema.nullish(),
      }),
    )
    .default({}),
  non_subscriptions: z.record(
    z.string(),
    z.array(z.object({ store_transaction_id: z.coerce.string().nullish(), is_sandbox: z.boolean() })),
  ),
});

const customerInfoSchema = z.object({ request_date_ms: z.number(), subscriber: subscriberSchema });

export type Subscriber = z.infer<typeof subscriberSchema>;
type CustomerInfo = z.infer<typeof customerInfoSchema>;

/** Both are required, because refunds of packs are reported only by webhook. */
export function isBillingConfigured(settings: Settings): boolean {
  return settings.REVENUECAT_API_KEY !== undefined && settings.REVENUECAT_WEBHOOK_AUTHORIZATION !== undefined;
}

export async function fetchCustomerInfo({ settings, logger }: ServerContext, ownerId: string): Promise<CustomerInfo> {
  if (!isBillingConfigured(settings)) {
    throw new ApiError('not_configured', 'Purchases aren’t set up on this server yet. You haven’t been charged.');
  }
  try {
    const response = await fetch(new URL(`/v1/subscribers/${ownerId}`, settings.REVENUECAT_API_URL), {
      headers: { authorization: `Bearer ${settings.REVENUECAT_API_KEY}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) throw Object.assign(new Error('RevenueCat returned an error status'), { code: response.status });
    return customerInfoSchema.parse(JSON.parse(body));
  } catch (error) {
    logger.warn({ err: error }, 'RevenueCat request failed');
    throw new ApiError('unavailable', 'We couldn’t check your purchases just now. Please try again.');
  }
}
