import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useNetwork } from './use-services.ts';

const MAX_RETRY_COUNT = 2;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT &&
          hasErrorCode(error, 'unreachable', 'timeout', 'unavailable', 'internal_error'),
      },
      // A mutation fails at once when offline, instead of running later without the owner's knowledge.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Caches backend calls. Every query key must include the owner id. */
export function BackendQueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const isOnline = useNetwork() !== 'offline';

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => {
      subscription.remove();
      queryClient.clear();
    };
  }, [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
