import { getTotalRange } from '@regulars/core/insights/periods.ts';
import type { DateRange } from '@regulars/core/time/local-time.ts';
import { sql } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import { listFigureClients, type FigureClient } from './figure-clients.ts';
import { IS_DONE, IS_FIRST_VISIT, joinPeriodVisits } from './visit-sql.ts';

const TOP_CLIENT_COUNT = 5;

interface ClientCounts {
  range: DateRange;
  newCount: number;
  returningCount: number;
}

interface ClientsView {
  periods: ClientCounts[];
  /** Counts each client once, so it is not the sum of `periods`. */
  total: ClientCounts;
  topClients: FigureClient[];
}

export async function getClientsView(reader: BookReader, periods: readonly DateRange[]): Promise<ClientsView> {
  const totalRange = getTotalRange(periods);
  const rows = await reader.db.values<[number, number, number]>(sql`
    select period_index, count(*), count(*) filter (where ${IS_FIRST_VISIT})
    from (
      select period.key as period_index, client_id, min(local_start) as local_start
      from ${joinPeriodVisits([...periods, totalRange])} where ${IS_DONE} group by client_id, period.key
    ) as visit cross join clients as client on client.id = visit.client_id
    where not client.deleted group by period_index`);

  function getCounts(range: DateRange, index: number): ClientCounts {
    const [, clientCount = 0, newCount = 0] = rows.find(([periodIndex]) => periodIndex === index) ?? [];
    return { range, newCount, returningCount: clientCount - newCount };
  }

  return {
    periods: periods.map(getCounts),
    total: getCounts(totalRange, periods.length),
    topClients: await listFigureClients(reader, { kind: 'takings', range: totalRange }, TOP_CLIENT_COUNT),
  };
}
