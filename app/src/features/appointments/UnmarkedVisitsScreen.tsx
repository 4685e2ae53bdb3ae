import { reopenAppointments, settleUnmarkedVisits } from '@regulars/book/appointments/appointment-commands.ts';
import {
  countUnmarkedVisits,
  listUnmarkedVisits,
  type VisitListItem,
} from '@regulars/book/appointments/appointment-queries.ts';
import type { AppointmentStatus } from '@regulars/core/appointments/appointment.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction, useBookAction } from '../../state/use-action.ts';
import { useBookQuery, usePagedBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { useLeaveGuard } from '../../ui/forms/use-leave-guard.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { joinDetails, STATUS_LABELS, useVisitFormatter } from './visit-text.ts';

const OUTCOMES: AppointmentStatus[] = ['done', 'noShow', 'cancelled'];

interface UnmarkedVisitProps {
  visit: VisitListItem;
  status: AppointmentStatus;
  onChange: (status: AppointmentStatus) => void;
}

function UnmarkedVisit({ visit, status, onChange }: UnmarkedVisitProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatStart } = useVisitFormatter();
  const name = formatClientName(visit);
  return (
    <Card style={{ gap: 0, paddingTop: 0, marginVertical: spacing.xs }}>
      <ListRow
        title={name}
        subtitle={joinDetails(formatStart(visit.localStart), visit.service)}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: visit.id })}
      />
      <SegmentedControl
        label={name}
        options={OUTCOMES}
        optionLabels={STATUS_LABELS}
        value={status}
        onChange={onChange}
      />
    </Card>
  );
}

export function UnmarkedVisitsScreen({ navigation }: ScreenProps<'UnmarkedVisits'>): ReactElement {
  const book = useBook();
  const { today } = useProfile();
  const { showToast } = useFeedback();
  const { items, loadMore } = usePagedBookQuery(listUnmarkedVisits, today);
  const visitCount = useBookQuery(countUnmarkedVisits, today) ?? 0;
  const [statusById, setStatusById] = useState<Record<string, AppointmentStatus>>({});
  const areAllDone = Object.values(statusById).every((status) => status === 'done');
  const disableLeaveGuard = useLeaveGuard(!areAllDone);
  const reopen = useBookAction(reopenAppointments);

  const save = useAction(async () => {
    const ids = await book.write((tx) => settleUnmarkedVisits(tx, today, statusById));
    // The second tap of a double tap finds no visits, and must not replace the Undo toast.
    if (ids.length === 0) return;
    showToast(`${formatCount(ids.length, 'visit')} marked`, { label: 'Undo', onPress: () => reopen.run(ids) });
    disableLeaveGuard();
    navigation.goBack();
  });

  return (
    <Screen
      title="Did they come?"
      subtitle={visitCount > 0 ? `${formatCount(visitCount, 'past visit')} to mark` : undefined}
      isScrollable={false}
      footer={
        visitCount > 0 && (
          <Button label={areAllDone ? 'Mark all done' : 'Save all'} isPending={save.isPending} onPress={save.run} />
        )
      }
    >
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        renderItem={({ item }) => (
          <UnmarkedVisit
            visit={item}
            status={statusById[item.id] ?? 'done'}
            onChange={(status) => setStatusById((previous) => ({ ...previous, [item.id]: status }))}
          />
        )}
        ListEmptyComponent={<EmptyState icon="check" title="All caught up" message="Every past visit is marked." />}
      />
    </Screen>
  );
}
