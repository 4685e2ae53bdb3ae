import type { DueSummary } from '@regulars/book/clients/due-queries.ts';
import { countOutcomes, type ImportResult } from '@regulars/book/import/import-result.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card, ListCard } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme/ThemeProvider.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { joinDetails } from '../appointments/visit-text.ts';
import { PossibleDuplicatesCard } from './PossibleDuplicatesCard.tsx';

interface SummaryHeaderProps {
  result: ImportResult;
  due: DueSummary | undefined;
  isPending: boolean;
  onFillDetails: () => void;
  onChooseSheet: (() => void) | undefined;
}

function OutcomeCard({ result }: { result: ImportResult }): ReactElement {
  const { accent } = useColors();
  const { added, skipped, duplicates } = countOutcomes(result);
  const { kind, addedClientIds, undoPatches, warnings } = result;
  const details = joinDetails(
    kind === 'appointments' && addedClientIds.length > 0 && formatCount(addedClientIds.length, 'new client'),
    duplicates > 0 ? formatCount(duplicates, 'duplicate') : 'No duplicates',
    warnings.length > 0 && formatCount(warnings.length, 'warning'),
    undoPatches.length > 0 && `${formatCount(undoPatches.length, 'client')} updated`,
  );
  return (
    <Card
      role="status"
      style={{ backgroundColor: accent, borderColor: accent, gap: spacing.xs, paddingVertical: spacing.xl }}
    >
      <Text
        variant="title"
        color="onAccent"
      >{`${added.toLocaleString('en')} added, ${skipped.toLocaleString('en')} skipped`}</Text>
      <Text variant="caption" color="onAccent">
        {details}
      </Text>
    </Card>
  );
}

export function SummaryHeader({
  result,
  due,
  isPending,
  onFillDetails,
  onChooseSheet,
}: SummaryHeaderProps): ReactElement {
  const { formatter } = useProfile();
  const fillableCount = new Set(result.skippedRows.flatMap(({ fillableClientId }) => fillableClientId ?? [])).size;
  return (
    <Column gap="md" style={{ paddingTop: spacing.xs }}>
      <OutcomeCard result={result} />
      {due && due.clientCount > 0 && (
        <ListCard>
          <ListRow
            icon="calendar-refresh-outline"
            title={`${formatCount(due.clientCount, 'client is', 'clients are')} due back`}
            subtitle={due.estimatedValue > 0 ? `About ${formatter.formatMoney(due.estimatedValue)} in visits` : null}
          />
        </ListCard>
      )}
      <PossibleDuplicatesCard addedClientIds={result.addedClientIds} />
      {fillableCount > 0 && (
        <Card>
          <Text variant="caption" color="softText">
            {`The duplicates hold more about ${formatCount(fillableCount, 'client')} in your book, such as a later visit or an opt-out. Nothing you have is overwritten.`}
          </Text>
          <Button
            isCompact
            variant="tonal"
            label="Fill in missing details"
            isPending={isPending}
            onPress={onFillDetails}
          />
        </Card>
      )}
      {onChooseSheet && <Button isCompact variant="outline" label="Import another sheet" onPress={onChooseSheet} />}
    </Column>
  );
}
