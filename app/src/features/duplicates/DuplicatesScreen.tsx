import { listDuplicatePairs, type DuplicatePair, type MatchReason } from '@regulars/book/duplicates/find-duplicates.ts';
import { setClientsDistinct } from '@regulars/book/duplicates/merge-clients.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { delay } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { DOUBLE_TAP_INTERVAL_MS, useAction, useBookAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { ClientSummaryRow } from './ClientSummaryRow.tsx';

const REASON_LABELS: Record<MatchReason, string> = { phone: 'Same phone', email: 'Same email', name: 'Same name' };

function PairCard({
  pair: { clientIds, reason },
  onDismiss,
}: {
  pair: DuplicatePair;
  onDismiss: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card style={{ gap: 0, marginVertical: spacing.xs }}>
      <Row>
        <Badge tone="neutral" label={REASON_LABELS[reason]} />
      </Row>
      {clientIds.map((clientId) => (
        <ClientSummaryRow
          key={clientId}
          clientId={clientId}
          onPress={() => navigation.navigate('ClientDetail', { clientId })}
        />
      ))}
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant="tonal"
          label="Merge…"
          onPress={() => navigation.navigate('MergeClients', { clientIds, returnTo: 'Duplicates' })}
        />
        <Button fill isCompact variant="outline" label="Keep both" onPress={onDismiss} />
      </Row>
    </Card>
  );
}

export function DuplicatesScreen(): ReactElement {
  const book = useBook();
  const { showToast } = useFeedback();
  const pairs = useBookQuery(listDuplicatePairs);
  const setDistinct = useBookAction(setClientsDistinct);
  const dismissPair = useAction(async ({ clientIds }: DuplicatePair) => {
    await book.write((tx) => setClientsDistinct(tx, clientIds, true));
    showToast('Kept as two clients', { label: 'Undo', onPress: () => setDistinct.run(clientIds, false) });
    // The next pair moves under the finger, so the action stays pending until a double tap has ended.
    await delay(DOUBLE_TAP_INTERVAL_MS);
  });

  return (
    <Screen
      title="Duplicate clients"
      subtitle={pairs?.length ? `${formatCount(pairs.length, 'pair')} to check` : undefined}
      isScrollable={false}
    >
      <ScreenList
        data={pairs}
        keyExtractor={({ clientIds }) => clientIds.join()}
        renderItem={({ item }) => <PairCard pair={item} onDismiss={() => dismissPair.run(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="check"
            title="No duplicates found"
            message="If you know of one, open that client and choose “Merge with…” from their menu."
          />
        }
      />
    </Screen>
  );
}
