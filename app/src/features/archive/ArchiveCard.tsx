import { getExportSummary } from '@regulars/book/archive/export-queries.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Card, Divider } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { formatRecordCounts } from './archive-text.ts';

export function ArchiveCard(): ReactElement | null {
  const { formatter, today } = useProfile();
  const summary = useBookQuery(getExportSummary);
  if (!summary) return null;
  const { recordCounts, lastExportOn } = summary;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          Your whole book in one file
        </Text>
        <Text color="softText">
          Keep it as a backup or move it to a new phone. It holds your clients’ details, so save it somewhere private.
        </Text>
      </Column>
      <Divider />
      <Column>
        <Text variant="label">{formatRecordCounts(recordCounts) || 'Nothing in your book yet'}</Text>
        <Text variant="caption" color="softText">
          {lastExportOn ? `Last exported ${formatter.formatNearbyDate(lastExportOn, today)}` : 'Not exported yet'}
        </Text>
      </Column>
    </Card>
  );
}
