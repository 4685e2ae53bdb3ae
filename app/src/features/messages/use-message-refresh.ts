import { refreshMessages } from '@regulars/book/messages/refresh-messages.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsScreenFocused } from '../../state/screen-focus.ts';
import { useServices } from '../../state/use-services.ts';
import { invalidateEntitlements } from '../plans/use-entitlements.ts';
import { useSenderContext } from './use-sender-context.ts';

const SCREEN_POLL_INTERVAL_MS = 5000;

/** Keeps the cached history, replies and opt-outs current while the calling screen is shown. */
export function useMessageRefresh(intervalMs: number | false = SCREEN_POLL_INTERVAL_MS): { isError: boolean } {
  const context = useSenderContext();
  const { crashReporter } = useServices();
  const isFocused = useIsScreenFocused();
  const queryClient = useQueryClient();

  const { error, isError } = useQuery({
    queryKey: ['messages', context?.ownerId],
    queryFn: context
      ? async () => {
          const result = await refreshMessages(context);
          // A reminder that went out, or a refund for a failed recipient, changes the messages left.
          if (result.hasMessageChanges) invalidateEntitlements(queryClient, context.ownerId);
          return result;
        }
      : skipToken,
    subscribed: isFocused,
    refetchInterval: intervalMs,
  });

  useEffect(() => {
    if (error && !(error instanceof ApiError)) crashReporter.reportError(error, 'background');
  }, [error, crashReporter]);
  return { isError };
}
