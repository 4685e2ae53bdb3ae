import { and, eq, gt } from 'drizzle-orm';
import { accountLinkState } from '../account/account-link.ts';
import { COLLECTIONS } from '../collections.ts';
import { profile, profileCollection } from '../profile/tables.ts';
import type { Collection } from '../store/collection.ts';
import type { BookReader } from '../store/database.ts';
import { getLiveIds, type Archive } from './open-archive.ts';
import { countRecords } from './record-counts.ts';

/** Values copied from the device's settings are stamped in 1970; see `createDeviceDefaultStamp`. */
const EARLIEST_EDIT_TIME = '1971';

export interface ReplacePlan {
  /**
   * - `overwrite`: the book is tied to no account, so its rows are dropped and the archive's keep their stamps.
   * - `merge`: the book is tied but empty, so the archive's stamps are kept and newer cloud data still wins.
   * - `edit`: the book is synced, so the differences are written as new edits, which reach every phone.
   */
  strategy: 'overwrite' | 'merge' | 'edit';
  /** False if the book holds nothing that the owner entered. */
  needsSafetyCopy: boolean;
}

export interface ReplacePreview extends ReplacePlan {
  /** The ids of the records that the archive lacks, by collection name. */
  removedIds: Record<string, string[]>;
  /** The number of other records that were edited after the archive was made. */
  revertedCount: number;
}

/** Tombstones count: a book whose records were all deleted needs new edits to revive them. */
async function hasRecordsBesidesProfile(reader: BookReader): Promise<boolean> {
  for (const collection of COLLECTIONS) {
    if (collection !== profileCollection && (await countRecords(reader, collection)) > 0) return true;
  }
  return false;
}

export async function planReplace(reader: BookReader): Promise<ReplacePlan> {
  const hasRecords = await hasRecordsBesidesProfile(reader);
  const isProfileEdited =
    (await countRecords(reader, profileCollection, gt(profile.updatedAt, EARLIEST_EDIT_TIME))) > 0;
  const needsSafetyCopy = hasRecords || isProfileEdited;
  if (!(await accountLinkState.read(reader))) return { strategy: 'overwrite', needsSafetyCopy };
  return { strategy: hasRecords ? 'edit' : 'merge', needsSafetyCopy };
}

async function listLiveIds({ db }: BookReader, { table }: Collection, updatedAfter = ''): Promise<string[]> {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.deleted, false), gt(table.updatedAt, updatedAfter)));
  return rows.map(({ id }) => id as string);
}

/** Returns the ids of the book's live records that are absent or deleted in `archive`. */
export async function listRemovedIds(reader: BookReader, archive: Archive, collection: Collection): Promise<string[]> {
  const archivedIds = getLiveIds(archive, collection);
  return (await listLiveIds(reader, collection)).filter((id) => !archivedIds.has(id));
}

/** Describes what "replace" would do, without changing anything. */
export async function previewReplace(reader: BookReader, archive: Archive): Promise<ReplacePreview> {
  const preview: ReplacePreview = { ...(await planReplace(reader)), removedIds: {}, revertedCount: 0 };
  for (const collection of COLLECTIONS) {
    const archivedIds = getLiveIds(archive, collection);
    const editedIds = await listLiveIds(reader, collection, archive.manifest.createdAt);
    preview.revertedCount += editedIds.filter((id) => archivedIds.has(id)).length;
    preview.removedIds[collection.name] = await listRemovedIds(reader, archive, collection);
  }
  return preview;
}
