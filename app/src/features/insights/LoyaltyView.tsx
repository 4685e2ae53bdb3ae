import type { FigureKind } from '@regulars/book/insights/figure-clients.ts';
import { getLoyaltyView, type Rate, type RateSeries, type WonBack } from '@regulars/book/insights/loyalty-view.ts';
import { WON_BACK_DAYS } from '@regulars/book/insights/visit-sql.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { DateRange } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Card, ListCard } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import type { ColorName } from '../../ui/theme/tokens.ts';
import { joinDetails } from '../appointments/visit-text.ts';
import { ChartCard } from './charts/ChartCard.tsx';
import { useOpenFigure } from './use-open-figure.ts';

const RATE_BAR_HEIGHT = 56;

function getPercent({ matchCount, visitCount }: Rate): number {
  return visitCount === 0 ? 0 : Math.round((100 * matchCount) / visitCount);
}

function formatPercent(rate: Rate): string {
  return rate.visitCount === 0 ? '–' : `${getPercent(rate)}%`;
}

interface RateCardProps {
  kind: FigureKind;
  title: string;
  /** Completes "3 of 10 visits …". */
  outcome: string;
  color: ColorName;
  rates: RateSeries;
  /** Replaces the description of the total. */
  caption?: string;
}

function RateCard({ kind, title, outcome, color, rates, caption }: RateCardProps): ReactElement {
  const describeRate = ({ matchCount, visitCount }: Rate): string =>
    visitCount === 0
      ? 'No visits to count'
      : `${matchCount.toLocaleString('en')} of ${formatCount(visitCount, 'visit')} ${outcome}`;
  const bars = rates.periods.map((rate) => ({
    range: rate.range,
    values: [getPercent(rate)],
    valueLabel: formatPercent(rate),
    description: describeRate(rate),
  }));
  return (
    <ChartCard
      kind={kind}
      title={title}
      headline={formatPercent(rates.total)}
      caption={caption ?? describeRate(rates.total)}
      series={[{ label: title, color }]}
      bars={bars}
      barHeight={RATE_BAR_HEIGHT}
    />
  );
}

function WonBackCard({ wonBack }: { wonBack: WonBack }): ReactElement {
  const { accent } = useColors();
  const { formatter } = useProfile();
  const openFigure = useOpenFigure();
  const { range, invitedCount, clientCount, paid, bookedValue } = wonBack;
  return (
    <Card
      onPress={() => openFigure({ kind: 'wonBack', range })}
      style={{ flexDirection: 'row', alignItems: 'center', backgroundColor: accent, borderColor: accent }}
    >
      <Column fill>
        <Text variant="label" color="onAccent">
          Won back
        </Text>
        <Text variant="title" color="onAccent">
          {joinDetails(formatCount(clientCount, 'client'), paid > 0 && formatter.formatMoney(paid))}
        </Text>
        <Text variant="caption" color="onAccent">
          {`Booked within ${WON_BACK_DAYS} days, out of ${invitedCount.toLocaleString('en')} you invited.`}
          {bookedValue > 0 && ` ${formatter.formatMoney(bookedValue)} is still to come.`}
        </Text>
      </Column>
      <Icon name="chevron-right" color="onAccent" />
    </Card>
  );
}

export function LoyaltyView({ periods }: { periods: DateRange[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const view = useBookQuery(getLoyaltyView, periods);
  if (!view) return null;
  const hasInvitations = view.wonBack.invitedCount > 0;
  const hasOnlyImportedVisits =
    view.rebooking.total.visitCount === 0 && view.noShows.total.visitCount > view.noShows.total.matchCount;
  return (
    <>
      {hasInvitations && <WonBackCard wonBack={view.wonBack} />}
      <ListCard>
        {!hasInvitations && (
          <ListRow
            icon="account-heart-outline"
            title="Win clients back"
            subtitle="Invite those who are due, and see here who booked"
            onPress={() => navigation.navigate('ReturnReminders')}
          />
        )}
        <ListRow
          icon="metronome"
          title="Client rhythms"
          subtitle="How often each comes"
          onPress={() => navigation.navigate('Rhythms')}
        />
      </ListCard>
      <RateCard
        kind="rebooked"
        title="Rebooking rate"
        outcome="rebooked"
        color="accent"
        rates={view.rebooking}
        caption={
          hasOnlyImportedVisits
            ? 'Starts with visits you book here. Imported ones don’t say when they were booked.'
            : undefined
        }
      />
      <RateCard kind="noShow" title="No-show rate" outcome="missed" color="attention" rates={view.noShows} />
    </>
  );
}
