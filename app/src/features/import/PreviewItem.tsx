import type { PreviewRow } from '@regulars/book/import/import-preview.ts';
import type { ImportedAppointment } from '@regulars/book/import/rows/read-appointment.ts';
import type { ImportedClient } from '@regulars/book/import/rows/read-client.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import { toLocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { joinDetails, STATUS_LABELS, useVisitFormatter } from '../appointments/visit-text.ts';

function DetailLine({ parts }: { parts: Parameters<typeof joinDetails> }): ReactElement | null {
  const text = joinDetails(...parts);
  return text ? (
    <Text variant="caption" color="softText" numberOfLines={2}>
      {text}
    </Text>
  ) : null;
}

function ClientDetails({ client }: { client: ImportedClient }): ReactElement {
  const { formatter, today } = useProfile();
  const { phone, email, recordedLastVisitOn, birthday, tags, optOutEmail, optOutText, archived, alert, notes } = client;
  return (
    <>
      <DetailLine parts={[phone && formatter.formatPhone(phone), email]} />
      <DetailLine
        parts={[
          recordedLastVisitOn && `Last visit ${formatter.formatNearbyDate(recordedLastVisitOn, today)}`,
          tags.join(', '),
        ]}
      />
      <DetailLine parts={[birthday && `Birthday ${formatter.formatBirthday(birthday)}`]} />
      <DetailLine
        parts={[optOutEmail && 'Opted out of email', optOutText && 'Opted out of texts', archived && 'Archived']}
      />
      <DetailLine parts={[alert, ...notes.split('\n')]} />
    </>
  );
}

function AppointmentDetails({ appointment }: { appointment: ImportedAppointment }): ReactElement {
  const { profile } = useProfile();
  const { formatStart, formatPrice } = useVisitFormatter();
  const { startAt, durationMin, service, price, status } = appointment;
  return (
    <>
      <DetailLine parts={[formatStart(toLocalDateTime(startAt, profile.timezone)), formatDuration(durationMin)]} />
      <DetailLine parts={[service, formatPrice(price), STATUS_LABELS[status]]} />
    </>
  );
}

export function PreviewItem({
  row: { rowNumber, name, client, appointment, problems },
}: {
  row: PreviewRow;
}): ReactElement {
  return (
    <Row gap="sm" align="baseline" style={{ paddingVertical: spacing.md }}>
      <Text variant="small" color="softText" style={{ minWidth: spacing.lg }}>
        {rowNumber}
      </Text>
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {name || 'No name'}
        </Text>
        {client && <ClientDetails client={client} />}
        {appointment && <AppointmentDetails appointment={appointment} />}
        {problems.length > 0 && (
          <Text variant="caption" color="attention">
            {problems.join('\n')}
          </Text>
        )}
      </Column>
    </Row>
  );
}
