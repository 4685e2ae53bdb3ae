import type { Client } from '@regulars/book/clients/tables.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { ActionTile } from '../../ui/ActionTile.tsx';
import { Row } from '../../ui/layout.tsx';

export function ClientActions({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const { launcher } = useServices();
  const clientIds = [client.id];
  const startCall = useAction(async () => {
    if (!client.phone) throw new UserError(`Add a phone number for ${client.firstName} first.`);
    await launcher.startCall(client.phone);
  });
  return (
    <Row gap="sm">
      <ActionTile label="Call" icon="phone-outline" onPress={startCall.run} />
      <ActionTile
        label="Text"
        icon="message-outline"
        onPress={() => navigation.navigate('Composer', { clientIds, channel: 'text' })}
      />
      <ActionTile
        label="Email"
        icon="email-outline"
        onPress={() => navigation.navigate('Composer', { clientIds, channel: 'email' })}
      />
      <ActionTile
        label="Review"
        accessibleName="Review request"
        icon="star-outline"
        onPress={() => navigation.navigate('ReviewRequest', { clientIds })}
      />
    </Row>
  );
}
