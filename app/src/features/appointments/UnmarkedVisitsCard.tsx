import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

export function UnmarkedVisitsCard({ visitCount }: { visitCount: number }): ReactElement | null {
  const navigation = useAppNavigation();
  if (visitCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="calendar-question-outline"
        iconTone="attention"
        title={`${formatCount(visitCount, 'past visit')} to mark`}
        subtitle="Say who came, so your due list stays true"
        onPress={() => navigation.navigate('UnmarkedVisits')}
      />
    </ListCard>
  );
}
