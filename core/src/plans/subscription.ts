import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { TIERS } from './entitlements.ts';

const subscriptionSchema = z.object({
  tier: z.enum(TIERS),
  /** `ending`: it will not renew. `grace`: a payment failed, and the store is retrying. */
  status: z.enum(['renewing', 'ending', 'grace']),
  /** Includes any grace period. Null for a grant without an end. */
  expiresAt: z.iso.datetime().nullable(),
});

export type Subscription = z.infer<typeof subscriptionSchema>;

export const verifyPurchasesRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/purchases/verification',
  summary: 'Read the purchases from RevenueCat, set the tier and credit new packs',
  response: z.object({ subscription: subscriptionSchema.nullable() }),
});
