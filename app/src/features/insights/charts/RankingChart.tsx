import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useColors } from '../../../ui/theme/ThemeProvider.tsx';
import { radius, spacing } from '../../../ui/theme/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';

interface RankingItem {
  key: string;
  name: string;
  visitCount: number;
  amount: number;
  onPress: () => void;
}

/** Horizontal bars, each as long as its share of the highest amount. */
export function RankingChart({ items }: { items: RankingItem[] }): ReactElement {
  const colors = useColors();
  const { formatter } = useProfile();
  const maxAmount = Math.max(1, ...items.map(({ amount }) => amount));
  return (
    <Card style={styles.card}>
      {items.map(({ key, name, visitCount, amount, onPress }) => (
        <Touchable key={key} onPress={onPress} style={styles.item}>
          <Row gap="sm" align="baseline">
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="small" color="softText">
              {formatCount(visitCount, 'visit')}
            </Text>
            <Text variant="label">{formatter.formatMoney(amount)}</Text>
          </Row>
          <View style={[styles.bar, { backgroundColor: colors.neutralTint }]}>
            <View style={[styles.bar, { width: `${(100 * amount) / maxAmount}%`, backgroundColor: colors.accent }]} />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  item: { gap: spacing.xs, paddingVertical: spacing.sm },
  name: { flex: 1 },
  bar: { height: spacing.sm, borderRadius: radius.pill },
});
