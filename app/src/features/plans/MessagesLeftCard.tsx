import type { Entitlements } from '@regulars/core/plans/entitlements.ts';
import { getMessagesLeft } from '@regulars/core/plans/quota.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Card } from '../../ui/Card.tsx';
import { Text } from '../../ui/Text.tsx';
import { useEntitlements } from './use-entitlements.ts';

function describeMessagesLeft(entitlements: Entitlements): string {
  const emailCount = getMessagesLeft(entitlements, 'email');
  const textCount = getMessagesLeft(entitlements, 'text');
  if (textCount === Infinity) return 'Unlimited';
  return `${emailCount === Infinity ? 'Unlimited emails' : formatCount(emailCount, 'email')} · ${formatCount(textCount, 'text')}`;
}

export function MessagesLeftCard(): ReactElement {
  const navigation = useAppNavigation();
  const { entitlements, isLoading } = useEntitlements();
  const summary = isLoading ? '…' : describeMessagesLeft(entitlements);
  return (
    <Card
      aria-label={`Messages left: ${summary}`}
      onPress={() => navigation.navigate('Plans')}
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        rowGap: 0,
      }}
    >
      <Text variant="caption" color="softText" maxFontSizeMultiplier={1.4}>
        Messages left
      </Text>
      <Text variant="strong">{summary}</Text>
    </Card>
  );
}
