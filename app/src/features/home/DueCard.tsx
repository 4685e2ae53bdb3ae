import type { DueSummary } from '@regulars/book/clients/due-queries.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Card, ListCard } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { radius, spacing } from '../../ui/theme/tokens.ts';

export function DueCard({ due }: { due: DueSummary }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const { formatter } = useProfile();
  const title = `${due.clientCount.toLocaleString('en')} due to come back`;
  const openReminders = (): void => navigation.navigate('ReturnReminders');

  if (due.clientCount === 0) {
    return (
      <ListCard>
        <ListRow icon="account-clock-outline" title={title} subtitle="Return reminders" onPress={openReminders} />
      </ListCard>
    );
  }
  return (
    <Card onPress={openReminders} style={[styles.card, { backgroundColor: colors.accent, borderColor: colors.accent }]}>
      <Column fill>
        <Text variant="title" color="onAccent">
          {title}
        </Text>
        <Text variant="caption" color="onAccent">
          {due.estimatedValue > 0
            ? `About ${formatter.formatMoney(due.estimatedValue)} in visits`
            : 'Nothing booked yet'}
        </Text>
      </Column>
      <View style={[styles.pill, { backgroundColor: colors.onAccent }]}>
        <Text variant="label" color="accent">
          Invite
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  pill: { borderRadius: radius.pill, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
