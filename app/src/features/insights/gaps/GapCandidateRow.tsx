import type { GapCandidate } from '@regulars/book/insights/gap-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatOverdue } from '@regulars/core/clients/due.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import { toLocalDate } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { joinDetails } from '../../appointments/visit-text.ts';

interface GapCandidateRowProps {
  candidate: GapCandidate;
  /** The name of the gap's weekday. */
  weekday: string;
  isChecked: boolean;
  onPress: () => void;
}

function describeHabit({ isUsualTime, isUsualWeekday }: GapCandidate, weekday: string): string | null {
  if (isUsualTime) return isUsualWeekday ? `Comes ${weekday}s around this time` : 'Comes around this time';
  return isUsualWeekday ? `Comes on ${weekday}s` : null;
}

export function GapCandidateRow({ candidate, weekday, isChecked, onPress }: GapCandidateRowProps): ReactElement {
  const { profile, formatter, today } = useProfile();
  const { dueOn, usualVisit, lastInvitedAt } = candidate;
  const invitedOn = lastInvitedAt && toLocalDate(lastInvitedAt, profile.timezone);
  const lines = [
    usualVisit ? joinDetails(usualVisit.service, formatDuration(usualVisit.durationMin)) : 'No usual service yet',
    describeHabit(candidate, weekday),
    joinDetails(
      dueOn > today ? `Due ${formatter.formatNearbyDate(dueOn, today)}` : formatOverdue(dueOn, today),
      invitedOn && `Invited ${invitedOn === today ? 'today' : formatter.formatNearbyDate(invitedOn, today)}`,
    ),
  ];
  return (
    <ListRow
      title={formatClientName(candidate)}
      subtitle={lines.filter(Boolean).join('\n')}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
