import type { Client } from '@regulars/book/clients/tables.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon, type IconName } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';

interface ActionTileProps {
  label: string;
  accessibleName?: string;
  icon: IconName;
  onPress: () => void;
}

function ActionTile({ label, accessibleName = label, icon, onPress }: ActionTileProps): ReactElement {
  return (
    <Card
      aria-label={accessibleName}
      onPress={onPress}
      style={{ flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 0, paddingVertical: spacing.md }}
    >
      <Icon name={icon} color="accent" />
      <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}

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
