import { deleteAppointment } from '@regulars/book/appointments/appointment-commands.ts';
import type { VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import { formatRepeat } from '@regulars/core/appointments/repeat.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { IconButton } from '../../ui/Button.tsx';
import { Card, ListCard } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { ClientAvatar } from '../clients/ClientAvatar.tsx';
import { CancelledVisitGapLink } from '../insights/gaps/GapLinks.tsx';
import { VisitPhotos } from '../photos/VisitPhotos.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { OutboxNotice } from '../visit-reminders/ReminderNotices.tsx';
import { DeleteButton } from './DeleteButton.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { formatVisitClient, joinDetails, PAYMENT_LABELS, useVisitFormatter } from './visit-text.ts';
import { VisitActions } from './VisitActions.tsx';

function VisitSummary({ details: { appointment, client } }: { details: VisitDetails }): ReactElement {
  const navigation = useAppNavigation();
  const { formatter } = useProfile();
  const { formatDay, formatTimeRange, formatPrice } = useVisitFormatter();
  const { service, durationMin, repeatWeeks, price } = appointment;
  return (
    <ListCard>
      {client ? (
        <ListRow
          title={formatVisitClient(client)}
          subtitle={client.phone ? formatter.formatPhone(client.phone) : client.email}
          leading={<ClientAvatar client={client} />}
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        />
      ) : (
        <ListRow icon="account-off-outline" iconTone="neutral" title={formatVisitClient(null)} />
      )}
      <ListRow
        title={formatDay(appointment.localStart)}
        subtitle={formatTimeRange(appointment)}
        trailing={<StatusBadge visit={appointment} />}
      />
      <Row gap="md" style={{ paddingVertical: spacing.md }}>
        <Column fill>
          <Text variant="strong">{service || 'Visit'}</Text>
          <Text variant="caption" color="softText">
            {joinDetails(formatDuration(durationMin), repeatWeeks !== null && formatRepeat(repeatWeeks))}
          </Text>
        </Column>
        <Text variant="title">{formatPrice(price)}</Text>
      </Row>
    </ListCard>
  );
}

function TextCard({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Card style={{ gap: spacing.xs }}>
      <Text variant="caption" color="softText">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}

function VisitOutcome({ details: { appointment, nextBookedStart } }: { details: VisitDetails }): ReactElement {
  const { formatStart, formatPrice } = useVisitFormatter();
  const { tip, paymentMethod } = appointment;
  const isDone = appointment.status === 'done';
  const tipText = formatPrice(tip);
  return (
    <ListCard>
      {isDone && paymentMethod && <DetailRow label="Payment" value={PAYMENT_LABELS[paymentMethod]} />}
      {isDone && tipText && <DetailRow label="Tip" value={tipText} />}
      <DetailRow label="Next visit" value={nextBookedStart ? formatStart(nextBookedStart) : 'Nothing booked'} />
    </ListCard>
  );
}

function AppointmentDetail({ details }: { details: VisitDetails }): ReactElement {
  const navigation = useAppNavigation();
  const { formatter, today } = useProfile();
  const { appointment, client, lastFormula, laterOccurrences } = details;
  const { id: appointmentId, formula, note } = appointment;

  const headerActions = (
    <>
      {client && (
        <IconButton
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.navigate('AppointmentForm', { appointmentId })}
        />
      )}
      <DeleteButton
        noun="visit"
        laterCount={laterOccurrences.length}
        confirmationMessage="It leaves your calendar, your takings and the client’s history for good."
        command={(tx, scope) => deleteAppointment(tx, appointmentId, scope)}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen title="Appointment" actions={headerActions} footer={<VisitActions details={details} />}>
      {client?.alert ? <Notice message={client.alert} /> : null}
      <VisitSummary details={details} />
      {appointment.status === 'cancelled' && <CancelledVisitGapLink appointment={appointment} />}
      <OutboxNotice appointmentId={appointmentId} />
      {appointment.status !== 'booked' && <VisitOutcome details={details} />}
      {formula ? <TextCard label="Formula" text={formula} /> : null}
      {!formula && lastFormula && (
        <TextCard
          label={`Last formula, ${formatter.formatNearbyDate(lastFormula.localStart, today)}`}
          text={lastFormula.formula}
        />
      )}
      {note ? <TextCard label="Note" text={note} /> : null}
      <VisitPhotos clientId={appointment.clientId} appointmentId={appointmentId} />
    </Screen>
  );
}

export function AppointmentDetailScreen({ route }: ScreenProps<'AppointmentDetail'>): ReactElement {
  return (
    <WithRecord
      kind="visit"
      id={route.params.appointmentId}
      render={(details) => <AppointmentDetail details={details} />}
    />
  );
}
