/** The controls that open Fill a gap from other screens. */
import { findOverlaps } from '@regulars/book/appointments/schedule-queries.ts';
import type { Appointment } from '@regulars/book/appointments/tables.ts';
import { listGaps } from '@regulars/book/insights/gap-queries.ts';
import type { LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../../state/use-book-query.ts';
import { useLocalNow } from '../../../state/use-local-now.ts';
import { Button } from '../../../ui/Button.tsx';
import { ListCard } from '../../../ui/Card.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';

/** Renders nothing once the time of the cancelled visit has passed or is taken. */
export function CancelledVisitGapLink({ appointment }: { appointment: Appointment }): ReactElement | null {
  const navigation = useAppNavigation();
  const { startAt, localStart, durationMin, clientId } = appointment;
  const localNow = useLocalNow(useProfile().profile.timezone);
  const overlaps = useBookQuery(findOverlaps, [{ startAt, durationMin }]);
  if (localStart <= localNow || overlaps?.length !== 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="account-search-outline"
        title="Fill this gap"
        subtitle="Invite someone who’s due"
        onPress={() => navigation.navigate('FillGap', { localStart, durationMin, excludedClientId: clientId })}
      />
    </ListCard>
  );
}

/** Replaces the current screen. Renders nothing unless the calendar is free from `localStart`. */
export function FreeSlotGapLink({ localStart }: { localStart: LocalDateTime }): ReactElement | null {
  const navigation = useAppNavigation();
  const gap = useBookQuery(listGaps, localStart)?.[0];
  if (gap?.localStart !== localStart) return null;
  return (
    <Button
      isCompact
      variant="tonal"
      icon="account-search-outline"
      label="Fill this gap"
      onPress={() => navigation.replace('FillGap', gap)}
    />
  );
}
