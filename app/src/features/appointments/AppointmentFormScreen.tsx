import { findUsualServices } from '@regulars/book/appointments/client-visits.ts';
import type { VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import { findClient } from '@regulars/book/clients/client-queries.ts';
import type { Client } from '@regulars/book/clients/tables.ts';
import { listServices } from '@regulars/book/services/service-menu.ts';
import type { ServiceSelection } from '@regulars/core/appointments/service-selection.ts';
import { suggestStart } from '@regulars/core/appointments/suggested-starts.ts';
import type { LocalDateTime } from '@regulars/core/time/local-time.ts';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useLocalNow } from '../../state/use-local-now.ts';
import { IconButton } from '../../ui/Button.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { FreeSlotGapLink } from '../insights/gaps/GapLinks.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { AppointmentFormFooter } from './AppointmentFormFooter.tsx';
import { ClientField } from './ClientField.tsx';
import { RepeatFields } from './RepeatFields.tsx';
import { ScheduleFields } from './ScheduleFields.tsx';
import { ServiceFields } from './ServiceFields.tsx';
import {
  NO_SERVICES,
  setServiceFields,
  toServiceInput,
  useAppointmentForm,
  type AppointmentDraft,
} from './use-appointment-form.ts';

interface AppointmentEditorProps {
  draft: AppointmentDraft;
  client: Client | null;
  /** Absent for a new visit. */
  details?: VisitDetails;
}

function AppointmentEditor({ draft, client, details }: AppointmentEditorProps): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { currency } = useProfile().profile;
  const { form, save } = useAppointmentForm(draft);
  const { control } = form;
  const menu = useBookQuery(listServices);
  const [prefilledServices, setPrefilledServices] = useState<ServiceSelection>(draft);
  const isBlankSlot = !draft.clientId && !form.formState.isDirty;

  const prefillUsualServices = useAction(async (clientId: string) => {
    const { service, durationMin, price } = toServiceInput(prefilledServices, currency);
    const areServicesEdited = !isEqual(form.getValues(['service', 'durationMin', 'price']), [
      service,
      durationMin,
      price,
    ]);
    if (details || areServicesEdited) return;
    const defaultServices = draft.clientId ? NO_SERVICES : draft;
    const usualServices = (await findUsualServices(book, clientId)) ?? defaultServices;
    setPrefilledServices(usualServices);
    setServiceFields(form, toServiceInput(usualServices, currency));
  });

  // Service chips that arrived after the first render would move the fields below them.
  if (!menu) return <Screen />;
  return (
    <Screen
      title={details ? 'Edit appointment' : 'New appointment'}
      actions={
        isBlankSlot && (
          <IconButton
            icon="calendar-lock-outline"
            label="Block this time instead"
            onPress={() => navigation.replace('TimeBlockForm', { localStart: draft.localStart })}
          />
        )
      }
      footer={
        <>
          {isBlankSlot && <FreeSlotGapLink localStart={draft.localStart} />}
          <AppointmentFormFooter form={form} details={details} save={save} />
        </>
      }
    >
      <FormField
        control={control}
        name="clientId"
        render={(field) => (
          <ClientField
            {...field}
            label="Client"
            initialClient={client}
            onChange={(clientId) => {
              field.onChange(clientId);
              prefillUsualServices.run(clientId);
            }}
          />
        )}
      />
      <ServiceFields form={form} menu={menu} />
      <ScheduleFields form={form} appointmentId={draft.id} />
      <RepeatFields form={form} />
      <FormTextField control={control} name="note" label="Note" kind="multiline" />
    </Screen>
  );
}

interface NewAppointmentProps {
  clientId?: string;
  localStart?: LocalDateTime;
  /** The duration until a service is chosen, such as the length of a processing gap. */
  durationMin?: number;
}

function NewAppointment({
  clientId = '',
  localStart,
  durationMin = NO_SERVICES.durationMin,
}: NewAppointmentProps): ReactElement {
  const { profile, today } = useProfile();
  const localNow = useLocalNow(profile.timezone);
  const usualServices = useBookQuery(findUsualServices, clientId);
  const client = useBookQuery(findClient, clientId);
  if (clientId && (usualServices === undefined || client === undefined)) return <Screen />;

  const draft = {
    ...(usualServices ?? { ...NO_SERVICES, durationMin }),
    clientId,
    localStart: localStart ?? suggestStart(today, localNow, profile.workingHours),
    note: '',
    repeatWeeks: null,
  };
  return <AppointmentEditor draft={draft} client={client ?? null} />;
}

export function AppointmentFormScreen({ route: { params = {} } }: ScreenProps<'AppointmentForm'>): ReactElement {
  if (!params.appointmentId) return <NewAppointment {...params} />;
  return (
    <WithRecord
      isForm
      kind="visit"
      id={params.appointmentId}
      render={(details) => <AppointmentEditor draft={details.appointment} client={details.client} details={details} />}
    />
  );
}
