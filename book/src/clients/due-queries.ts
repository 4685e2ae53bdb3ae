import { addMonths, type Instant, type LocalDate } from '@regulars/core/time/local-time.ts';
import { asc, count, desc, sql, type SQL } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import { clients, type Client } from './tables.ts';

export interface DueClient extends Pick<Client, 'id' | 'firstName' | 'lastName' | 'avatarPhotoId' | 'snoozedUntil'> {
  dueOn: LocalDate;
  lastVisitOn: LocalDate;
  /** Null if the last visit was imported or typed in. */
  lastService: string | null;
  lastInvitedAt: Instant | null;
  hasPendingInvitation: boolean;
  /** Whether the last visit was a year ago or more. */
  isLapsed: boolean;
}

export interface DueSummary {
  clientCount: number;
  /** The sum of each due client's most recent price, in minor units. */
  estimatedValue: number;
}

/** The due rule. A tombstone has no `dueOn`, and a visit booked for `today` counts as a future visit. */
export function isDue(today: LocalDate): SQL {
  return sql`(${clients.archived} = 0 and ${clients.dueOn} <= ${today}
    and ifnull(${clients.snoozedUntil}, '') <= ${today} and ifnull(${clients.lastBookedOn}, '') < ${today})`;
}

function isLapsed(today: LocalDate): SQL<boolean> {
  return sql`${clients.lastVisitOn} <= ${addMonths(today, -12)}`.mapWith(Boolean);
}

/** Whether an invitation to the client is in the outbox or still being sent. */
export function hasPendingInvitation(): SQL<boolean> {
  return sql`clients.id in (
    select client_id from messages cross join message_recipients on message_id = messages.id
    where messages.status in ('queued', 'sending', 'failed') and kind = 'returnInvite' and pending_count > 0
      and message_recipients.status = 'sending')`.mapWith(Boolean);
}

/** Sorts the most recently due first, with lapsed clients after all others. */
export function getDueOrder(today: LocalDate): SQL[] {
  return [asc(isLapsed(today)), desc(clients.dueOn), sql`rowid`];
}

export function listDueClients({ db }: BookReader, today: LocalDate, limit: number): Promise<DueClient[]> {
  const order = getDueOrder(today);
  // Sorting index entries first keeps the correlated subqueries to one page of clients.
  const page = db
    .select({ rowid: sql`rowid` })
    .from(clients)
    .where(isDue(today))
    .orderBy(...order)
    .limit(limit);

  return db
    .select({
      id: clients.id,
      firstName: clients.firstName,
      lastName: clients.lastName,
      avatarPhotoId: clients.avatarPhotoId,
      snoozedUntil: clients.snoozedUntil,
      dueOn: sql<LocalDate>`${clients.dueOn}`,
      lastVisitOn: sql<LocalDate>`${clients.lastVisitOn}`,
      lastService: sql<string | null>`(
        select service from appointments
        where client_id = clients.id and status = 'done' and local_start >= clients.last_visit_on
        order by local_start desc limit 1)`,
      lastInvitedAt: sql<Instant | null>`(select max(invited_at) from invitations where client_id = clients.id)`,
      hasPendingInvitation: hasPendingInvitation(),
      isLapsed: isLapsed(today),
    })
    .from(clients)
    .where(sql`rowid in ${page}`)
    .orderBy(...order);
}

export async function getDueSummary({ db }: BookReader, today: LocalDate): Promise<DueSummary> {
  const lastPrice = sql`(
    select price from appointments
    where client_id = clients.id and status = 'done' and price is not null
    order by local_start desc limit 1)`;
  const summary = await db
    .select({ clientCount: count(), estimatedValue: sql<number>`ifnull(sum(${lastPrice}), 0)` })
    .from(clients)
    .where(isDue(today))
    .get();
  return summary ?? { clientCount: 0, estimatedValue: 0 };
}
