import { isRefusal } from '@regulars/book/messages/send-message.ts';
import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../state/use-services.ts';
import { useEntitlements } from '../plans/use-entitlements.ts';

/** Returns a function that runs a send, reports an unexpected failure and updates the messages left. */
export function useSendRequest(): (request: () => Promise<void>) => Promise<void> {
  const { crashReporter } = useServices();
  const { refresh: refreshEntitlements } = useEntitlements();
  const { mutateAsync } = useMutation({
    mutationFn: (request: () => Promise<void>) => request(),
    onError(error) {
      // A lost connection is no fault of the app or the server.
      if (!isRefusal(error) && !hasErrorCode(error, 'unreachable', 'timeout')) crashReporter.reportError(error, 'send');
    },
    onSettled: () => void refreshEntitlements(),
    gcTime: 0,
  });
  return mutateAsync;
}
