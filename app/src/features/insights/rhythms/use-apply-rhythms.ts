import { applyRhythms, restoreIntervals, type RhythmSuggestion } from '@regulars/book/insights/rhythms.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { useBook } from '../../../state/BookProvider.tsx';
import { useAction, useBookAction, type Action } from '../../../state/use-action.ts';
import { useFeedback } from '../../../ui/feedback/feedback.ts';

/** Makes each rhythm its client's return interval, and offers Undo. */
export function useApplyRhythms(): Action<[RhythmSuggestion[]]> {
  const book = useBook();
  const { showToast } = useFeedback();
  const undo = useBookAction(restoreIntervals);
  return useAction(async (suggestions: RhythmSuggestion[]) => {
    await book.write((tx) => applyRhythms(tx, suggestions));
    showToast(`${formatCount(suggestions.length, 'return interval')} updated`, {
      label: 'Undo',
      onPress: () => undo.run(suggestions),
    });
  });
}
