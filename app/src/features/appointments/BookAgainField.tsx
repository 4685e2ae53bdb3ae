import type { VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import { suggestNextVisitStart } from '@regulars/core/appointments/suggested-starts.ts';
import { toInstant, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { OpenTimes } from './OpenTimes.tsx';
import { OverlapNotice } from './OverlapNotice.tsx';
import { StartField } from './StartField.tsx';
import { useVisitFormatter } from './visit-text.ts';

interface BookAgainFieldProps {
  details: VisitDetails;
  /** Null unless the next visit is to be booked. */
  value: LocalDateTime | null;
  onChange: (nextStart: LocalDateTime | null) => void;
}

export function BookAgainField({ details, value, onChange }: BookAgainFieldProps): ReactElement | null {
  const { profile, today } = useProfile();
  const { formatDay, formatStart } = useVisitFormatter();
  const { appointment, client, nextBookedStart } = details;
  if (!client) return null;

  const timing = { durationMin: appointment.durationMin, processingGaps: appointment.processingGaps };
  const suggestedStart = suggestNextVisitStart(appointment.localStart, client.returnIntervalDays, today);
  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-refresh-outline"
          title="Book again"
          subtitle={
            nextBookedStart && !value
              ? `Already booked: ${formatDay(nextBookedStart)}`
              : formatStart(value ?? suggestedStart)
          }
          isChecked={value !== null}
          onPress={() => onChange(value ? null : suggestedStart)}
        />
      </ListCard>
      {value && (
        <>
          <OverlapNotice items={[{ ...timing, startAt: toInstant(value, profile.timezone) }]} />
          <StartField value={value} onChange={onChange} />
          <OpenTimes {...timing} value={value} onChange={onChange} />
        </>
      )}
    </>
  );
}
