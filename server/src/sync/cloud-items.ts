/** Converts stored records to the flat form that the list routes return. */
import { CLOUD_COPY_DEFAULTS, type CloudItem, type ListedCollection } from '@regulars/core/sync/cloud-copy-routes.ts';
import { getPhotoUrlPath, PHOTO_FILES_COLLECTION } from '@regulars/core/sync/photo-files.ts';
import { getUpdatedAt, isTombstone, type SyncRecord } from '@regulars/core/sync/record.ts';
import { toInstant } from '@regulars/core/time/local-time.ts';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Database } from '../database/connection.ts';
import { getCloudProfile } from './cloud-queries.ts';
import { listChildRecords, listRecords, loadRecords } from './record-storage.ts';

/** A member of a set is a boolean field named `<set>:<member>`. */
const MEMBER_KEY_PATTERN = /^(\w+):(.*)$/s;
const localDateSchema = z.iso.date();

type FieldDeriver = (db: Database, ownerId: string, items: CloudItem[]) => Promise<CloudItem[]>;

function flattenRecord(collection: ListedCollection, record: SyncRecord): CloudItem {
  const scalars = new Map<string, unknown>();
  const sets = new Map<string, string[]>();
  for (const [key, value] of Object.entries(record.fields)) {
    const [, setName, member = ''] = MEMBER_KEY_PATTERN.exec(key) ?? [];
    if (!setName) scalars.set(key, value);
    else if (value && sets.has(setName)) sets.get(setName)?.push(member);
    else if (value) sets.set(setName, [member]);
  }
  return {
    ...CLOUD_COPY_DEFAULTS[collection],
    ...Object.fromEntries(scalars),
    ...Object.fromEntries(sets),
    id: record.id,
    updatedAt: getUpdatedAt(record),
    deleted: isTombstone(record),
  };
}

async function loadChildItems(
  db: Database,
  ownerId: string,
  collection: ListedCollection,
  parents: readonly CloudItem[],
): Promise<CloudItem[]> {
  const parentIds = parents.map(({ id }) => id);
  return (await listChildRecords(db, ownerId, collection, parentIds)).map((record) =>
    flattenRecord(collection, record),
  );
}

const deriveClientFields: FieldDeriver = async (db, ownerId, clients) => {
  const { timezone } = await getCloudProfile(db, ownerId);
  const doneVisits = (await loadChildItems(db, ownerId, 'appointments', clients)).filter(
    ({ status }) => status === 'done',
  );
  const visitsByClientId = Map.groupBy(doneVisits, ({ clientId }) => clientId);

  return clients.map((client) => {
    const { id, avatarPhotoId, recordedLastVisitOn } = client;
    const visitTimes = client.deleted ? [] : (visitsByClientId.get(id) ?? []).map(({ startAt }) => startAt);
    const recordedDate = localDateSchema.safeParse(recordedLastVisitOn).data;
    if (recordedDate) visitTimes.push(toInstant(recordedDate, timezone));
    const photoUri = typeof avatarPhotoId === 'string' ? getPhotoUrlPath(ownerId, avatarPhotoId, 'original') : null;
    return { ...client, lastVisitAt: visitTimes.sort().at(-1) ?? null, photoUri };
  });
};

const deriveNoteFields: FieldDeriver = async (db, ownerId, notes) => {
  const listItems = sortBy(await loadChildItems(db, ownerId, 'noteItems', notes), ['order', 'id']);
  const itemsByNoteId = Map.groupBy(listItems, ({ noteId }) => noteId);
  return notes.map((note) => ({
    ...note,
    items: (itemsByNoteId.get(note.id) ?? []).map(({ id, text, qty, checked }, order) => ({
      id,
      text,
      qty,
      checked,
      order,
    })),
  }));
};

const derivePhotoFields: FieldDeriver = async (db, ownerId, photos) => {
  const photoIds = photos.map(({ id }) => id);
  const filesById = await loadRecords(db, ownerId, PHOTO_FILES_COLLECTION, photoIds);
  const websitePhotoIds = (await listRecords(db, ownerId, 'website', '', 1)).flatMap(({ fields }) => fields.photoIds);
  return photos.map((photo) => ({
    ...photo,
    remotePath: filesById.get(photo.id)?.record.fields.original ? getPhotoUrlPath(ownerId, photo.id, 'original') : null,
    showOnWebsite: !photo.deleted && websitePhotoIds.includes(photo.id),
  }));
};

const FIELD_DERIVERS: Partial<Record<ListedCollection, FieldDeriver>> = {
  clients: deriveClientFields,
  notes: deriveNoteFields,
  photos: derivePhotoFields,
};

export async function toCloudItems(
  db: Database,
  ownerId: string,
  collection: ListedCollection,
  records: readonly SyncRecord[],
): Promise<CloudItem[]> {
  const items = records.map((record) => flattenRecord(collection, record));
  return (await FIELD_DERIVERS[collection]?.(db, ownerId, items)) ?? items;
}
