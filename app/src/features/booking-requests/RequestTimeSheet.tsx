import { listServices } from '@regulars/book/services/service-menu.ts';
import { suggestStart } from '@regulars/core/appointments/suggested-starts.ts';
import {
  createRequestedVisit,
  deriveAppointmentId,
  type BookingRequest,
  type RequestedVisit,
} from '@regulars/core/booking/booking-request.ts';
import { addDays, isSkippedTime, toInstant, toLocalDateTime } from '@regulars/core/time/local-time.ts';
import { unionBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useLocalNow } from '../../state/use-local-now.ts';
import { Button } from '../../ui/Button.tsx';
import { SelectField } from '../../ui/fields/SelectField.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { OverlapNotice } from '../appointments/OverlapNotice.tsx';
import { StartField } from '../appointments/StartField.tsx';

interface RequestTimeSheetProps {
  request: BookingRequest;
  isPending: boolean;
  onAccept: (visit: RequestedVisit) => void;
  onClose: () => void;
}

/** Accepts a request with a service and a time that the owner chooses. */
export function RequestTimeSheet({ request, isPending, onAccept, onClose }: RequestTimeSheetProps): ReactElement {
  const { profile, today } = useProfile();
  const { timezone, workingHours } = profile;
  const localNow = useLocalNow(timezone);
  const requestedStart = request.startAt ? toLocalDateTime(request.startAt, timezone) : '';
  const [localStart, setLocalStart] = useState(
    requestedStart > localNow ? requestedStart : suggestStart(addDays(today, 1), localNow, workingHours),
  );
  const [serviceId, setServiceId] = useState(request.service?.id);

  // The requested service is first, so it keeps the price that the visitor saw.
  const services = unionBy(request.service ? [request.service] : [], useBookQuery(listServices) ?? [], ({ id }) => id);
  const service = services.find(({ id }) => id === serviceId) ?? null;
  const visit = createRequestedVisit(service, toInstant(localStart, timezone));
  const isPast = localStart <= localNow;

  return (
    <Sheet title={`Book ${request.firstName}`} onClose={onClose}>
      {request.note ? <Text color="softText">“{request.note}”</Text> : null}
      {services.length > 0 && (
        <SelectField
          label="Service"
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          value={serviceId}
          onChange={setServiceId}
        />
      )}
      <StartField value={localStart} onChange={setLocalStart} />
      {isPast && <Notice message="That time has passed. Choose a later one." />}
      <OverlapNotice items={[visit]} excludedIds={[deriveAppointmentId(request.id)]} actionName="accept" />
      <Button
        label="Accept"
        isDisabled={isPast || isSkippedTime(localStart, timezone)}
        isPending={isPending}
        onPress={() => onAccept(visit)}
      />
    </Sheet>
  );
}
