import { resendMessage, sendOutboxMessage } from '@regulars/book/messages/send-message.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useNetwork } from '../../../state/use-services.ts';
import { useSendAction, type SendAction } from '../use-send-action.tsx';
import { useSendRequest } from '../use-send-request.ts';
import { useSenderContext } from '../use-sender-context.ts';

/** `outbox` repeats the whole request. The others resend an accepted message to the recipients with that status. */
export type RetryScope = 'outbox' | 'failed' | 'unknown';

export function useRetryMessage(messageId: string): SendAction<[RetryScope]> {
  const navigation = useAppNavigation();
  const isOffline = useNetwork() === 'offline';
  const context = useSenderContext();
  const runRequest = useSendRequest();

  return useSendAction(async (scope: RetryScope) => {
    if (isOffline) throw new UserError('You’re offline. Try again once you’re connected.');
    if (!context) return navigation.navigate('SignIn', { mode: 'signIn' });
    await runRequest(() =>
      scope === 'outbox' ? sendOutboxMessage(context, messageId) : resendMessage(context, messageId, scope),
    );
  });
}
