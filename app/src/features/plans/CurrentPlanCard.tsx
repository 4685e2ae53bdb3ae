import type { Entitlements } from '@regulars/core/plans/entitlements.ts';
import { getTierName } from '@regulars/core/plans/products.ts';
import { FREE_EMAILS_PER_MONTH, getLatestPeriodEnd, getMessagesLeft } from '@regulars/core/plans/quota.ts';
import type { Subscription } from '@regulars/core/plans/subscription.ts';
import { toLocalDate } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';

const STATUS_LABELS: Record<Subscription['status'], string> = {
  renewing: 'Renews',
  ending: 'Ends',
  grace: 'Payment needed by',
};

interface CurrentPlanCardProps {
  entitlements: Entitlements;
  subscription: Subscription | null | undefined;
}

function Figure({ label, count }: { label: string; count: number }): ReactElement {
  const figure = Number.isFinite(count) ? count.toLocaleString('en') : 'Unlimited';
  return (
    <Column accessible role="group" aria-label={`${label}: ${figure}`} style={{ flexGrow: 1 }}>
      <Text variant="heading" color="onAccent">
        {figure}
      </Text>
      <Text variant="caption" color="onAccent">
        {label}
      </Text>
    </Column>
  );
}

export function CurrentPlanCard({ entitlements, subscription }: CurrentPlanCardProps): ReactElement {
  const { accent } = useColors();
  const { profile, formatter, today } = useProfile();
  const tierName = getTierName(entitlements.tier);

  function describeFreeTier(): string {
    if (entitlements.emailsUsedThisMonth === 0) return `${FREE_EMAILS_PER_MONTH} emails a month, and texts from packs`;
    const resetDate = toLocalDate(getLatestPeriodEnd(new Date(entitlements.periodStart)), profile.timezone);
    return `Back to ${FREE_EMAILS_PER_MONTH} emails by ${formatter.formatNearbyDate(resetDate, today)}`;
  }

  function describeStatus(): string {
    if (entitlements.tier === 'none') return describeFreeTier();
    if (!subscription?.expiresAt) return 'Active';
    const date = formatter.formatNearbyDate(toLocalDate(subscription.expiresAt, profile.timezone), today);
    return `${STATUS_LABELS[subscription.status]} ${date}`;
  }

  return (
    <Card style={{ backgroundColor: accent, borderColor: accent }}>
      <Column>
        <Text aria-hidden variant="smallStrong" color="onAccent">
          Your plan
        </Text>
        <Text role="heading" aria-level={2} aria-label={`Your plan: ${tierName}`} variant="title" color="onAccent">
          {tierName}
        </Text>
        <Text variant="caption" color="onAccent">
          {describeStatus()}
        </Text>
      </Column>
      <Row wrap gap="md">
        <Figure label="Emails left" count={getMessagesLeft(entitlements, 'email')} />
        {getMessagesLeft(entitlements, 'text') === Infinity && <Figure label="Texts left" count={Infinity} />}
        <Figure label="Text balance" count={entitlements.textBalance} />
      </Row>
    </Card>
  );
}
