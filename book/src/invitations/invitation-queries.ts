import { addDays, toInstant, type LocalDate } from '@regulars/core/time/local-time.ts';
import { sql } from 'drizzle-orm';
import { getDueOrder, hasPendingInvitation, isDue } from '../clients/due-queries.ts';
import { clients } from '../clients/tables.ts';
import type { BookReader } from '../store/database.ts';

export const INVITATION_COOLDOWN_DAYS = 14;

export interface InviteAllSelection {
  /** In the order of the due list. */
  clientIds: string[];
  /** Due clients left out because they were invited within the cooldown. */
  recentlyInvitedCount: number;
  /** Due clients left out because their invitation is in the outbox or still being sent. */
  pendingInvitationCount: number;
  /** Due clients left out because a past visit is still `booked`, so they may have come. */
  unmarkedVisitCount: number;
}

export async function getInviteAllSelection(
  { db }: BookReader,
  today: LocalDate,
  timezone: string,
): Promise<InviteAllSelection> {
  const cooldownStart = toInstant(addDays(today, 1 - INVITATION_COOLDOWN_DAYS), timezone);
  const exclusion = sql<'invited' | 'pending' | 'unmarked' | null>`case
    when exists (select 1 from invitations where client_id = clients.id and invited_at >= ${cooldownStart})
      then 'invited'
    when ${hasPendingInvitation()} then 'pending'
    when ${clients.lastBookedOn} is not null then 'unmarked'
  end`;
  const rows = await db
    .select({ id: clients.id, exclusion })
    .from(clients)
    .where(isDue(today))
    .orderBy(...getDueOrder(today));

  return {
    clientIds: rows.filter((row) => row.exclusion === null).map(({ id }) => id),
    recentlyInvitedCount: rows.filter((row) => row.exclusion === 'invited').length,
    pendingInvitationCount: rows.filter((row) => row.exclusion === 'pending').length,
    unmarkedVisitCount: rows.filter((row) => row.exclusion === 'unmarked').length,
  };
}
