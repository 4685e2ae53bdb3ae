import { snoozeClient, updateClient } from '@regulars/book/clients/client-commands.ts';
import type { DueClient } from '@regulars/book/clients/due-queries.ts';
import { SNOOZE_DAYS } from '@regulars/core/clients/due.ts';
import { delay } from 'es-toolkit';
import { useBook } from '../../state/BookProvider.tsx';
import { DOUBLE_TAP_INTERVAL_MS, useAction, useBookAction, type Action } from '../../state/use-action.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';

export function useSnooze(): Action<[DueClient]> {
  const book = useBook();
  const { showToast } = useFeedback();
  const update = useBookAction(updateClient);

  return useAction(async ({ id, firstName, snoozedUntil }: DueClient) => {
    await book.write((tx) => snoozeClient(tx, id));
    showToast(`${firstName} is snoozed for ${SNOOZE_DAYS} days`, {
      label: 'Undo',
      onPress: () => update.run(id, { snoozedUntil }),
    });
    // The next row has moved under the finger, so a double tap would snooze that client too.
    await delay(DOUBLE_TAP_INTERVAL_MS);
  });
}
