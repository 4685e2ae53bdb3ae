import type { DateRange } from '@regulars/core/time/local-time.ts';
import { sql, type SQL } from 'drizzle-orm';
import type { Client } from '../clients/tables.ts';
import { getProfile } from '../profile/profile.ts';
import { isInList, type BookReader } from '../store/database.ts';
import {
  COMBINED_SERVICE_ITEMS,
  HAS_REBOOKED,
  IS_DONE,
  IS_FIRST_VISIT,
  IS_NO_SHOW,
  IS_REBOOKABLE,
  isInRange,
  isWonBack,
  PAID_AMOUNT,
} from './visit-sql.ts';

export type FigureKind =
  'takings' | 'tips' | 'unpaid' | 'seen' | 'new' | 'returning' | 'rebooked' | 'notRebooked' | 'noShow' | 'wonBack';

/** Identifies the visits that a number or a bar in Insights counts. */
export type Figure = { range: DateRange } & (
  { kind: FigureKind } | { kind: 'service'; name: string; groupKeys: string[] }
);

interface VisitTotal {
  visitCount: number;
  /** Tips for `tips`, the amount owed for `unpaid`, 0 for `service`, and takings for any other figure. */
  amount: number;
}

export type FigureClient = Pick<Client, 'id' | 'firstName' | 'lastName' | 'avatarPhotoId'> & VisitTotal;

interface FigureSummary {
  clientCount: number;
  /** Without archived clients, whom a group message leaves out. */
  recipientIds: string[];
  total: VisitTotal;
  /** The part of `total` that belongs to deleted clients. */
  unnamed: VisitTotal;
}

function selectNewClientIds(range: DateRange): SQL {
  return sql`(
    select client.id from appointments as visit cross join clients as client on client.id = visit.client_id
    where ${isInRange(range)} and ${IS_DONE} and ${IS_FIRST_VISIT})`;
}

function buildVisitCondition(figure: Figure, timezone: string): SQL {
  const { range } = figure;
  const isDoneInRange = sql`${isInRange(range)} and ${IS_DONE}`;
  switch (figure.kind) {
    case 'takings':
    case 'seen':
      return isDoneInRange;
    case 'tips':
      return sql`${isDoneInRange} and visit.tip > 0`;
    case 'unpaid':
      return sql`${isDoneInRange} and visit.payment_method = 'unpaid'`;
    case 'service':
      return sql`${isDoneInRange} and ${isInList(sql`visit.service || ${COMBINED_SERVICE_ITEMS}`, figure.groupKeys)}`;
    case 'new':
      return sql`${isDoneInRange} and visit.client_id in ${selectNewClientIds(range)}`;
    case 'returning':
      return sql`${isDoneInRange} and visit.client_id not in ${selectNewClientIds(range)}`;
    case 'rebooked':
      return sql`${isInRange(range)} and ${IS_REBOOKABLE} and ${HAS_REBOOKED}`;
    case 'notRebooked':
      return sql`${isInRange(range)} and ${IS_REBOOKABLE} and not ${HAS_REBOOKED}`;
    case 'noShow':
      return sql`${isInRange(range)} and ${IS_NO_SHOW}`;
    case 'wonBack':
      return isWonBack(range, timezone);
  }
}

function selectAmount({ kind }: Figure): SQL {
  // A visit's price can cover several services, so it would overstate the takings of one.
  if (kind === 'service') return sql`0`;
  if (kind === 'tips') return sql`visit.tip`;
  return kind === 'unpaid' ? sql`visit.price` : PAID_AMOUNT;
}

/** The unary plus stops SQLite from scanning the whole client index to avoid a sort. */
function selectClientTotals(figure: Figure, timezone: string): SQL {
  return sql`(
    select client_id, count(*) as visit_count, total(${selectAmount(figure)}) as amount
    from appointments as visit where ${buildVisitCondition(figure, timezone)} group by +client_id)`;
}

/** Returns the clients that `figure` counts, highest amount first, without deleted ones. */
export async function listFigureClients(reader: BookReader, figure: Figure, limit: number): Promise<FigureClient[]> {
  const { timezone } = await getProfile(reader);
  const rows = await reader.db.values<[string, string, string, string | null, number, number]>(sql`
    select id, first_name, last_name, avatar_photo_id, visit_count, amount
    from ${selectClientTotals(figure, timezone)} cross join clients on id = client_id
    where not deleted order by amount desc, visit_count desc, folded_name limit ${limit}`);
  return rows.map(([id, firstName, lastName, avatarPhotoId, visitCount, amount]) => ({
    id,
    firstName,
    lastName,
    avatarPhotoId,
    visitCount,
    amount,
  }));
}

export async function getFigureSummary(reader: BookReader, figure: Figure): Promise<FigureSummary> {
  const { timezone } = await getProfile(reader);
  const [row] = await reader.db.values<[number, string, number, number, number, number]>(sql`
    select count(id), json_group_array(id order by amount desc) filter (where not archived),
      total(visit_count), total(amount),
      total(visit_count) filter (where id is null), total(amount) filter (where id is null)
    from ${selectClientTotals(figure, timezone)} left join clients on id = client_id and not deleted`);
  const [clientCount = 0, idsJson = '[]', visitCount = 0, amount = 0, unnamedVisitCount = 0, unnamedAmount = 0] =
    row ?? [];
  return {
    clientCount,
    recipientIds: JSON.parse(idsJson) as string[],
    total: { visitCount, amount },
    unnamed: { visitCount: unnamedVisitCount, amount: unnamedAmount },
  };
}
