import type { ReactElement } from 'react';
import { useObservable } from '../../state/use-services.ts';
import { Card } from '../../ui/Card.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { useSync } from './SyncProvider.tsx';

const TEXTS = {
  upload: { title: 'Backing up your book', label: 'You can keep working.' },
  download: { title: 'Getting your book', label: 'Clients and this week come first.' },
};

/** Shown while a sync of several pages runs, such as the first one on a new phone. */
export function SyncProgressCard(): ReactElement | null {
  const { recordProgress } = useObservable(useSync().status);
  if (!recordProgress) return null;
  const { title, label } = TEXTS[recordProgress.direction];
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <Progress label={label} fraction={recordProgress.fraction} />
    </Card>
  );
}
