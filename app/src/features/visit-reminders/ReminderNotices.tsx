import { getOutboxStatus } from '@regulars/book/reminders/outbox-status.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useNetwork, useSession } from '../../state/use-services.ts';
import { Notice } from '../../ui/Notice.tsx';
import { useWaitingReminders } from './use-waiting-reminders.ts';

/** Warns of changes that cannot reach the server, for one visit or for all. */
export function OutboxNotice({ appointmentId }: { appointmentId?: string }): ReactElement | null {
  const status = useBookQuery(getOutboxStatus, appointmentId);
  const isSignedIn = useSession() !== null;
  const isOnline = useNetwork() !== 'offline';
  if (!status || (isSignedIn && isOnline && !status.hasUploadFailed)) return null;

  const condition = isSignedIn ? 'this phone reconnects' : 'you sign in';
  if (status.outdatedCount > 0) {
    const subject = formatCount(status.outdatedCount, 'reminder is', 'reminders are');
    return <Notice message={`${subject} not yet withdrawn, and can still go out until ${condition}.`} />;
  }
  if (status.unscheduledCount === 0) return null;
  const visits = appointmentId ? 'this visit' : formatCount(status.unscheduledCount, 'visit');
  return <Notice tone="neutral" message={`Messages for ${visits} will be scheduled once ${condition}.`} />;
}

export function FailedRemindersNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const failedCount = useWaitingReminders().data?.failedCount;
  if (!failedCount) return null;
  return (
    <Notice
      message={`${formatCount(failedCount, 'confirmation or reminder', 'confirmations or reminders')} couldn’t be sent.`}
      action={{
        label: 'See why',
        onPress: () =>
          navigation.navigate('MessagesTab', { screen: 'Messages', params: { filter: 'notSent' }, pop: true }),
      }}
    />
  );
}
