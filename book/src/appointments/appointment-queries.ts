import { getDatePart, type DateRange, type LocalDate } from '@regulars/core/time/local-time.ts';
import { and, count, desc, eq, gt, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { clients } from '../clients/tables.ts';
import type { BookReader } from '../store/database.ts';
import { appointments, type Appointment } from './tables.ts';

const visitColumns = {
  id: appointments.id,
  clientId: appointments.clientId,
  startAt: appointments.startAt,
  localStart: appointments.localStart,
  durationMin: appointments.durationMin,
  processingGaps: appointments.processingGaps,
  repeatWeeks: appointments.repeatWeeks,
  service: appointments.service,
  status: appointments.status,
  price: appointments.price,
  tip: appointments.tip,
  paymentMethod: appointments.paymentMethod,
};

/** Blank if the client is deleted, or if sync has not delivered the client yet. */
const clientColumns = {
  firstName: sql<string>`ifnull(${clients.firstName}, '')`,
  lastName: sql<string>`ifnull(${clients.lastName}, '')`,
  alert: sql<string>`ifnull(${clients.alert}, '')`,
};

export type VisitListItem = Pick<Appointment, keyof typeof visitColumns> & Record<keyof typeof clientColumns, string>;
export type Occurrence = Pick<Appointment, 'id' | 'localStart'>;

export function selectVisits(
  { db }: BookReader,
  condition: SQL | undefined,
  { isDescending, limit }: { isDescending?: boolean; limit?: number } = {},
): Promise<VisitListItem[]> {
  const query = db
    .select({ ...visitColumns, ...clientColumns })
    .from(appointments)
    .leftJoin(clients, eq(clients.id, appointments.clientId))
    .where(condition)
    .orderBy(isDescending ? desc(appointments.localStart) : appointments.localStart, sql`${appointments}.rowid`);
  return limit === undefined ? query : query.limit(limit);
}

function startsInRange({ start, end }: DateRange): SQL | undefined {
  return and(gte(appointments.localStart, start), lt(appointments.localStart, end));
}

/** Returns the visits of any status that start in `range`, earliest first. */
export function listVisits(reader: BookReader, range: DateRange): Promise<VisitListItem[]> {
  return selectVisits(reader, startsInRange(range));
}

/** Returns the dates in `range` on which a booked or done visit starts. */
export async function listBookedDates({ db }: BookReader, range: DateRange): Promise<LocalDate[]> {
  const rows = await db
    .selectDistinct({ date: sql<LocalDate>`substr(${appointments.localStart}, 1, 10)` })
    .from(appointments)
    .where(and(startsInRange(range), inArray(appointments.status, ['booked', 'done'])));
  return rows.map(({ date }) => date);
}

/** Returns `null` if the appointment does not exist or is deleted. */
export async function findAppointment({ db }: BookReader, appointmentId: string): Promise<Appointment | null> {
  const appointment = await db.select().from(appointments).where(eq(appointments.id, appointmentId)).get();
  return appointment && !appointment.deleted ? appointment : null;
}

/** Returns the later visits of the same series that are still booked. */
export async function listLaterOccurrences(
  { db }: BookReader,
  { seriesId, startAt }: Appointment,
): Promise<Occurrence[]> {
  if (!seriesId) return [];
  return db
    .select({ id: appointments.id, localStart: appointments.localStart })
    .from(appointments)
    .where(
      and(eq(appointments.seriesId, seriesId), gt(appointments.startAt, startAt), eq(appointments.status, 'booked')),
    )
    .orderBy(appointments.startAt);
}

/** Returns the dates on which the series has a visit of any status. */
export async function listSeriesDates({ db }: BookReader, seriesId: string): Promise<LocalDate[]> {
  const rows = await db
    .select({ localStart: appointments.localStart })
    .from(appointments)
    .where(and(eq(appointments.seriesId, seriesId), eq(appointments.deleted, false)));
  return rows.map(({ localStart }) => getDatePart(localStart));
}

/** The status is a literal so that SQLite uses the partial index. Tombstones have a blank `localStart`. */
function isUnmarked(today: LocalDate): SQL {
  return sql`${appointments.status} = 'booked' and ${appointments.localStart} > '' and ${appointments.localStart} < ${today}`;
}

/** Returns the visits before `today` that are still booked, latest first. */
export function listUnmarkedVisits(reader: BookReader, today: LocalDate, limit?: number): Promise<VisitListItem[]> {
  return selectVisits(reader, isUnmarked(today), { isDescending: true, limit });
}

export async function countUnmarkedVisits({ db }: BookReader, today: LocalDate): Promise<number> {
  const row = await db.select({ visitCount: count() }).from(appointments).where(isUnmarked(today)).get();
  return row?.visitCount ?? 0;
}
