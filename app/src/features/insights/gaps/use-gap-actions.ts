import { listGaps } from '@regulars/book/insights/gap-queries.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import type { LocalDate } from '@regulars/core/time/local-time.ts';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../../state/use-book-query.ts';
import type { SheetAction } from '../../../ui/Sheet.tsx';
import { joinDetails, useVisitFormatter } from '../../appointments/visit-text.ts';

/** Returns a menu action for each gap on `date`. */
export function useGapActions(date: LocalDate): SheetAction[] {
  const navigation = useAppNavigation();
  const { formatter } = useProfile();
  const { formatDay } = useVisitFormatter();
  const gaps = useBookQuery(listGaps, date) ?? [];
  return gaps.map((gap) => ({
    label: `Fill the gap at ${formatter.formatTime(gap.localStart)}`,
    description: joinDetails(formatDay(gap.localStart), `${formatDuration(gap.durationMin)} free`),
    icon: 'account-search-outline',
    onPress: () => navigation.navigate('FillGap', gap),
  }));
}
