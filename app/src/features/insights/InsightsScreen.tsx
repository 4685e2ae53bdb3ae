import { findHistoryStart } from '@regulars/book/insights/takings-view.ts';
import { getTotalRange, listPeriods, PERIOD_UNITS, type PeriodUnit } from '@regulars/core/insights/periods.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { Tabs } from '../../ui/Tabs.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { ClientsView } from './ClientsView.tsx';
import { formatRange } from './figure-text.ts';
import { LoyaltyView } from './LoyaltyView.tsx';
import { TakingsView } from './TakingsView.tsx';

const TAB_LABELS = ['Takings', 'Clients', 'Loyalty'] as const;
const UNIT_LABELS = { week: 'Weeks', month: 'Months' };

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactElement {
  const { formatter, today, firstWeekday } = useProfile();
  const [selectedTab, setSelectedTab] = useState<(typeof TAB_LABELS)[number]>('Takings');
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const [pageIndex, setPageIndex] = useState(0);
  const historyStart = useBookQuery(findHistoryStart);
  const periods = listPeriods({ unit, pageIndex }, today, firstWeekday);
  const range = getTotalRange(periods);

  function selectUnit(nextUnit: PeriodUnit): void {
    setUnit(nextUnit);
    setPageIndex(0);
  }

  if (historyStart === undefined) return <Screen title="Insights" />;
  if (historyStart === null) {
    return (
      <Screen title="Insights">
        <EmptyState
          icon="chart-box-outline"
          title="Your numbers start here"
          message="Finish a visit, or import your past appointments, to see your takings, top services and who comes back."
        >
          <Button label="Import appointments" onPress={() => navigation.navigate('Import')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Insights"
      actions={
        <SegmentedControl
          label="Period"
          options={PERIOD_UNITS}
          optionLabels={UNIT_LABELS}
          value={unit}
          onChange={selectUnit}
        />
      }
    >
      <Tabs labels={TAB_LABELS} selectedLabel={selectedTab} onSelect={setSelectedTab} />
      <Row style={{ margin: -spacing.sm }}>
        <IconButton
          icon="chevron-left"
          label="Earlier"
          isDisabled={range.start <= historyStart}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <Text aria-live="polite" variant="label" isCentered style={{ flex: 1 }}>
          {formatRange(range, formatter, today)}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Later"
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
      {selectedTab === 'Takings' && <TakingsView periods={periods} />}
      {selectedTab === 'Clients' && <ClientsView periods={periods} />}
      {selectedTab === 'Loyalty' && <LoyaltyView periods={periods} />}
    </Screen>
  );
}
