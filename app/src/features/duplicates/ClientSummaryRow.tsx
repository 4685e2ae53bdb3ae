import { findClient } from '@regulars/book/clients/client-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { ListRow } from '../../ui/ListRow.tsx';

interface ClientSummaryRowProps {
  clientId: string;
  isChecked?: boolean;
  onPress: () => void;
}

/** Shows the details that tell two similar clients apart. */
export function ClientSummaryRow({ clientId, ...rowProps }: ClientSummaryRowProps): ReactElement | null {
  const { formatter, today } = useProfile();
  const client = useBookQuery(findClient, clientId);
  if (!client) return null;
  const lines = [
    client.phone && formatter.formatPhone(client.phone),
    client.email,
    client.lastVisitOn ? `Last visit ${formatter.formatNearbyDate(client.lastVisitOn, today)}` : 'No visits yet',
  ];
  return (
    <ListRow
      title={formatClientName(client)}
      subtitle={lines.filter(Boolean).join('\n')}

      {...rowProps}
    />
  );
}
