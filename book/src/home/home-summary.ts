import { getDayRange, getWeekRange, type LocalDate } from '@regulars/core/time/local-time.ts';
import { and, count, gte, inArray, lt } from 'drizzle-orm';
import { countUnmarkedVisits, listVisits, type VisitListItem } from '../appointments/appointment-queries.ts';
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
  todayVisits: VisitListItem[];
  unmarkedVisitCount: number;
}

export async function getHomeSummary(reader: BookReader, today: LocalDate, firstWeekday: number): Promise<HomeSummary> {
  const week = getWeekRange(today, firstWeekday);
  const [clientCount, newClientCount, due, todayVisits, unmarkedVisitCount, weekVisits] = await Promise.all([
    countClients(reader, { filter: { kind: 'all' }, searchText: '', today }),
    countClients(reader, { filter: { kind: 'newThisMonth' }, searchText: '', today }),
    getDueSummary(reader, today),
    listVisits(reader, getDayRange(today)),
    countUnmarkedVisits(reader, today),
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
  return { clientCount, newClientCount, due, todayVisits, unmarkedVisitCount, weekVisitCount: weekVisits?.count ?? 0 };
}
