import { listGapCandidates } from '@regulars/book/insights/gap-queries.ts';
import { formatDuration, type Formatter } from '@regulars/core/locale/formatter.ts';
import type { MessageText } from '@regulars/core/templates/message-form.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { LocalDateTime } from '@regulars/core/time/local-time.ts';
import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../../state/use-book-query.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenList } from '../../../ui/screen/ScreenList.tsx';
import { Section } from '../../../ui/Section.tsx';
import { spacing } from '../../../ui/theme/tokens.ts';
import { joinDetails, useVisitFormatter } from '../../appointments/visit-text.ts';
import { GapCandidateCard } from './GapCandidateCard.tsx';

/** Names the date in full, because a queued message can be sent on a later day. */
function createInvitationText(localStart: LocalDateTime, formatter: Formatter): MessageText {
  const time = `${formatter.formatDate(localStart, 'long')} at ${formatter.formatTime(localStart)}`;
  return {
    subject: `An opening on ${time}`,
    body: `Hi {first_name}, I have an opening on ${time} and thought of you. Reply if you'd like it.`,
  };
}

export function FillGapScreen({ navigation, route: { params } }: ScreenProps<'FillGap'>): ReactElement {
  const { formatter, today } = useProfile();
  const { formatStart } = useVisitFormatter();
  const candidates = useBookQuery(listGapCandidates, params, today);
  const [clientIds, setClientIds] = useState<string[]>([]);
  const { localStart, durationMin } = params;
  const weekday = formatter.formatDate(localStart, 'weekday');

  const inviteButton = (
    <Button
      label={clientIds.length > 0 ? `Invite ${formatCount(clientIds.length, 'client')}` : 'Choose who to invite'}
      isDisabled={clientIds.length === 0}
      onPress={() =>
        navigation.navigate('Composer', {
          clientIds,
          kind: 'returnInvite',
          ...createInvitationText(localStart, formatter),
        })
      }
    />
  );

  return (
    <Screen
      title="Fill a gap"
      subtitle={joinDetails(formatStart(localStart), formatDuration(durationMin))}
      isScrollable={false}
      footer={candidates?.length ? inviteButton : null}
    >
      <ScreenList
        data={candidates}
        extraData={clientIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Column gap="sm" style={{ paddingVertical: spacing.xs }}>
            {item.isUsualTime !== candidates?.[index - 1]?.isUsualTime && (
              <Section title={item.isUsualTime ? 'Best matches' : 'Worth asking'} />
            )}
            <GapCandidateCard
              candidate={item}
              weekday={weekday}
              isChecked={clientIds.includes(item.id)}
              onPress={() => setClientIds(xor(clientIds, [item.id]))}
            />
          </Column>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-search"
            title="Nobody fits this gap"
            message="No client who is due, or nearly due, usually has a service that fits. Try a longer gap or a later day."
          />
        }
      />
    </Screen>
  );
}
