import { formatClientName, type ClientName } from '@regulars/core/clients/client-name.ts';
import { cancelReminderRoute, type WaitingReminder } from '@regulars/core/reminders/reminder-routes.ts';
import { toLocalDateTime } from '@regulars/core/time/local-time.ts';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requireOwnerId } from '../../backend/session-store.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { joinDetails, useVisitFormatter } from '../appointments/visit-text.ts';
import { CHANNEL_ICONS, KIND_LABELS } from '../messages/message-labels.ts';
import { REMINDERS_QUERY_KEY } from './use-waiting-reminders.ts';

interface WaitingReminderCardProps {
  reminder: WaitingReminder;
  /** Undefined if the client is not in this phone's book. */
  client: ClientName | undefined;
}

export function WaitingReminderCard({ reminder, client }: WaitingReminderCardProps): ReactElement {
  const { kind, appointmentId, firstName, service, channel } = reminder;
  const clientName = client ? formatClientName(client) : firstName;
  const { api, session } = useServices();
  const queryClient = useQueryClient();
  const { confirm, showToast } = useFeedback();
  const { timezone } = useProfile().profile;
  const { formatStart } = useVisitFormatter();

  const cancelReminder = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Cancel this ${kind}?`,
      message: `${clientName} won’t get it. The visit stays booked.`,
      confirmLabel: `Cancel ${kind}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await api.request(cancelReminderRoute, { params: { ownerId: requireOwnerId(session), kind, appointmentId } });
      showToast(`${KIND_LABELS[kind]} cancelled`);
    } finally {
      void queryClient.invalidateQueries({ queryKey: [REMINDERS_QUERY_KEY] });
    }
  });

  return (
    <Card style={{ gap: spacing.sm, marginVertical: spacing.xs, paddingVertical: spacing.md }}>
      <Row gap="md">
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {clientName}
          </Text>
          <Text variant="caption" color="softText" numberOfLines={2}>
            {joinDetails(formatStart(toLocalDateTime(reminder.startAt, timezone)), service)}
          </Text>
        </Column>
        <Button
          isCompact
          variant="outline"
          label="Cancel"
          accessibleName={`Cancel ${kind} for ${clientName}`}
          onPress={cancelReminder.run}
        />
      </Row>
      <Row gap="sm">
        <Icon name={CHANNEL_ICONS[channel]} size={18} color="accent" />
        <Text variant="smallStrong" color="accent" style={{ flex: 1 }}>
          {joinDetails(`${KIND_LABELS[kind]} by ${channel}`, formatStart(toLocalDateTime(reminder.dueAt, timezone)))}
        </Text>
      </Row>
    </Card>
  );
}
