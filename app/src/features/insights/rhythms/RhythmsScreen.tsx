import { listRhythmSuggestions } from '@regulars/book/insights/rhythms.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatFrequency, MIN_RHYTHM_VISIT_COUNT } from '@regulars/core/insights/rhythm.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../../state/use-book-query.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenList } from '../../../ui/screen/ScreenList.tsx';
import { ClientAvatar } from '../../clients/ClientAvatar.tsx';
import { useApplyRhythms } from './use-apply-rhythms.ts';

const EXPLANATION =
  'These clients come at a different pace than their return interval. Use their rhythms, and they’ll be due at the right time.';

export function RhythmsScreen({ navigation }: ScreenProps<'Rhythms'>): ReactElement {
  const suggestions = useBookQuery(listRhythmSuggestions, useProfile().today);
  const applyRhythms = useApplyRhythms();
  return (
    <Screen
      title="Client rhythms"
      isScrollable={false}
      footer={
        suggestions?.length ? (
          <Button
            label={`Use ${formatCount(suggestions.length, 'rhythm')}`}
            isPending={applyRhythms.isPending}
            onPress={() => applyRhythms.run(suggestions)}
          />
        ) : null
      }
    >
      <ScreenList
        data={suggestions}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          suggestions?.length ? <Notice tone="accent" icon="metronome" message={EXPLANATION} /> : null
        }
        renderItem={({ item }) => (
          <ListRow
            title={formatClientName(item)}
            subtitle={`Comes about ${formatFrequency(item.rhythmDays)}\nNow due ${formatFrequency(item.returnIntervalDays)}`}
            leading={<ClientAvatar client={item} />}
            onPress={() => navigation.navigate('ClientDetail', { clientId: item.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="check"
            title="Nothing to adjust"
            message={`After ${MIN_RHYTHM_VISIT_COUNT} visits, a client shows here if they come at a different pace than their return interval.`}
          />
        }
      />
    </Screen>
  );
}
