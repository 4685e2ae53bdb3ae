import type { AppointmentStatus } from '@regulars/core/appointments/appointment.ts';
import { sql, type SQL } from 'drizzle-orm';
import { appointments } from '../appointments/tables.ts';
import { isInList } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { clients } from './tables.ts';

function selectLatestVisitDate(status: AppointmentStatus): SQL {
  return sql`(
    select substr(max(${appointments.localStart}), 1, 10) from ${appointments}
    where ${appointments.clientId} = ${clients.id} and ${appointments.status} = ${status})`;
}

/** Recomputes the derived columns that let the due list be read from one index. */
export async function refreshVisitSummaries(
  tx: BookTransaction,
  clientIds: ReadonlySet<string> | 'all',
): Promise<void> {
  const lastVisitOn = sql`nullif(max(ifnull(${clients.recordedLastVisitOn}, ''), ifnull(${selectLatestVisitDate('done')}, '')), '')`;
  await tx.db
    .update(clients)
    .set({ lastVisitOn, lastBookedOn: selectLatestVisitDate('booked') })
    .where(clientIds === 'all' ? undefined : isInList(clients.id, clientIds));
}
