import type { GapCandidate } from '@regulars/book/insights/gap-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatOverdue } from '@regulars/core/clients/due.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { Card } from '../../../ui/Card.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { joinDetails } from '../../appointments/visit-text.ts';
import { InvitedLabel } from '../../return-reminders/DueClientCard.tsx';

interface GapCandidateCardProps {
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

export function GapCandidateCard({ candidate, weekday, isChecked, onPress }: GapCandidateCardProps): ReactElement {
  const { formatter, today } = useProfile();
  const { dueOn, usualVisit } = candidate;
  const lines = [
    usualVisit ? joinDetails(usualVisit.service, formatDuration(usualVisit.durationMin)) : 'No usual service yet',
    describeHabit(candidate, weekday),
    dueOn > today ? `Due ${formatter.formatNearbyDate(dueOn, today)}` : formatOverdue(dueOn, today),
  ];
  return (
    <Card style={{ gap: 0, paddingVertical: 0 }}>
      <ListRow
        title={formatClientName(candidate)}
        subtitle={lines.filter(Boolean).join('\n')}
        isChecked={isChecked}
        onPress={onPress}
      />
      <InvitedLabel client={candidate} />
    </Card>
  );
}
