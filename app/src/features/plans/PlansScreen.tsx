import { UserError } from '@regulars/core/errors/user-error.ts';
import { includesTier } from '@regulars/core/plans/entitlements.ts';
import { PACKS, PLANS } from '@regulars/core/plans/products.ts';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useNetwork, useServices, useSession } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { CurrentPlanCard } from './CurrentPlanCard.tsx';
import { PackRow } from './PackRow.tsx';
import { PlanCard } from './PlanCard.tsx';
import { SubscriptionTerms } from './SubscriptionTerms.tsx';
import { useEntitlements } from './use-entitlements.ts';
import { usePurchases } from './use-purchases.ts';

function StoreNotice({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactElement | null {
  const isOffline = useNetwork() === 'offline';
  if (isOffline)
    return (
      <Notice tone="neutral" icon="cloud-off-outline" message="You’re offline. Connect to buy a plan or a pack." />
    );
  if (!error) return null;
  const message = error instanceof UserError ? error.message : 'We couldn’t load the prices.';
  return <Notice message={message} action={{ label: 'Try again', onPress: onRetry }} />;
}

export function PlansScreen({ navigation, route }: ScreenProps<'Plans'>): ReactElement {
  const { notice, channel } = route.params ?? {};
  const showsPacksFirst = channel === 'text';
  const { billing } = useServices();
  const ownerId = useSession()?.ownerId;
  const { entitlements, isKnown, isLoading } = useEntitlements();
  const { tier } = entitlements;
  const { buy, restore, manageSubscription, activeProductId, hasPurchased } = usePurchases(tier);
  const offers = useQuery({ queryKey: ['offers', ownerId], queryFn: () => billing.getOffers() });
  const { data: subscription } = useQuery({
    queryKey: ['subscription', ownerId],
    queryFn: ownerId ? () => billing.getSubscription() : skipToken,
  });

  function getOfferProps(productId: string): { price: string | undefined; isPending: boolean } {
    return {
      price: offers.data?.find((offer) => offer.productId === productId)?.price,
      isPending: productId === activeProductId,
    };
  }

  const packSection = (
    <Section title="Text packs">
      <Text variant="caption" color="softText">
        {includesTier(tier, 'cloudText')
          ? 'Your plan already has unlimited texts. Packs are saved for later.'
          : 'Pay once, with no subscription. They never expire.'}
      </Text>
      <ListCard>
        {PACKS.map((pack) => (
          <PackRow key={pack.productId} {...getOfferProps(pack.productId)} pack={pack} onBuy={buy} />
        ))}
      </ListCard>
    </Section>
  );

  return (
    <Screen
      title="Plans & Packs"
      footer={notice && hasPurchased ? <Button label="Continue" onPress={() => navigation.goBack()} /> : null}
    >
      {notice && !hasPurchased ? <Notice message={notice} /> : null}
      <StoreNotice error={offers.error} onRetry={() => void offers.refetch()} />
      {ownerId !== undefined && !isKnown && !isLoading && (
        <Notice message="We can’t check your plan right now, so the free limits apply. Nothing you bought is lost." />
      )}
      {subscription?.status === 'grace' && (
        <Notice
          message="Your last payment didn’t go through. Update your payment method to keep your plan."
          action={{ label: 'Update payment', onPress: manageSubscription.run }}
        />
      )}
      {isLoading ? (
        <Progress label="Checking your plan" />
      ) : (
        <CurrentPlanCard entitlements={entitlements} subscription={subscription} />
      )}

      {showsPacksFirst && packSection}
      <Section title="Monthly plans">
        {PLANS.map((plan) => (
          <PlanCard
            key={plan.productId}
            {...getOfferProps(plan.productId)}
            plan={plan}
            currentTier={tier}
            onBuy={buy}
          />
        ))}
      </Section>
      {!showsPacksFirst && packSection}

      <Column gap="sm">
        {tier !== 'none' && <Button label="Manage subscription" variant="outline" onPress={manageSubscription.run} />}
        <Button label="Restore purchases" variant="outline" isPending={restore.isPending} onPress={restore.run} />
      </Column>
      <SubscriptionTerms />
    </Screen>
  );
}
