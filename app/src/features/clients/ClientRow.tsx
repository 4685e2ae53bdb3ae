import type { ClientListItem } from '@regulars/book/clients/client-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { memo, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ClientAvatar } from './ClientAvatar.tsx';

interface ClientRowProps {
  client: ClientListItem;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: (clientId: string) => void;
  onLongPress?: (clientId: string) => void;
}

export const ClientRow = memo(function ClientRow({
  client,
  isChecked,
  onPress,
  onLongPress,
}: ClientRowProps): ReactElement {
  const { formatter } = useProfile();
  return (
    <ListRow
      title={formatClientName(client)}
      subtitle={client.phone ? formatter.formatPhone(client.phone) : client.email}
      leading={<ClientAvatar client={client} />}
      isChecked={isChecked}
      onPress={() => onPress(client.id)}
      onLongPress={onLongPress && (() => onLongPress(client.id))}
    />
  );
});
