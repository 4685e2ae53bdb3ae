import { listClientVisits, type VisitGroup } from '@regulars/book/appointments/client-visits.ts';
import type { Client } from '@regulars/book/clients/tables.ts';
import { Fragment, useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { ClientVisitCard } from './ClientVisitCard.tsx';

const INITIAL_LIMITS: Record<VisitGroup, number> = { upcoming: 2, cancelled: 1, past: 8 };
const PAGE_SIZE = 25;
const MORE_LABELS: Record<VisitGroup, string> = {
  upcoming: 'Show more upcoming visits',
  cancelled: 'Show more cancelled visits',
  past: 'Show earlier visits',
};

export function ClientVisits({ client }: { client: Client }): ReactElement | null {
  const { formatter, today } = useProfile();
  const [limits, setLimits] = useState(INITIAL_LIMITS);
  const pages = useBookQuery(listClientVisits, client.id, today, limits);
  if (!pages) return null;

  if (pages.every(({ visits }) => visits.length === 0)) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={
          client.lastVisitOn
            ? `Last visit on ${formatter.formatNearbyDate(client.lastVisitOn, today)}`
            : 'No visits yet'
        }
        message={`Tap Book to put ${client.firstName} in your calendar.`}
      />
    );
  }
  return (
    <Column gap="sm">
      {pages.map(({ group, visits, hasMore }) => (
        <Fragment key={group}>
          {visits.map((visit) => (
            <ClientVisitCard key={visit.id} visit={visit} />
          ))}
          {hasMore && (
            <Button
              isCompact
              variant="text"
              label={MORE_LABELS[group]}
              onPress={() => setLimits({ ...limits, [group]: limits[group] + PAGE_SIZE })}
            />
          )}
        </Fragment>
      ))}
    </Column>
  );
}
