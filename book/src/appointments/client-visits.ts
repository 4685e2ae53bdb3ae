import { copyServices, findUsualVisit, type ServiceSelection } from '@regulars/core/appointments/service-selection.ts';
import type { LocalDate, LocalDateTime } from '@regulars/core/time/local-time.ts';
import { and, desc, eq, gt, inArray, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import { listServices } from '../services/service-menu.ts';
import type { BookReader } from '../store/database.ts';
import { appointments, type Appointment } from './tables.ts';

const USUAL_SAMPLE_SIZE = 5;

export type PastFormula = Pick<Appointment, 'localStart' | 'formula'>;

/** The services that the client had most often in their latest visits, or `null` if they had none. */
export async function findUsualServices(reader: BookReader, clientId: string): Promise<ServiceSelection | null> {
  const latestVisits = await reader.db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.clientId, clientId),
        inArray(appointments.status, ['booked', 'done']),
        ne(appointments.service, ''),
      ),
    )
    .orderBy(desc(appointments.localStart))
    .limit(USUAL_SAMPLE_SIZE);
  const usualVisit = findUsualVisit(latestVisits);
  return usualVisit ? copyServices(usualVisit, await listServices(reader)) : null;
}

export async function findLastFormula(
  { db }: BookReader,
  clientId: string,
  before: LocalDateTime,
): Promise<PastFormula | null> {
  const [lastFormula] = await db
    .select({ localStart: appointments.localStart, formula: appointments.formula })
    .from(appointments)
    .where(and(eq(appointments.clientId, clientId), lt(appointments.localStart, before), ne(appointments.formula, '')))
    .orderBy(desc(appointments.startAt))
    .limit(1);
  return lastFormula ?? null;
}

export async function findNextBookedStart(
  { db }: BookReader,
  clientId: string,
  after: LocalDateTime,
): Promise<LocalDateTime | null> {
  const [nextVisit] = await db
    .select({ localStart: appointments.localStart })
    .from(appointments)
    .where(
      and(eq(appointments.clientId, clientId), eq(appointments.status, 'booked'), gt(appointments.localStart, after)),
    )
    .orderBy(appointments.localStart)
    .limit(1);
  return nextVisit?.localStart ?? null;
}

/** `upcoming` is booked for today or later, `cancelled` is cancelled for those dates, and `past` is the rest. */
const VISIT_GROUPS = ['upcoming', 'cancelled', 'past'] as const;
export type VisitGroup = (typeof VISIT_GROUPS)[number];

interface VisitPage {
  group: VisitGroup;
  /** Nearest to today first. */
  visits: Appointment[];
  hasMore: boolean;
}

function buildGroupCondition(group: VisitGroup, today: LocalDate): SQL | undefined {
  const isAhead = sql`(${appointments.localStart} >= ${today} and ${appointments.status} in ('booked', 'cancelled'))`;
  if (group === 'past') return not(isAhead);
  return and(isAhead, eq(appointments.status, group === 'upcoming' ? 'booked' : 'cancelled'));
}

export function listClientVisits(
  { db }: BookReader,
  clientId: string,
  today: LocalDate,
  limits: Record<VisitGroup, number>,
): Promise<VisitPage[]> {
  return Promise.all(
    VISIT_GROUPS.map(async (group) => {
      const visits = await db
        .select()
        .from(appointments)
        .where(and(eq(appointments.clientId, clientId), buildGroupCondition(group, today)))
        .orderBy(group === 'past' ? desc(appointments.startAt) : appointments.startAt)
        .limit(limits[group] + 1);
      return { group, visits: visits.slice(0, limits[group]), hasMore: visits.length > limits[group] };
    }),
  );
}
