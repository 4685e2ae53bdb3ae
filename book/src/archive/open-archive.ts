import { isTombstone, syncRecordSchema } from '@regulars/core/sync/record.ts';
import { noop, sum } from 'es-toolkit';
import { z } from 'zod';
import { COLLECTIONS } from '../collections.ts';
import type { FileReader } from '../files/file-store.ts';
import { archivedMessageSchema } from '../messages/message-archive.ts';
import { getPhotoPath, getPhotoPaths } from '../photos/photo-paths.ts';
import { photoCollection } from '../photos/tables.ts';
import { PROFILE_ID, profileCollection } from '../profile/tables.ts';
import type { Collection } from '../store/collection.ts';
import { findInvalidField } from '../store/record-mapping.ts';
import { ArchiveError } from './archive-error.ts';
import { MESSAGES_SECTION } from './archive-format.ts';
import { createStepReporter, type ProgressListener } from './archive-progress.ts';
import { createArchiveReader, type ArchiveReader } from './archive-reader.ts';

const recordPageSchema = z.array(syncRecordSchema);
export const messagePageSchema = z.array(archivedMessageSchema);

/** An archive whose every record and photo has been verified. */
export interface Archive extends ArchiveReader {
  /** The ids of the records that are not tombstones, by collection name. */
  liveIds: ReadonlyMap<string, ReadonlySet<string>>;
}

export function getLiveIds({ liveIds }: Archive, collection: Collection): ReadonlySet<string> {
  return liveIds.get(collection.name) ?? new Set();
}

/** Counts the photos whose original was not on the phone that made the archive. */
export function countMissingOriginals(archive: Archive): number {
  const photoIds = [...getLiveIds(archive, photoCollection)];
  return photoIds.filter((photoId) => !archive.hasEntry(getPhotoPath(photoId, 'original'))).length;
}

/** Restoring only the known sections would silently drop the others. */
function verifySections({ manifest }: ArchiveReader): void {
  const knownSections = new Set([MESSAGES_SECTION, ...COLLECTIONS.map(({ name }) => name)]);
  for (const [section, pageCount] of Object.entries(manifest.pageCounts)) {
    if (pageCount > 0 && !knownSections.has(section)) throw new ArchiveError('newer');
  }
}

/** Returns the ids of the live records. */
async function verifyCollection(
  reader: ArchiveReader,
  collection: Collection,
  reportStep: () => Promise<void>,
): Promise<Set<string>> {
  const liveIds = new Set<string>();
  let previousId = '';
  await reader.forEachPage(collection.name, async (page) => {
    const records = recordPageSchema.safeParse(page);
    if (!records.success) throw new ArchiveError('damaged');
    for (const record of records.data) {
      // Ascending order rules out duplicate ids.
      if (record.id <= previousId || findInvalidField(collection, record)) throw new ArchiveError('damaged');
      previousId = record.id;
      if (!isTombstone(record)) liveIds.add(record.id);
    }
    await reportStep();
  });
  return liveIds;
}

function verifyMessages(reader: ArchiveReader, reportStep: () => Promise<void>): Promise<void> {
  return reader.forEachPage(MESSAGES_SECTION, async (page) => {
    if (!messagePageSchema.safeParse(page).success) throw new ArchiveError('damaged');
    await reportStep();
  });
}

async function verifyPhotos(archive: Archive, reportStep: () => Promise<void>): Promise<void> {
  const names = [...getLiveIds(archive, photoCollection)].flatMap(getPhotoPaths).filter(archive.hasEntry);
  if (names.length !== archive.manifest.photoFileCount) throw new ArchiveError('damaged');
  for (const name of names) {
    await archive.readEntry(name);
    await reportStep();
  }
}

/** Reads `file` to its end and rejects with an `ArchiveError` if it cannot be restored. The caller closes `file`. */
export async function openArchive(file: FileReader, onProgress: ProgressListener = noop): Promise<Archive> {
  const reader = await createArchiveReader(file);
  verifySections(reader);
  const { pageCounts, photoFileCount } = reader.manifest;
  const reportStep = createStepReporter('verify', sum(Object.values(pageCounts)) + photoFileCount, onProgress);

  const liveIds = new Map<string, Set<string>>();
  for (const collection of COLLECTIONS)
    liveIds.set(collection.name, await verifyCollection(reader, collection, reportStep));
  const archive = { ...reader, liveIds };
  if (!getLiveIds(archive, profileCollection).has(PROFILE_ID)) throw new ArchiveError('damaged');
  await verifyMessages(archive, reportStep);
  await verifyPhotos(archive, reportStep);
  return archive;
}
