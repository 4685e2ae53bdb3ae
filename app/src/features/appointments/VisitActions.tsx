import { reopenAppointments, setAppointmentStatus } from '@regulars/book/appointments/appointment-commands.ts';
import type { VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import type { AppointmentStatus, SeriesScope } from '@regulars/core/appointments/appointment.ts';
import { suggestNextVisitStart } from '@regulars/core/appointments/suggested-starts.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { delay } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { DOUBLE_TAP_INTERVAL_MS, useAction, useBookAction } from '../../state/use-action.ts';
import { ActionTile } from '../../ui/ActionTile.tsx';
import { Button } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { ScopeSheet } from './ScopeSheet.tsx';

/** A missed or cancelled visit is offered again this many days later. */
const MISSED_VISIT_INTERVAL_DAYS = 7;

const UNDO_LABELS = { done: 'Undo done', noShow: 'Undo no-show', cancelled: 'Undo cancel' };

interface ActionsProps {
  details: VisitDetails;
  onSetStatus: (status: AppointmentStatus, scope?: SeriesScope) => void;
}

function BookedActions({
  details: { appointment, client, laterOccurrences },
  onSetStatus,
}: ActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);
  const params = { appointmentId: appointment.id };
  const cancelVisit = (): void => (laterOccurrences.length > 0 ? setIsScopeSheetOpen(true) : onSetStatus('cancelled'));

  return (
    <>
      <Row gap="sm" align="stretch">
        {client && (
          <ActionTile
            icon="calendar-arrow-right"
            label="Reschedule"
            onPress={() => navigation.navigate('Reschedule', params)}
          />
        )}
        <ActionTile icon="account-off-outline" label="No-show" onPress={() => onSetStatus('noShow')} />
        <ActionTile icon="calendar-remove-outline" label="Cancel visit" onPress={cancelVisit} />
      </Row>
      <Row gap="sm">
        <Button fill variant="tonal" label="Mark done" onPress={() => onSetStatus('done')} />
        <Button fill label="Finish visit" onPress={() => navigation.navigate('FinishVisit', params)} />
      </Row>
      {isScopeSheetOpen && (
        <ScopeSheet
          title="Cancel which visits?"
          noun="visit"
          laterCount={laterOccurrences.length}
          onSelect={(scope) => onSetStatus('cancelled', scope)}
          onClose={() => setIsScopeSheetOpen(false)}
        />
      )}
    </>
  );
}

function MarkedActions({
  details: { appointment, client, nextBookedStart },
  onSetStatus,
  undoLabel,
}: ActionsProps & { undoLabel: string }): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useProfile();
  const { id: appointmentId, clientId, status } = appointment;
  const intervalDays = client && status === 'done' ? client.returnIntervalDays : MISSED_VISIT_INTERVAL_DAYS;
  // Counting from a done visit that is already rebooked would suggest the same start twice.
  const previousStart = status === 'done' && nextBookedStart ? nextBookedStart : appointment.localStart;
  const localStart = suggestNextVisitStart(previousStart, intervalDays, today);

  return (
    <>
      <Row gap="sm">
        <Button
          fill={status !== 'done'}
          isCompact
          variant="outline"
          label={undoLabel}
          onPress={() => onSetStatus('booked')}
        />
        {status === 'done' && (
          <Button
            fill
            isCompact
            variant="outline"
            label="Payment & formula"
            onPress={() => navigation.navigate('FinishVisit', { appointmentId })}
          />
        )}
      </Row>
      {client && (
        <Button
          label={nextBookedStart ? 'Book another visit' : 'Book again'}
          variant={nextBookedStart ? 'tonal' : 'primary'}
          onPress={() => navigation.navigate('AppointmentForm', { clientId, localStart })}
        />
      )}
    </>
  );
}

export function VisitActions({ details }: { details: VisitDetails }): ReactElement {
  const book = useBook();
  const { showToast } = useFeedback();
  const reopen = useBookAction(reopenAppointments);
  const { id, status } = details.appointment;

  const setStatus = useAction(async (nextStatus: AppointmentStatus, scope?: SeriesScope) => {
    const ids = await book.write((tx) => setAppointmentStatus(tx, id, nextStatus, scope));
    if (scope === 'following')
      showToast(`${formatCount(ids.length, 'visit')} cancelled`, { label: 'Undo', onPress: () => reopen.run(ids) });
    // Another button is now under the finger, so touches stay off until a double tap has ended.
    await delay(DOUBLE_TAP_INTERVAL_MS);
  });

  return (
    <Column gap="sm" style={setStatus.isPending && styles.inert}>
      {status === 'booked' ? (
        <BookedActions details={details} onSetStatus={setStatus.run} />
      ) : (
        <MarkedActions details={details} onSetStatus={setStatus.run} undoLabel={UNDO_LABELS[status]} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
