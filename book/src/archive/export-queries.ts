import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { addMonths, toLocalDate, type LocalDate } from '@regulars/core/time/local-time.ts';
import { asc, eq, min } from 'drizzle-orm';
import { appointmentCollection } from '../appointments/tables.ts';
import type { Book } from '../book.ts';
import { clientCollection, clients } from '../clients/tables.ts';
import { noteCollection } from '../notes/tables.ts';
import { getPhotoPath, PHOTO_DIRECTORY } from '../photos/photo-paths.ts';
import { photoCollection, photos } from '../photos/tables.ts';
import { getProfile } from '../profile/profile.ts';
import type { BookReader } from '../store/database.ts';
import { lastExportState } from './archive-state.ts';
import { countLiveRecords } from './record-counts.ts';

interface ExportSummary {
  /** By collection name. */
  recordCounts: Record<string, number>;
  lastExportOn: LocalDate | null;
}

export interface MissingOriginal {
  photoId: string;
  /** Null for the logo. */
  clientName: string | null;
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

/** Returns the photos whose original is not on this phone, in client name order. */
export async function listMissingOriginals({ db, files }: Book): Promise<MissingOriginal[]> {
  const rows = await db
    .select({ photoId: photos.id, client: { firstName: clients.firstName, lastName: clients.lastName } })
    .from(photos)
    .leftJoin(clients, eq(clients.id, photos.clientId))
    .where(eq(photos.deleted, false))
    .orderBy(asc(clients.foldedName));
  const paths = new Set((await files.listFiles(PHOTO_DIRECTORY)).map((name) => `${PHOTO_DIRECTORY}/${name}`));
  return rows
    .filter(({ photoId }) => !paths.has(getPhotoPath(photoId, 'original')))
    .map(({ photoId, client }) => ({ photoId, clientName: client && formatClientName(client) }));
}
