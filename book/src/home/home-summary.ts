import { getWeekRange, type LocalDate } from '@regulars/core/time/local-time.ts';
import { and, count, gte, inArray, lt } from 'drizzle-orm';
import { appointments } from '../appointments/tables.ts';
import { countClients } from '../clients/client-queries.ts';
import { getDueSummary, type DueSummary } from '../clients/due-queries.ts';
import type { BookReader } from '../store/database.ts';

export interface HomeSummary {
  clientCount: number;
  newClientCount: number;
  /** Booked and done visits. */
  weekVisitCount: number;
  due: DueSummary;
}

export async function getHomeSummary(reader: BookReader, today: LocalDate, firstWeekday: number): Promise<HomeSummary> {
  const week = getWeekRange(today, firstWeekday);
  const [clientCount, newClientCount, due, weekVisits] = await Promise.all([
    countClients(reader, { filter: { kind: 'all' }, searchText: '', today }),
    countClients(reader, { filter: { kind: 'newThisMonth' }, searchText: '', today }),
    getDueSummary(reader, today),
    reader.db
      .select({ count: count() })
      .from(appointments)
      .where(
        and(
          gte(appointments.localStart, week.start),
          lt(appointments.localStart, week.end),
          inArray(appointments.status, ['booked', 'done']),
        ),
      )
      .get(),
  ]);
  return { clientCount, newClientCount, due, weekVisitCount: weekVisits?.count ?? 0 };
}
