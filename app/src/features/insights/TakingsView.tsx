import { getTakingsView } from '@regulars/book/insights/takings-view.ts';
import type { ServiceTotal } from '@regulars/core/insights/service-totals.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { DateRange } from '@regulars/core/time/local-time.ts';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { ChartCard } from './charts/ChartCard.tsx';
import { RankingChart } from './charts/RankingChart.tsx';
import { formatCompactAmount } from './figure-text.ts';
import { useOpenFigure } from './use-open-figure.ts';

const COLLAPSED_SERVICE_COUNT = 5;
const EXPANDED_SERVICE_COUNT = 50;
const SERIES = [
  { label: 'Takings', color: 'accent' },
  { label: 'Tips', color: 'attention' },
] as const;

function TopServices({ services, range }: { services: ServiceTotal[]; range: DateRange }): ReactElement {
  const openFigure = useOpenFigure();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = { label: isExpanded ? 'Show fewer' : 'Show more', onPress: () => setIsExpanded(!isExpanded) };
  const items = services
    .slice(0, isExpanded ? EXPANDED_SERVICE_COUNT : COLLAPSED_SERVICE_COUNT)
    .map(({ name, visitCount, paid, groupKeys }) => ({
      key: name,
      name,
      visitCount,
      amount: paid,
      onPress: () => openFigure({ kind: 'service', name, groupKeys, range }),
    }));
  return (
    <Section title="Top services" action={services.length > COLLAPSED_SERVICE_COUNT ? toggle : undefined}>
      <RankingChart items={items} />
    </Section>
  );
}

export function TakingsView({ periods }: { periods: DateRange[] }): ReactElement | null {
  const { profile, formatter } = useProfile();
  const openFigure = useOpenFigure();
  const view = useBookQuery(getTakingsView, periods);
  if (!view) return null;
  const { range, paid, tips, unpaid, visitCount } = view.total;
  const bars = view.periods.map((period) => ({
    range: period.range,
    values: [period.paid, period.tips],
    valueLabel: formatCompactAmount(period.paid, profile.currency),
    description: `${formatter.formatMoney(period.paid)}, plus ${formatter.formatMoney(period.tips)} in tips`,
  }));

  return (
    <>
      <ChartCard
        kind="takings"
        title="Takings"
        headline={formatter.formatMoney(paid)}
        caption={visitCount === 0 ? 'No finished visits in this time' : `From ${formatCount(visitCount, 'visit')}`}
        series={SERIES}
        bars={bars}
      />
      <ListCard>
        <ListRow
          icon="hand-coin-outline"
          iconTone="attention"
          title="Tips"
          subtitle="On top of takings"
          trailing={<Text variant="title">{formatter.formatMoney(tips)}</Text>}
          onPress={() => openFigure({ kind: 'tips', range })}
        />
      </ListCard>
      {unpaid > 0 && (
        <Notice
          icon="cash-clock"
          message={`${formatter.formatMoney(unpaid)} still unpaid`}
          action={{ label: 'See who owes', onPress: () => openFigure({ kind: 'unpaid', range }) }}
        />
      )}
      {view.services.length > 0 && <TopServices services={view.services} range={range} />}
    </>
  );
}
