import type { ArchivePhase, ArchiveProgress } from '@regulars/book/archive/archive-progress.ts';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { Text } from '../../ui/Text.tsx';

const PHASE_LABELS: Record<ArchivePhase, string> = {
  downloadPhotos: 'Getting your photos…',
  exportRecords: 'Copying your clients and visits…',
  exportPhotos: 'Copying your photos…',
  verify: 'Checking the archive…',
  restorePhotos: 'Restoring photos…',
  restoreRecords: 'Restoring clients and visits…',
};

/** Stop is in the card because in the footer a double tap on Export would hit it. */
export function ProgressCard({ phase, fraction, onStop }: ArchiveProgress & { onStop: () => void }): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        Keep Regulars open
      </Text>
      <Progress label={PHASE_LABELS[phase]} fraction={fraction} />
      <Button isCompact label="Stop" variant="outline" onPress={onStop} />
    </Card>
  );
}
