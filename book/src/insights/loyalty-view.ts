import { getTotalRange } from '@regulars/core/insights/periods.ts';
import type { DateRange } from '@regulars/core/time/local-time.ts';
import { sql, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { getProfile } from '../profile/profile.ts';
import type { BookReader } from '../store/database.ts';
import {
  HAS_REBOOKED,
  IS_DONE,
  IS_NO_SHOW,
  IS_REBOOKABLE,
  isInvitedInRange,
  isWonBack,
  joinPeriodVisits,
  PAID_AMOUNT,
} from './visit-sql.ts';

/** `matchCount` out of `visitCount` visits. */
export interface Rate {
  range: DateRange;
  matchCount: number;
  visitCount: number;
}

export interface RateSeries {
  periods: Rate[];
  total: Rate;
}

export interface WonBack {
  range: DateRange;
  invitedCount: number;
  clientCount: number;
  paid: number;
  /** The prices of the visits that are still booked. */
  bookedValue: number;
}

interface LoyaltyView {
  rebooking: RateSeries;
  noShows: RateSeries;
  wonBack: WonBack;
}

async function getRateSeries(
  { db }: BookReader,
  periods: readonly DateRange[],
  isCounted: SQL,
  isMatch: SQL,
): Promise<RateSeries> {
  const rows = await db.values<[number, number, number]>(sql`
    select period.key, count(*) filter (where ${isMatch}), count(*) from ${joinPeriodVisits(periods)}
    where ${isCounted} group by period.key`);
  const rates = periods.map((range, index) => {
    const [, matchCount = 0, visitCount = 0] = rows.find(([periodIndex]) => periodIndex === index) ?? [];
    return { range, matchCount, visitCount };
  });
  return {
    periods: rates,
    total: {
      range: getTotalRange(periods),
      matchCount: sumBy(rates, ({ matchCount }) => matchCount),
      visitCount: sumBy(rates, ({ visitCount }) => visitCount),
    },
  };
}

async function getWonBack(reader: BookReader, range: DateRange): Promise<WonBack> {
  const { timezone } = await getProfile(reader);
  const [row] = await reader.db.values<[number, number, number, number]>(sql`
    select (select count(distinct client_id) from invitations where ${isInvitedInRange(range, timezone)}),
      count(distinct client_id), total(${PAID_AMOUNT}), total(price) filter (where status = 'booked')
    from appointments as visit where ${isWonBack(range, timezone)}`);
  const [invitedCount = 0, clientCount = 0, paid = 0, bookedValue = 0] = row ?? [];
  return { range, invitedCount, clientCount, paid, bookedValue };
}

export async function getLoyaltyView(reader: BookReader, periods: readonly DateRange[]): Promise<LoyaltyView> {
  const [rebooking, noShows, wonBack] = await Promise.all([
    getRateSeries(reader, periods, IS_REBOOKABLE, HAS_REBOOKED),
    getRateSeries(reader, periods, sql`(${IS_DONE} or ${IS_NO_SHOW})`, IS_NO_SHOW),
    getWonBack(reader, getTotalRange(periods)),
  ]);
  return { rebooking, noShows, wonBack };
}
