import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useSession } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';

export function WelcomeCard(): ReactElement {
  const navigation = useAppNavigation();
  const session = useSession();
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          Start your book
        </Text>
        <Text color="softText">Add your clients and Regulars shows who is due to come back. No account needed.</Text>
      </Column>
      <Column gap="sm">
        <Button label="Add your first client" onPress={() => navigation.navigate('ClientForm')} />
        <Button label="Import your clients" variant="tonal" onPress={() => navigation.navigate('Import')} />
        <Button isCompact label="Restore a backup" variant="text" onPress={() => navigation.navigate('Export')} />
        {!session && (
          <Button
            isCompact
            label="I already have an account"
            variant="text"
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
        )}
      </Column>
    </Card>
  );
}
