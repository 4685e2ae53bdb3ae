import { isRefusal } from '@regulars/book/messages/send-message.ts';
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
      if (!isRefusal(error)) crashReporter.reportError(error, 'send');
    },
    onSettled: () => void refreshEntitlements(),
    gcTime: 0,
  });
  return mutateAsync;
}
