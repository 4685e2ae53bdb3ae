import { cancelReminderRoute, type WaitingReminder } from '@regulars/core/reminders/reminder-routes.ts';
import { toLocalDateTime } from '@regulars/core/time/local-time.ts';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useServices, useSession } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { joinDetails, useVisitFormatter } from '../appointments/visit-text.ts';
import { CHANNEL_ICONS, CHANNEL_LABELS, KIND_LABELS } from '../messages/message-labels.ts';
import { REMINDERS_QUERY_KEY } from './use-waiting-reminders.ts';

export function WaitingReminderCard({ reminder }: { reminder: WaitingReminder }): ReactElement {
  const { kind, appointmentId, firstName, service, channel } = reminder;
  const { api } = useServices();
  const ownerId = useSession()?.ownerId;
  const queryClient = useQueryClient();
  const { confirm, showToast } = useFeedback();
  const { timezone } = useProfile().profile;
  const { formatStart } = useVisitFormatter();

  const cancelReminder = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Cancel this ${kind}?`,
      message: `${firstName} won’t get it. The visit stays booked.`,
      confirmLabel: `Cancel ${kind}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed || !ownerId) return;
    try {
      await api.request(cancelReminderRoute, { params: { ownerId, kind, appointmentId } });
      showToast(`${KIND_LABELS[kind]} cancelled`);
    } finally {
      void queryClient.invalidateQueries({ queryKey: [REMINDERS_QUERY_KEY] });
    }
  });

  return (
    <Card style={{ gap: spacing.xs, marginVertical: spacing.xs, paddingBottom: spacing.md }}>
      <Column>
        <Text variant="strong" numberOfLines={2}>
          {KIND_LABELS[kind]} for {firstName}
        </Text>
        <Text variant="caption" color="softText" numberOfLines={2}>
          {joinDetails(formatStart(toLocalDateTime(reminder.startAt, timezone)), service)}
        </Text>
      </Column>
      <Row gap="sm">
        <Icon name={CHANNEL_ICONS[channel]} size={18} color="accent" />
        <Text variant="smallStrong" color="accent" style={{ flex: 1 }}>
          {joinDetails(CHANNEL_LABELS[channel], formatStart(toLocalDateTime(reminder.dueAt, timezone)))}
        </Text>
        <Button
          isCompact
          variant="outline"
          label="Cancel"
          accessibleName={`Cancel ${kind} for ${firstName}`}
          onPress={cancelReminder.run}
        />
      </Row>
    </Card>
  );
}
