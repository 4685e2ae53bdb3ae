import { includesTier, type Tier } from '@regulars/core/plans/entitlements.ts';
import type { Plan } from '@regulars/core/plans/products.ts';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';

const BENEFITS: Partial<Record<Tier, string[]>> = {
  cloudEmail: ['Cloud backup, synced across phones', 'Unlimited emails'],
  cloudText: ['Cloud backup and unlimited emails', 'Unlimited texts'],
  website: ['Cloud backup, unlimited emails and texts', 'Your own website with booking requests'],
};

interface PlanCardProps {
  plan: Plan;
  /** Undefined until the store has answered. */
  price: string | undefined;
  currentTier: Tier;
  isPending: boolean;
  onBuy: (plan: Plan) => void;
}

function getActionLabels(plan: Plan, currentTier: Tier): { label: string; accessibleName: string } {
  const changeLabel = includesTier(plan.tier, currentTier) ? 'Upgrade' : 'Switch';
  const label = currentTier === 'none' ? 'Subscribe' : changeLabel;
  return { label, accessibleName: `${label} to ${plan.name}` };
}

export function PlanCard({ plan, price, currentTier, isPending, onBuy }: PlanCardProps): ReactElement {
  const { accent } = useColors();
  const isCurrent = plan.tier === currentTier;
  return (
    <Card style={isCurrent && { borderColor: accent }}>
      <Row gap="sm">
        <Column fill>
          <Text role="heading" aria-level={3} variant="heading">
            {plan.name}
          </Text>
          <Text variant="label">{price ? `${price} a month` : 'Monthly'}</Text>
        </Column>
        {isCurrent ? (
          <Badge label="Current plan" />
        ) : (
          <Button
            {...getActionLabels(plan, currentTier)}
            isCompact
            variant={includesTier(plan.tier, currentTier) ? 'tonal' : 'outline'}
            isDisabled={!price}
            isPending={isPending}
            onPress={() => onBuy(plan)}
          />
        )}
      </Row>
      <Column gap="xs">
        {BENEFITS[plan.tier]?.map((benefit) => (
          <Row key={benefit} gap="sm" align="flex-start">
            <Icon name="check" size={18} color="accent" />
            <Text variant="caption" color="softText" style={{ flex: 1 }}>
              {benefit}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
