/** SQL that a figure and the list of its clients share, so that the two always agree. */
import { toInstant, type DateRange } from '@regulars/core/time/local-time.ts';
import { sql, type SQL } from 'drizzle-orm';

export const WON_BACK_DAYS = 14;

/** A visit's part of `Takings.paid`. */
export const PAID_AMOUNT = sql`iif(visit.status = 'done' and visit.payment_method is not 'unpaid', ifnull(visit.price, 0), 0)`;

/** Only a combined service needs its items. They are not in the index, so reading them costs a table lookup. */
export const COMBINED_SERVICE_ITEMS = sql`iif(instr(visit.service, ' + '), visit.service_items, '[]')`;

export const IS_DONE = sql`visit.status = 'done'`;
export const IS_NO_SHOW = sql`visit.status = 'noShow'`;

/** An import does not say when a visit was booked, so imported visits are left out of the rebooking rate. */
export const IS_REBOOKABLE = sql`(${IS_DONE} and visit.source <> 'import')`;

export const HAS_REBOOKED = sql`exists (
  select 1 from appointments as later
  where later.client_id = visit.client_id and later.status in ('booked', 'done', 'noShow')
    and later.local_start > substr(visit.local_start, 1, 10) || 'T23:59'
    and unixepoch(later.created_at) <= unixepoch(visit.start_at, '+1 day') + visit.duration_min * 60)`;

/** Needs `client` in scope. It is never true if `client_since` is null, as it is after an import without that date. */
export const IS_FIRST_VISIT = sql`(
  client.client_since >= date(visit.local_start, '-90 days')
  and (client.recorded_last_visit_on is null or client.recorded_last_visit_on >= date(visit.local_start))
  and not exists (
    select 1 from appointments as earlier
    where earlier.client_id = visit.client_id and earlier.status = 'done' and earlier.local_start < visit.local_start))`;

export function isInRange({ start, end }: DateRange): SQL {
  return sql`(visit.local_start >= ${start} and visit.local_start < ${end})`;
}

/** A `from` clause with each `visit` of each `period`. `period.key` is the index in `periods`. */
export function joinPeriodVisits(periods: readonly DateRange[]): SQL {
  return sql`json_each(${JSON.stringify(periods)}) as period cross join appointments as visit
    on visit.local_start >= period.value ->> 'start' and visit.local_start < period.value ->> 'end'`;
}

export function isInvitedInRange({ start, end }: DateRange, timezone: string): SQL {
  return sql`(invited_at >= ${toInstant(start, timezone)} and invited_at < ${toInstant(end, timezone)})`;
}

/** Matches the first visit that was booked within `WON_BACK_DAYS` of each invitation sent in `range`. */
export function isWonBack(range: DateRange, timezone: string): SQL {
  return sql`visit.rowid in (
    select (
      select booking.rowid from appointments as booking
      where booking.client_id = invitations.client_id and booking.status in ('booked', 'done')
        and booking.local_start >= date(invited_at, '-1 day')
        and julianday(booking.created_at) - julianday(invited_at) between 0 and ${WON_BACK_DAYS}
      order by booking.created_at, booking.local_start limit 1)
    from invitations where ${isInvitedInRange(range, timezone)})`;
}
