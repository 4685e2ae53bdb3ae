import { z } from 'zod';
import { defineRoute } from '../api/route.ts';

export const TIERS = ['none', 'cloudEmail', 'cloudText', 'website'] as const;
export type Tier = (typeof TIERS)[number];

export const entitlementsSchema = z.object({
  tier: z.enum(TIERS),
  textBalance: z.int(),
  emailsUsedThisMonth: z.int(),
  textsUsedThisMonth: z.int(),
  periodStart: z.iso.datetime(),
});

export type Entitlements = z.infer<typeof entitlementsSchema>;

/** Each tier includes everything in the tiers before it. */
export function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(requiredTier);
}

export const getEntitlementsRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/entitlements',
  summary: 'Get the tier, the text balance and the usage of the current month',
  response: entitlementsSchema,
});
