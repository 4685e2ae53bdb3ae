import { deriveId } from '@regulars/core/ids/derive-id.ts';
import { visitMessageSchema, type VisitMessage } from '@regulars/core/reminders/visit-message.ts';
import { getLatestStamp } from '@regulars/core/sync/record.ts';
import type { Stamp } from '@regulars/core/sync/stamp.ts';
import { toLocalDate } from '@regulars/core/time/local-time.ts';
import { and, eq, gt, gte, isNull, ne, sql } from 'drizzle-orm';
import { compact, isEqual } from 'es-toolkit';
import { appointments, type Appointment } from '../appointments/tables.ts';
import type { Book } from '../book.ts';
import { clients, type Client } from '../clients/tables.ts';
import { getProfile } from '../profile/profile.ts';
import type { Profile } from '../profile/tables.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { getWording, isKindEnabled, listSettingStamps, SETTING_FIELDS } from './reminder-settings.ts';
import { reminderOutbox } from './tables.ts';

/** Bounds how long one transaction keeps screens waiting. */
const BATCH_SIZE = 100;

interface StaleEntry {
  entry: typeof reminderOutbox.$inferSelect;
  visit: Appointment | null;
  client: Client | null;
  sourceVersion: string;
}

/** Includes visits that are not booked, because another phone may have scheduled their reminder. */
async function listUntrackedVisitIds({ db }: BookReader, profile: Profile, now: Date): Promise<string[]> {
  if (!profile.sendsReminders) return [];
  const rows = await db
    .select({ id: appointments.id })
    .from(appointments)
    .leftJoin(
      reminderOutbox,
      and(eq(reminderOutbox.appointmentId, appointments.id), eq(reminderOutbox.kind, 'reminder')),
    )
    .where(
      and(
        gte(appointments.localStart, toLocalDate(now, profile.timezone)),
        gt(appointments.startAt, now.toISOString()),
        isNull(reminderOutbox.appointmentId),
      ),
    )
    .limit(BATCH_SIZE);
  return rows.map(({ id }) => id);
}

/** Compares stamps in SQL, so that an edit loads only the entries that it affects. */
function listStaleEntries({ db }: BookReader, profile: Profile, limit: number): Promise<StaleEntry[]> {
  const settingValues = SETTING_FIELDS.map((field) => String(profile[field]));
  const settingsVersion = deriveId(...settingValues, ...listSettingStamps(profile));
  const sourceVersion = sql<string>`${settingsVersion}
    || ifnull(${appointments.stamp} || ${appointments.fieldStamps}, '')
    || ifnull(${clients.stamp} || ${clients.fieldStamps}, '')`;
  return db
    .select({ entry: reminderOutbox, visit: appointments, client: clients, sourceVersion })
    .from(reminderOutbox)
    .leftJoin(appointments, eq(appointments.id, reminderOutbox.appointmentId))
    .leftJoin(clients, eq(clients.id, appointments.clientId))
    .where(ne(reminderOutbox.sourceVersion, sourceVersion))
    .limit(limit);
}

function deriveMessage({ entry, visit, client }: StaleEntry, profile: Profile, locale: string): VisitMessage | null {
  if (!visit || visit.deleted || visit.status !== 'booked' || !client || client.deleted) return null;
  const isWebsiteConfirmation = entry.kind === 'confirmation' && visit.source === 'website';
  if (!isKindEnabled(profile, entry.kind) && !isWebsiteConfirmation) return null;
  const email = client.optOutEmail ? null : client.email;
  const phone = client.optOutText ? null : client.phone;
  if (!email && !phone) return null;

  const message: VisitMessage = {
    businessName: profile.businessName,
    timezone: profile.timezone,
    locale,
    preferredChannel: profile.visitMessageChannel,
    body: getWording(profile, entry.kind),
    clientId: client.id,
    firstName: client.firstName,
    email,
    phone,
    service: visit.service,
    startAt: visit.startAt,
    durationMin: visit.durationMin,
  };
  // The server refuses a whole batch for one invalid message, which would block every other entry.
  return visitMessageSchema.safeParse(message).data ?? null;
}

/** It includes the entry's own stamp, so that the server also accepts the older records of a restored archive. */
function deriveStamp({ entry, visit, client }: StaleEntry, profile: Profile): Stamp {
  const stamps = [...listSettingStamps(profile), ...compact([visit, client]).map(getLatestStamp)];
  return stamps.reduce((latest, stamp) => (stamp > latest ? stamp : latest), entry.stamp);
}

/** Returns the number of entries refreshed. */
async function refreshBatch(tx: BookTransaction, locale: string): Promise<number> {
  const profile = await getProfile(tx);
  const untrackedIds = await listUntrackedVisitIds(tx, profile, tx.now);
  const newEntries = untrackedIds.map((appointmentId) => ({ appointmentId, kind: 'reminder' as const }));
  if (newEntries.length > 0) await tx.db.insert(reminderOutbox).values(newEntries);

  const rows = (await listStaleEntries(tx, profile, BATCH_SIZE)).map((staleEntry) => {
    const { entry, sourceVersion } = staleEntry;
    const message = deriveMessage(staleEntry, profile, locale);
    const stamp = deriveStamp(staleEntry, profile);
    const isUnchanged = stamp === entry.stamp && isEqual(message, entry.message);
    return { ...entry, sourceVersion, stamp, message, acknowledgedBy: isUnchanged ? entry.acknowledgedBy : null };
  });
  if (rows.length === 0) return 0;
  await tx.db
    .insert(reminderOutbox)
    .values(rows)
    .onConflictDoUpdate({
      target: [reminderOutbox.appointmentId, reminderOutbox.kind],
      set: {
        sourceVersion: sql`excluded.source_version`,
        stamp: sql`excluded.stamp`,
        message: sql`excluded.message`,
        acknowledgedBy: sql`excluded.acknowledged_by`,
      },
    });
  return rows.length;
}

async function needsRefresh(book: Book): Promise<boolean> {
  const profile = await getProfile(book);
  if ((await listStaleEntries(book, profile, 1)).length > 0) return true;
  return (await listUntrackedVisitIds(book, profile, book.clock.now())).length > 0;
}

/**
 * Derives the outbox from the current book. It does not depend on what changed, so it also covers
 * imports, restores, pulled changes and a commit after which the app was killed.
 */
export async function refreshOutbox(book: Book, locale: string): Promise<void> {
  // Checked outside a transaction, because every commit makes the visible screen query again.
  let hasMore = await needsRefresh(book);
  while (hasMore) hasMore = (await book.write((tx) => refreshBatch(tx, locale))) === BATCH_SIZE;
}
