import type { CsvTableName } from '@regulars/book/csv-export/csv-tables.ts';
import { exportCsv } from '@regulars/book/csv-export/export-csv.ts';
import type { ReactElement } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { ListCard } from '../../ui/Card.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import type { IconName } from '../../ui/Icon.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';

interface CsvExportRowProps {
  tableName: CsvTableName;
  icon: IconName;
  title: string;
  subtitle: string;
}

function CsvExportRow({ tableName, icon, title, subtitle }: CsvExportRowProps): ReactElement {
  const book = useBook();
  const { sharer } = useServices();
  const { showToast } = useFeedback();
  const shareCsv = useAction(async () => {
    const { path, rowCount } = await exportCsv(book, tableName);
    if (rowCount === 0) showToast(`You have no ${tableName} to export yet.`);
    else await sharer.share({ file: { path, mimeType: 'text/csv' } });
  });
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={shareCsv.isPending ? 'Getting it ready…' : subtitle}
      onPress={shareCsv.run}
    />
  );
}

export function CsvExportSection(): ReactElement {
  return (
    <Section title="For a spreadsheet">
      <ListCard>
        <CsvExportRow
          tableName="clients"
          icon="account-multiple-outline"
          title="Clients as CSV"
          subtitle="Details, tags and notes"
        />
        <CsvExportRow
          tableName="appointments"
          icon="calendar-blank-outline"
          title="Appointments as CSV"
          subtitle="Services, prices and tips"
        />
      </ListCard>
    </Section>
  );
}
