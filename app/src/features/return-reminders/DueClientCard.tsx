import type { DueClient } from '@regulars/book/clients/due-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatOverdue, SNOOZE_DAYS } from '@regulars/core/clients/due.ts';
import { toLocalDate } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon, type IconName } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { ClientAvatar } from '../clients/ClientAvatar.tsx';

interface DueClientCardProps {
  client: DueClient;
  onSnooze: (client: DueClient) => void;
}

function InvitationStatus({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Row gap="xs" style={{ paddingBottom: spacing.md }}>
      <Icon name={icon} size={16} color="accent" />
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Row>
  );
}

export function InvitedLabel({
  client,
}: {
  client: Pick<DueClient, 'lastInvitedAt' | 'lastVisitOn'>;
}): ReactElement | null {
  const { profile, formatter, today } = useProfile();
  const invitedOn = client.lastInvitedAt && toLocalDate(client.lastInvitedAt, profile.timezone);
  // An invitation from before the last visit has already been answered.
  if (!invitedOn || invitedOn <= client.lastVisitOn) return null;
  const label = invitedOn === today ? 'Invited today' : `Invited on ${formatter.formatNearbyDate(invitedOn, today)}`;
  return <InvitationStatus icon="check" label={label} />;
}

export function DueClientCard({ client, onSnooze }: DueClientCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatter, today } = useProfile();
  const name = formatClientName(client);
  const lastVisitDate = formatter.formatDate(client.lastVisitOn, client.isLapsed ? 'shortWithYear' : 'short');
  return (
    <Card role="group" aria-label={name} style={{ gap: 0, paddingTop: 0, paddingBottom: spacing.md }}>
      <ListRow
        title={name}
        subtitle={`${client.lastService || 'Last visit'} on ${lastVisitDate}`}
        leading={<ClientAvatar client={client} />}
        trailing={<Badge tone={client.isLapsed ? 'neutral' : 'attention'} label={formatOverdue(client.dueOn, today)} />}
        onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      />
      <InvitedLabel client={client} />
      {client.hasPendingInvitation && <InvitationStatus icon="clock-outline" label="Invitation waiting in Messages" />}
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant="tonal"
          label="Invite back"
          onPress={() => navigation.navigate('Composer', { clientIds: [client.id], kind: 'returnInvite' })}
        />
        <Button
          fill
          isCompact
          variant="outline"
          label={`Snooze ${SNOOZE_DAYS} days`}
          onPress={() => onSnooze(client)}
        />
      </Row>
    </Card>
  );
}
