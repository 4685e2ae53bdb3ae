import type { ClientName } from '@regulars/core/clients/client-name.ts';
import { addMonths, toLocalDate, type LocalDate } from '@regulars/core/time/local-time.ts';
import { asc, count, eq, min } from 'drizzle-orm';
import { appointmentCollection } from '../appointments/tables.ts';
import { clientCollection, clients } from '../clients/tables.ts';
import { noteCollection } from '../notes/tables.ts';
import { photoCollection, photos } from '../photos/tables.ts';
import { getProfile } from '../profile/profile.ts';
import { isInList, type BookReader } from '../store/database.ts';
import { lastExportState } from './archive-state.ts';
import { countLiveRecords } from './record-counts.ts';

interface ExportSummary {
  /** By collection name. */
  recordCounts: Record<string, number>;
  lastExportOn: LocalDate | null;
}

export interface ClientPhotoCount {
  /** Null for the logo. */
  client: ClientName | null;
  photoCount: number;
}

async function findLastExportDate(reader: BookReader): Promise<LocalDate | null> {
  const lastExportAt = await lastExportState.read(reader);
  return lastExportAt && toLocalDate(lastExportAt, (await getProfile(reader)).timezone);
}

async function findFirstClientDate(reader: BookReader): Promise<LocalDate | null> {
  const row = await reader.db
    .select({ createdAt: min(clients.createdAt) })
    .from(clients)
    .get();
  return row?.createdAt ? toLocalDate(row.createdAt, (await getProfile(reader)).timezone) : null;
}

export async function getExportSummary(reader: BookReader): Promise<ExportSummary> {
  const recordCounts: Record<string, number> = {};
  for (const collection of [clientCollection, appointmentCollection, photoCollection, noteCollection])
    recordCounts[collection.name] = await countLiveRecords(reader, collection);
  return { recordCounts, lastExportOn: await findLastExportDate(reader) };
}

/** Returns `null` until a month after the last export or, if there is none, after the first client was added. */
export async function findOverdueExport(
  reader: BookReader,
  today: LocalDate,
): Promise<{ lastExportOn: LocalDate | null } | null> {
  const lastExportOn = await findLastExportDate(reader);
  const startDate = lastExportOn ?? (await findFirstClientDate(reader));
  return startDate && addMonths(startDate, 1) <= today ? { lastExportOn } : null;
}

/** Returns one row per client, in name order. */
export function countPhotosByClient({ db }: BookReader, photoIds: readonly string[]): Promise<ClientPhotoCount[]> {
  return db
    .select({ client: { firstName: clients.firstName, lastName: clients.lastName }, photoCount: count() })
    .from(photos)
    .leftJoin(clients, eq(clients.id, photos.clientId))
    .where(isInList(photos.id, photoIds))
    .groupBy(photos.clientId)
    .orderBy(asc(clients.foldedName));
}
