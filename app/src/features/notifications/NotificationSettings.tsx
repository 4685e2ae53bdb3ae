import {
  notificationPermissionRequestedState,
  returnNotificationsEnabledState,
} from '@regulars/book/clients/return-notifications.ts';
import { RETURN_NOTIFICATION_TIME } from '@regulars/core/clients/return-notifications.ts';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction, useBookAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useServices } from '../../state/use-services.ts';
import { ListCard } from '../../ui/Card.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { Notice } from '../../ui/Notice.tsx';

export function NotificationSettings(): ReactElement {
  const { notifier, launcher } = useServices();
  const { formatter } = useProfile();
  const isEnabled = useBookQuery(returnNotificationsEnabledState.read) ?? true;
  const wasPermissionRequested = useBookQuery(notificationPermissionRequestedState.read);
  const setEnabled = useBookAction(returnNotificationsEnabledState.write);
  const openAppSettings = useAction(() => launcher.openAppSettings());
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.hasPermission(),
    networkMode: 'always',
  });

  return (
    <>
      <ListCard>
        <SwitchField
          label="Notify me when clients are due"
          hint={`At ${formatter.formatTime(RETURN_NOTIFICATION_TIME)}, on this phone`}
          value={isEnabled}
          onChange={setEnabled.run}
        />
      </ListCard>
      {isEnabled && wasPermissionRequested && permission.data === false && (
        <Notice
          message="Your phone blocks notifications from Regulars. Clients who are due still show on Home."
          action={{ label: 'Open phone settings', onPress: openAppSettings.run }}
        />
      )}
    </>
  );
}
