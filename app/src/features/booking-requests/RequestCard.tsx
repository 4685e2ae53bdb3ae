import { listClientCandidates } from '@regulars/book/booking/client-candidates.ts';
import {
  createRequestedVisit,
  deriveAppointmentId,
  type BookingRequest,
  type RequestedVisit,
} from '@regulars/core/booking/booking-request.ts';
import { findMatchingClient } from '@regulars/core/booking/client-match.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import { toLocalDateTime } from '@regulars/core/time/local-time.ts';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useLocalNow } from '../../state/use-local-now.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button, IconButton } from '../../ui/Button.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { OverlapNotice } from '../appointments/OverlapNotice.tsx';
import { joinDetails, useVisitFormatter } from '../appointments/visit-text.ts';
import { ClientChoice } from './ClientChoice.tsx';
import { RequestTimeSheet } from './RequestTimeSheet.tsx';
import type { AcceptAction } from './use-accept-request.ts';

function VisitorDetails({ request, isNewClient }: { request: BookingRequest; isNewClient: boolean }): ReactElement {
  const { formatter } = useProfile();
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between">
        <Column fill>
          <Text variant="heading" numberOfLines={4}>
            {formatClientName(request)}
          </Text>
        </Column>
        <Badge label={isNewClient ? 'New client' : 'In your book'} tone={isNewClient ? 'neutral' : 'accent'} />
      </Row>
      <Text selectable variant="caption" color="softText">
        {joinDetails(request.phone && formatter.formatPhone(request.phone), request.email)}
      </Text>
    </Column>
  );
}

function VisitDetails({ request, onChange }: { request: BookingRequest; onChange: () => void }): ReactElement {
  const { timezone } = useProfile().profile;
  const { formatStart, formatPrice } = useVisitFormatter();
  const { service, startAt } = request;
  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="strong">{startAt ? formatStart(toLocalDateTime(startAt, timezone)) : 'No time chosen'}</Text>
        {service && (
          <Text variant="caption" color="softText">
            {joinDetails(service.name, formatDuration(service.durationMin), formatPrice(service.price))}
          </Text>
        )}
      </Column>
      <IconButton icon="calendar-edit-outline" color="accent" label="Choose another time" onPress={onChange} />
    </Row>
  );
}

interface RequestCardProps {
  request: BookingRequest;
  accept: AcceptAction;
  onDecline: () => void;
}

export function RequestCard({ request, accept, onDecline }: RequestCardProps): ReactElement {
  const utcNow = useLocalNow('UTC');
  const candidates = useBookQuery(listClientCandidates, request);
  /** `undefined` until the owner chooses, and null for a new client. */
  const [chosenClientId, setChosenClientId] = useState<string | null>();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  const matchingClient = findMatchingClient(request, candidates ?? []);
  const client = chosenClientId === undefined ? matchingClient : candidates?.find(({ id }) => id === chosenClientId);
  const isAccepting = accept.pendingRequestId === request.id;
  const acceptVisit = (chosenVisit: RequestedVisit): void => accept.run({ request, client, visit: chosenVisit });
  const { service, startAt, note } = request;
  const visit = startAt && startAt > utcNow ? createRequestedVisit(service, startAt) : null;

  return (
    <Card role="group" aria-label={formatClientName(request)}>
      <VisitorDetails request={request} isNewClient={!client} />
      <Divider />
      <VisitDetails request={request} onChange={() => setIsTimeSheetOpen(true)} />
      {note ? <Text selectable>“{note}”</Text> : null}
      {startAt && !visit && <Notice message="That time has passed. Accept to choose another." />}
      {visit && <OverlapNotice items={[visit]} excludedIds={[deriveAppointmentId(request.id)]} actionName="accept" />}
      {candidates && (
        <ClientChoice
          visitor={request}
          candidates={candidates}
          value={client?.id ?? null}
          onChange={setChosenClientId}
        />
      )}
      <Row gap="sm">
        <Button fill isCompact variant="outline" label="Decline" onPress={onDecline} />
        <Button
          fill
          isCompact
          label="Accept"
          isDisabled={!candidates || accept.pendingRequestId !== null}
          isPending={isAccepting}
          onPress={() => (visit ? acceptVisit(visit) : setIsTimeSheetOpen(true))}
        />
      </Row>
      {isTimeSheetOpen && (
        <RequestTimeSheet
          request={request}
          isPending={isAccepting}
          onAccept={acceptVisit}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </Card>
  );
}
