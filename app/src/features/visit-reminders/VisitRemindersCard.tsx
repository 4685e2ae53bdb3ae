import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

/** The entry to `VisitReminders` in Settings. */
export function VisitRemindersCard(): ReactElement {
  const navigation = useAppNavigation();
  const { sendsConfirmations, sendsReminders } = useProfile().profile;
  const enabledKinds = compact([sendsConfirmations && 'confirmations', sendsReminders && 'reminders']);
  return (
    <ListCard>
      <ListRow
        title="Visit reminders"
        subtitle={enabledKinds.length > 0 ? `Clients get ${enabledKinds.join(' and ')}` : 'Off'}
        onPress={() => navigation.navigate('VisitReminders')}
      />
    </ListCard>
  );
}
