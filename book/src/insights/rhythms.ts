import { getRhythmDays, RHYTHM_SAMPLE_SIZE, toReturnInterval } from '@regulars/core/insights/rhythm.ts';
import { addMonths, type LocalDate } from '@regulars/core/time/local-time.ts';
import { sql, type SQL } from 'drizzle-orm';
import { isActiveClient } from '../clients/client-queries.ts';
import { clientCollection, type Client } from '../clients/tables.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { IS_DONE, PAID_AMOUNT } from './visit-sql.ts';

interface ClientHistory {
  visitCount: number;
  paid: number;
  rhythmDays: number | null;
}

type ReturnInterval = Pick<Client, 'id' | 'returnIntervalDays'>;

export interface RhythmSuggestion extends ReturnInterval, Pick<Client, 'firstName' | 'lastName' | 'avatarPhotoId'> {
  rhythmDays: number;
}

/** A JSON array with the day numbers of the client's latest done visits. */
function selectVisitDays(clientId: SQL | string): SQL {
  return sql`(
    select json_group_array(day_number) from (
      select distinct unixepoch(local_start) / 86400 as day_number from appointments
      where client_id = ${clientId} and status = 'done' order by local_start desc limit ${RHYTHM_SAMPLE_SIZE}))`;
}

export async function getClientHistory({ db }: BookReader, clientId: string): Promise<ClientHistory> {
  const [row] = await db.values<[number, number, string]>(sql`
    select count(*), total(${PAID_AMOUNT}), ${selectVisitDays(clientId)}
    from appointments as visit where client_id = ${clientId} and ${IS_DONE}`);
  const [visitCount = 0, paid = 0, daysJson = '[]'] = row ?? [];
  return { visitCount, paid, rhythmDays: getRhythmDays(JSON.parse(daysJson) as number[]) };
}

/** Returns the active clients seen in the last year whose rhythm differs from their return interval, by name. */
export async function listRhythmSuggestions({ db }: BookReader, today: LocalDate): Promise<RhythmSuggestion[]> {
  const rows = await db.values<[string, string, string, string | null, number, string]>(sql`
    select id, first_name, last_name, avatar_photo_id, return_interval_days, ${selectVisitDays(sql`clients.id`)}
    from clients where ${isActiveClient} and last_visit_on > ${addMonths(today, -12)} order by folded_name`);
  return rows.flatMap(([id, firstName, lastName, avatarPhotoId, returnIntervalDays, daysJson]) => {
    const rhythmDays = getRhythmDays(JSON.parse(daysJson) as number[]);
    if (rhythmDays === null || toReturnInterval(rhythmDays) === returnIntervalDays) return [];
    return { id, firstName, lastName, avatarPhotoId, returnIntervalDays, rhythmDays };
  });
}

export async function applyRhythms(tx: BookTransaction, suggestions: readonly RhythmSuggestion[]): Promise<void> {
  const patches = suggestions.map(({ id, rhythmDays }) => ({ id, returnIntervalDays: toReturnInterval(rhythmDays) }));
  await tx.updateMany(clientCollection, patches);
}

/** Undoes `applyRhythms` when it is given the same suggestions. */
export async function restoreIntervals(tx: BookTransaction, intervals: readonly ReturnInterval[]): Promise<void> {
  const patches = intervals.map(({ id, returnIntervalDays }) => ({ id, returnIntervalDays }));
  await tx.updateMany(clientCollection, patches);
}
