import type { RouteResponse } from '@regulars/core/api/route.ts';
import { listRemindersRoute } from '@regulars/core/reminders/reminder-routes.ts';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsScreenFocused } from '../../state/screen-focus.ts';
import { useServices, useSession } from '../../state/use-services.ts';

export const REMINDERS_QUERY_KEY = 'reminders';
export const FIRST_PAGE_SIZE = 50;

export type WaitingRemindersQuery = UseQueryResult<RouteResponse<typeof listRemindersRoute>>;

/** Returns the next `limit` messages that the server will send. They are fetched when the calling screen is shown. */
export function useWaitingReminders(limit = FIRST_PAGE_SIZE, pollIntervalMs?: number): WaitingRemindersQuery {
  const { api } = useServices();
  const ownerId = useSession()?.ownerId;
  return useQuery({
    queryKey: [REMINDERS_QUERY_KEY, ownerId, limit],
    queryFn: ownerId ? () => api.request(listRemindersRoute, { params: { ownerId }, query: { limit } }) : skipToken,
    // The shorter page stays on screen while a longer one loads, but never under another account.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === ownerId ? previousData : undefined,
    subscribed: useIsScreenFocused(),
    refetchInterval: pollIntervalMs,
  });
}
