import { getDueSummary } from '@regulars/book/clients/due-queries.ts';
import { addSkippedClient } from '@regulars/book/import/import-commands.ts';
import type { ImportResult, RowMessage, SkippedRow } from '@regulars/book/import/import-result.ts';
import { fillMissingDetails } from '@regulars/book/import/missing-details.ts';
import type { Sheet } from '@regulars/book/import/sources/sheet.ts';
import type { BookTransaction } from '@regulars/book/store/transaction.ts';
import { partition } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { SummaryHeader } from './SummaryHeader.tsx';

interface SummaryStepProps {
  sheet: Sheet;
  result: ImportResult;
  onChange: (result: ImportResult) => void;
  onUndo: () => void;
  /** Set if the workbook has further sheets. */
  onChooseSheet?: () => void;
}

type SummaryRow = RowMessage & Pick<SkippedRow, 'client'>;
type SummaryItem = { heading: string } | SummaryRow;

function mergeWarningsByRow(warnings: readonly RowMessage[]): RowMessage[] {
  const rows = new Map<number, RowMessage>();
  for (const warning of warnings) {
    const earlier = rows.get(warning.rowNumber);
    rows.set(warning.rowNumber, earlier ? { ...earlier, message: `${earlier.message} ${warning.message}` } : warning);
  }
  return [...rows.values()];
}

/** Duplicates come last: there can be thousands, and most need no attention. */
function listSummaryItems({ skippedRows, warnings }: ImportResult): SummaryItem[] {
  const [duplicates, otherSkippedRows] = partition(skippedRows, ({ isDuplicate }) => isDuplicate);
  const sections = {
    Skipped: otherSkippedRows,
    'Added, but worth a look': mergeWarningsByRow(warnings),
    'Skipped as duplicates': duplicates,
  };
  return Object.entries(sections).flatMap(([heading, rows]) => (rows.length > 0 ? [{ heading }, ...rows] : []));
}

export function SummaryStep({ sheet, result, onChange, onUndo, onChooseSheet }: SummaryStepProps): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const due = useBookQuery(getDueSummary, useProfile().today);
  const items = useMemo(() => listSummaryItems(result), [result]);

  // One action serves every button, so that no command starts from an outdated `result`.
  const amendImport = useAction(
    async (command: (tx: BookTransaction) => Promise<ImportResult>, confirmation: string) => {
      onChange(await book.write(command));
      showToast(confirmation);
    },
  );

  function renderRow({ rowNumber, name, message, client }: SummaryRow): ReactElement {
    return (
      <Row gap="md" style={{ paddingVertical: spacing.sm }}>
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {name || 'No name'}
          </Text>
          <Text
            variant="caption"
            color="softText"
          >{`${sheet.contactHeaders ? 'Contact' : 'Row'} ${rowNumber} · ${message}`}</Text>
        </Column>
        {client && (
          <Button
            isCompact
            variant="outline"
            label="Add anyway"
            accessibleName={`Add anyway: ${name}`}
            onPress={() => amendImport.run((tx) => addSkippedClient(tx, result, rowNumber), `${name} added`)}
          />
        )}
      </Row>
    );
  }

  const hasDueClients = Boolean(due?.clientCount);
  const footer = due && (
    <Row gap="sm">
      <Button fill label="Done" variant={hasDueClients ? 'outline' : 'primary'} onPress={() => navigation.goBack()} />
      {hasDueClients && <Button fill label="See who’s due" onPress={() => navigation.replace('ReturnReminders')} />}
    </Row>
  );
  const canUndo = result.addedClientIds.length + result.addedAppointmentIds.length + result.undoPatches.length > 0;
  const actions = canUndo && (
    <Button isCompact variant="text" label="Undo" isDisabled={amendImport.isPending} onPress={onUndo} />
  );

  return (
    <Screen title="Summary" subtitle={sheet.name} isScrollable={false} actions={actions} footer={footer}>
      <ScreenList
        data={items}
        getItemType={(item) => ('heading' in item ? 'heading' : 'row')}
        ListHeaderComponent={
          <SummaryHeader
            result={result}
            due={due}
            isPending={amendImport.isPending}
            onFillDetails={() => amendImport.run((tx) => fillMissingDetails(tx, result), 'Missing details filled in')}
            onChooseSheet={onChooseSheet}
          />
        }
        renderItem={({ item }) =>
          'heading' in item ? (
            <Text role="heading" aria-level={2} variant="heading" style={{ paddingTop: spacing.xl }}>
              {item.heading}
            </Text>
          ) : (
            renderRow(item)
          )
        }
      />
    </Screen>
  );
}
