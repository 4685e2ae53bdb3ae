import type { PaymentMethod, ServiceItem } from '@regulars/core/appointments/appointment.ts';
import { sumTakings, type Takings } from '@regulars/core/appointments/takings.ts';
import { getTotalRange } from '@regulars/core/insights/periods.ts';
import { sumByService, type ServiceTotal } from '@regulars/core/insights/service-totals.ts';
import type { DateRange, LocalDate } from '@regulars/core/time/local-time.ts';
import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { listServices } from '../services/service-menu.ts';
import type { BookReader } from '../store/database.ts';
import { COMBINED_SERVICE_ITEMS, IS_DONE, IS_NO_SHOW, isInRange, joinPeriodVisits, PAID_AMOUNT } from './visit-sql.ts';

interface RangeTakings extends Takings {
  range: DateRange;
  visitCount: number;
}

interface TakingsView {
  periods: RangeTakings[];
  total: RangeTakings;
  services: ServiceTotal[];
}

/** Returns the date of the earliest done or missed visit, or `null` if there is none. */
export async function findHistoryStart({ db }: BookReader): Promise<LocalDate | null> {
  const [row] = await db.values<[LocalDate]>(sql`
    select date(local_start) from appointments as visit where ${IS_DONE} or ${IS_NO_SHOW} order by local_start limit 1`);
  return row?.[0] ?? null;
}

async function listServiceTotals(reader: BookReader, range: DateRange): Promise<ServiceTotal[]> {
  // Without `materialized`, SQLite reads `service_items` of every row for the sort.
  const rows = await reader.db.values<[string, string, number, number]>(sql`
    with done_visits as materialized (
      select service, ${COMBINED_SERVICE_ITEMS} as items, ${PAID_AMOUNT} as paid from appointments as visit
      where ${isInRange(range)} and ${IS_DONE})
    select service, items, count(*), sum(paid) from done_visits group by service, items`);
  const groups = rows.map(([service, itemsJson, visitCount, paid]) => ({
    key: service + itemsJson,
    service,
    serviceItems: JSON.parse(itemsJson) as ServiceItem[],
    visitCount,
    paid,
  }));
  return sumByService(groups, await listServices(reader));
}

export async function getTakingsView(reader: BookReader, periods: readonly DateRange[]): Promise<TakingsView> {
  const rows = await reader.db.values<[number, PaymentMethod | null, number | null, number | null, number]>(sql`
    select period.key, payment_method, sum(price), sum(tip), count(*) from ${joinPeriodVisits(periods)}
    where ${IS_DONE} group by period.key, payment_method`);
  const subtotals = rows.map(([periodIndex, paymentMethod, price, tip, visitCount]) => ({
    status: 'done' as const,
    periodIndex,
    paymentMethod,
    price,
    tip,
    visitCount,
  }));

  function sumSubtotals(range: DateRange, items: typeof subtotals): RangeTakings {
    return { range, ...sumTakings(items), visitCount: sumBy(items, ({ visitCount }) => visitCount) };
  }

  const totalRange = getTotalRange(periods);
  return {
    periods: periods.map((range, index) =>
      sumSubtotals(
        range,
        subtotals.filter(({ periodIndex }) => periodIndex === index),
      ),
    ),
    total: sumSubtotals(totalRange, subtotals),
    services: await listServiceTotals(reader, totalRange),
  };
}
