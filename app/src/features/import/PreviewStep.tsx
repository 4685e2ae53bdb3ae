import { findPlanError, type ImportPlan } from '@regulars/book/import/import-plan.ts';
import { previewImport } from '@regulars/book/import/import-preview.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { PreviewItem } from './PreviewItem.tsx';

export function PreviewStep({ plan, onImport }: { plan: ImportPlan; onImport: () => void }): ReactElement {
  const { profile } = useProfile();
  const { clock } = useServices();
  const previewRows = previewImport(plan, profile, clock.now());
  const rowCount = formatCount(plan.rows.length, plan.sheet.contactHeaders ? 'contact' : 'row');
  const error = findPlanError(plan);

  return (
    <Screen
      title="Preview"
      subtitle={previewRows.length < plan.rows.length ? `The first ${previewRows.length} of ${rowCount}` : rowCount}
      footer={<Button label={`Import ${rowCount}`} isDisabled={Boolean(error)} onPress={onImport} />}
    >
      {error ? <Notice message={error} /> : null}
      <ListCard>
        {previewRows.map((row) => (
          <PreviewItem key={row.rowNumber} row={row} />
        ))}
      </ListCard>
    </Screen>
  );
}
