import type { DueClient } from '@regulars/book/clients/due-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatOverdue, SNOOZE_DAYS } from '@regulars/core/clients/due.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { ClientAvatar } from '../clients/ClientAvatar.tsx';

interface DueClientCardProps {
  client: DueClient;
  onSnooze: (client: DueClient) => void;
}

export function DueClientCard({ client, onSnooze }: DueClientCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatter, today } = useProfile();
  const name = formatClientName(client);
  return (
    <Card role="group" aria-label={name} style={{ gap: 0, paddingTop: 0, paddingBottom: spacing.md }}>
      <ListRow
        title={name}
        subtitle={`${client.lastService || 'Last visit'} on ${formatter.formatNearbyDate(client.lastVisitOn, today)}`}
        leading={<ClientAvatar client={client} />}
        trailing={<Badge tone={client.isLapsed ? 'neutral' : 'attention'} label={formatOverdue(client.dueOn, today)} />}
        onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      />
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
