import { and, asc, desc, eq, sql } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import { photos, type Photo } from './tables.ts';

export type PhotoListItem = Pick<Photo, 'id' | 'caption'>;

const listItemColumns = { id: photos.id, caption: photos.caption };

/** Returns `null` if the photo does not exist or is deleted. */
export async function findPhoto({ db }: BookReader, photoId: string): Promise<Photo | null> {
  const photo = await db.select().from(photos).where(eq(photos.id, photoId)).get();
  return photo && !photo.deleted ? photo : null;
}

export async function listPhotoIds({ db }: BookReader, { deleted }: { deleted: boolean }): Promise<string[]> {
  const rows = await db.select({ id: photos.id }).from(photos).where(eq(photos.deleted, deleted));
  return rows.map(({ id }) => id);
}

/** Returns a client's gallery, newest first. */
export function listClientPhotos({ db }: BookReader, clientId: string): Promise<PhotoListItem[]> {
  return db
    .select(listItemColumns)
    .from(photos)
    .where(and(eq(photos.clientId, clientId), eq(photos.kind, 'gallery')))
    .orderBy(desc(photos.takenAt), desc(photos.stamp));
}

/** Returns the photos of a visit, oldest first. */
export function listVisitPhotos({ db }: BookReader, appointmentId: string): Promise<PhotoListItem[]> {
  return db
    .select(listItemColumns)
    .from(photos)
    .where(eq(photos.appointmentId, appointmentId))
    .orderBy(asc(photos.takenAt), asc(photos.stamp));
}

/** Returns the tags of all photos, most used first. */
export async function listPhotoTags({ db }: BookReader): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    select tag.value from ${photos}, json_each(${photos.tags}) as tag
    group by tag.value order by count(*) desc, tag.value`);
  return rows.map(([tag]) => tag);
}
