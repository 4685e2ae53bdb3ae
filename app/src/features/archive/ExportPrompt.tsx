import { findOverdueExport } from '@regulars/book/archive/export-queries.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useEntitlements } from '../plans/use-entitlements.ts';

/** The Home card for an owner without sync whose last export is a month old. */
export function ExportPrompt(): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatter, today } = useProfile();
  const { entitlements, isLoading } = useEntitlements();
  const overdueExport = useBookQuery(findOverdueExport, today);
  if (!overdueExport || isLoading || entitlements.tier !== 'none') return null;

  const { lastExportOn } = overdueExport;
  return (
    <ListCard>
      <ListRow
        icon="tray-arrow-up"
        iconTone="attention"
        title="Back up your book"
        subtitle={
          lastExportOn
            ? `Last exported ${formatter.formatNearbyDate(lastExportOn, today)}`
            : 'In case you lose this phone'
        }
        onPress={() => navigation.navigate('Export')}
      />
    </ListCard>
  );
}
