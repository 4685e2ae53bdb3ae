import type { Client } from '@regulars/book/clients/tables.ts';
import { getAge } from '@regulars/core/clients/birthday.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card, ListCard } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Text } from '../../ui/Text.tsx';

export function ClientNotes({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const { formatter, today } = useProfile();
  const age = client.birthday && getAge(client.birthday, today);
  const details = {
    Phone: client.phone && formatter.formatPhone(client.phone),
    Email: client.email,
    Birthday: client.birthday && `${formatter.formatBirthday(client.birthday)}${age ? ` (${age})` : ''}`,
    Tags: client.tags.join(', '),
    'Return interval': formatCount(client.returnIntervalDays, 'day'),
    'Last visit': client.lastVisitOn && formatter.formatNearbyDate(client.lastVisitOn, today),
    'Client since': client.clientSince && formatter.formatDate(client.clientSince, 'monthWithYear'),
    'Opted out of': [client.optOutEmail && 'Emails', client.optOutText && 'Texts'].filter(Boolean).join(', '),
  };

  return (
    <>
      <Card>
        <Text selectable color={client.notes ? 'text' : 'softText'}>
          {client.notes || `Keep what you want to remember about ${client.firstName} here.`}
        </Text>
        <Button
          isCompact
          variant="tonal"
          label={client.notes ? 'Edit notes' : 'Add notes'}
          onPress={() => navigation.navigate('ClientNotesForm', { clientId: client.id })}
        />
      </Card>
      <ListCard>
        {Object.entries(details).map(
          ([label, value]) => value && <DetailRow key={label} label={label} value={value} />,
        )}
      </ListCard>
    </>
  );
}
