import type { Tier } from './entitlements.ts';

export interface Plan {
  productId: string;
  tier: Tier;
  /** The identifier of the entitlement in RevenueCat. */
  entitlementId: string;
  name: string;
}

export interface Pack {
  productId: string;
  textCount: number;
  name: string;
}

/** A product that the store sells. `price` is formatted by the store, in the currency of its storefront. */
export interface Offer {
  productId: string;
  price: string;
}

/** The monthly subscriptions, from the lowest tier to the highest. */
export const PLANS: readonly Plan[] = [
  { productId: 'cloud_email_monthly', tier: 'cloudEmail', entitlementId: 'cloud_email', name: 'Cloud + Email' },
  { productId: 'cloud_text_monthly', tier: 'cloudText', entitlementId: 'cloud_text', name: 'Cloud + Text' },
  { productId: 'website_monthly', tier: 'website', entitlementId: 'website', name: 'Website' },
];

export const PACKS: readonly Pack[] = [100, 200, 300, 400].map((textCount) => ({
  productId: `texts_${textCount}`,
  textCount,
  name: `${textCount} texts`,
}));

/** Google Play identifies a subscription as `productId:basePlanId`. */
export function toProductId(storeIdentifier: string): string {
  return storeIdentifier.replace(/:.*/, '');
}

export function findPlan(storeIdentifier: string): Plan | undefined {
  return PLANS.find(({ productId }) => productId === toProductId(storeIdentifier));
}

export function findPack(productId: string): Pack | undefined {
  return PACKS.find((pack) => pack.productId === productId);
}

export function getTierName(tier: Tier): string {
  return PLANS.find((plan) => plan.tier === tier)?.name ?? 'Free';
}
