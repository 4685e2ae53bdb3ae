import type { ReactElement } from 'react';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { CsvExportSection } from '../import/CsvExportSection.tsx';
import { ArchiveCard } from './ArchiveCard.tsx';
import { ProgressCard } from './ProgressCard.tsx';
import { RestoreSheet } from './RestoreSheet.tsx';
import { SafetyCopies } from './SafetyCopies.tsx';
import { useArchiveTask } from './use-archive-task.ts';
import { useExport } from './use-export.ts';
import { useRestore } from './use-restore.ts';

export function ExportScreen(): ReactElement {
  const { documentPicker } = useServices();
  const task = useArchiveTask();
  const exportBook = useExport(task);
  const restore = useRestore(task);

  if (task.progress) {
    return (
      <Screen title="Export">
        <ProgressCard {...task.progress} onStop={task.cancelTask} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Export"
      footer={<Button label="Export" icon="tray-arrow-up" isPending={exportBook.isPending} onPress={exportBook.run} />}
    >
      {restore.outcome && <Notice {...restore.outcome} />}
      <ArchiveCard />
      <Section title="Restore">
        <ListCard>
          <ListRow
            icon="backup-restore"
            title="Restore from file"
            onPress={() => restore.run(() => documentPicker.pickDocument())}
          />
        </ListCard>
      </Section>
      <SafetyCopies onRestore={restore.run} />
      <CsvExportSection />
      {restore.prompt && <RestoreSheet {...restore.prompt} />}
    </Screen>
  );
}
