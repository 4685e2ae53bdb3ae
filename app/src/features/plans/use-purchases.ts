import { includesTier, type Tier } from '@regulars/core/plans/entitlements.ts';
import { getTierName, type Pack, type Plan } from '@regulars/core/plans/products.ts';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { PurchaseOutcome } from '../../backend/billing-service.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useAction, type Action } from '../../state/use-action.ts';
import { useServices, useSession } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';

interface Purchases {
  buy: (product: Plan | Pack) => void;
  restore: Action<[]>;
  manageSubscription: Action<[]>;
  /** The product whose purchase is in progress. */
  activeProductId: string | undefined;
  hasPurchased: boolean;
}

function describeOutcome(
  outcome: Exclude<PurchaseOutcome, 'cancelled'>,
  product: Plan | Pack,
  previousTier: Tier,
): string {
  if (outcome === 'pending') return 'The store is waiting for approval. Your purchase arrives once that’s done.';
  if (outcome === 'unverified') return 'Your payment went through. It will show here shortly, so don’t buy again.';
  if ('textCount' in product) return `${product.name} added.`;
  return includesTier(product.tier, previousTier)
    ? `${product.name} is active.`
    : `${product.name} starts at your next renewal.`;
}

export function usePurchases(currentTier: Tier): Purchases {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { billing } = useServices();
  const { showToast } = useFeedback();
  const ownerId = useSession()?.ownerId;
  const [lastProductId, setLastProductId] = useState<string>();
  const [hasPurchased, setHasPurchased] = useState(false);

  const buy = useAction(async (product: Plan | Pack) => {
    if (!ownerId) return navigation.navigate('SignIn', { mode: 'signUp' });
    setLastProductId(product.productId);
    const outcome = await billing.purchase(product.productId);
    if (outcome === 'cancelled') return;
    if (outcome === 'purchased') setHasPurchased(true);
    showToast(describeOutcome(outcome, product, currentTier));
    if (outcome === 'unverified') void queryClient.invalidateQueries({ queryKey: ['subscription', ownerId] });
  });

  const restore = useAction(async () => {
    if (!ownerId) return navigation.navigate('SignIn', { mode: 'signIn' });
    const { tier } = await billing.restorePurchases();
    showToast(
      tier === 'none' ? 'Your purchases are up to date. We found no active plan.' : `${getTierName(tier)} is restored.`,
    );
  });

  const manageSubscription = useAction(async () => {
    await billing.openSubscriptionSettings();
    await queryClient.invalidateQueries({ queryKey: ['subscription', ownerId] });
  });

  return {
    buy: buy.run,
    restore,
    manageSubscription,
    hasPurchased,
    activeProductId: buy.isPending ? lastProductId : undefined,
  };
}
