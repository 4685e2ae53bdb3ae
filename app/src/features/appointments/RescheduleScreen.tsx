import type { VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { AppointmentFormFooter } from './AppointmentFormFooter.tsx';
import { ScheduleFields } from './ScheduleFields.tsx';
import { useAppointmentForm } from './use-appointment-form.ts';
import { formatVisitClient, joinDetails, useVisitFormatter } from './visit-text.ts';

function RescheduleForm({ details }: { details: VisitDetails }): ReactElement {
  const { appointment, client } = details;
  const { formatStart } = useVisitFormatter();
  const { form, save } = useAppointmentForm(appointment);
  return (
    <Screen
      title="Reschedule"
      subtitle={formatVisitClient(client)}
      footer={<AppointmentFormFooter form={form} details={details} save={save} />}
    >
      <ListCard>
        <ListRow
          icon="calendar-arrow-right"
          title={formatStart(appointment.localStart)}
          subtitle={joinDetails(appointment.service, formatDuration(appointment.durationMin))}
        />
      </ListCard>
      {client?.alert ? <Notice message={client.alert} /> : null}
      <ScheduleFields isInitiallyExpanded form={form} appointmentId={appointment.id} />
    </Screen>
  );
}

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>): ReactElement {
  return (
    <WithRecord
      isForm
      kind="visit"
      id={route.params.appointmentId}
      render={(details) => <RescheduleForm details={details} />}
    />
  );
}
