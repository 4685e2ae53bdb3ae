import { getClientsView } from '@regulars/book/insights/clients-view.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import type { DateRange } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { FigureCard } from '../../ui/FigureCard.tsx';
import { Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { ChartCard } from './charts/ChartCard.tsx';
import { RankingChart } from './charts/RankingChart.tsx';
import { useOpenFigure } from './use-open-figure.ts';

const SERIES = [
  { label: 'Returning', color: 'accent' },
  { label: 'New', color: 'attention' },
] as const;

export function ClientsView({ periods }: { periods: DateRange[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const openFigure = useOpenFigure();
  const view = useBookQuery(getClientsView, periods);
  if (!view) return null;
  const { range, newCount, returningCount } = view.total;
  const bars = view.periods.map((period) => ({
    range: period.range,
    values: [period.returningCount, period.newCount],
    valueLabel: String(period.returningCount + period.newCount),
    description: `${period.newCount} new, ${period.returningCount} returning`,
  }));
  const topClients = view.topClients.map((client) => ({
    ...client,
    key: client.id,
    name: formatClientName(client),
    onPress: () => navigation.navigate('ClientDetail', { clientId: client.id }),
  }));

  return (
    <>
      <ChartCard
        kind="seen"
        title="Clients seen"
        headline={(newCount + returningCount).toLocaleString('en')}
        series={SERIES}
        bars={bars}
      />
      <Row gap="sm" align="stretch">
        <FigureCard
          label="Returning"
          figure={returningCount.toLocaleString('en')}
          onPress={() => openFigure({ kind: 'returning', range })}
        />
        <FigureCard
          label="New"
          figure={newCount.toLocaleString('en')}
          onPress={() => openFigure({ kind: 'new', range })}
        />
      </Row>
      {topClients.length > 0 && (
        <Section
          title="Top clients"
          action={{ label: 'See all', onPress: () => openFigure({ kind: 'takings', range }) }}
        >
          <RankingChart items={topClients} />
        </Section>
      )}
    </>
  );
}
