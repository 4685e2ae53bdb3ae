import type { HomeSummary } from '@regulars/book/home/home-summary.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { FigureCard } from '../../ui/FigureCard.tsx';
import { Row } from '../../ui/layout.tsx';

export function BookFigures({ summary }: { summary: HomeSummary }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" align="stretch">
      <FigureCard
        label="Total clients"
        figure={summary.clientCount.toLocaleString('en')}
        onPress={() => navigation.navigate('Clients')}
      />
      <FigureCard
        label="New this month"
        figure={summary.newClientCount.toLocaleString('en')}
        onPress={() => navigation.navigate('Clients', { filter: { kind: 'newThisMonth' } })}
      />
      <FigureCard
        label="Visits this week"
        figure={summary.weekVisitCount.toLocaleString('en')}
        onPress={() => navigation.navigate('Calendar', { view: 'week' })}
      />
    </Row>
  );
}
