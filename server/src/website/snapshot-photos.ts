import { randomUUID } from 'node:crypto';
import { PHOTO_FILES_COLLECTION } from '@regulars/core/sync/photo-files.ts';
import { listImageIds, retainImages, type WebsiteContent } from '@regulars/core/website/website-content.ts';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { Database, Transaction } from '../database/connection.ts';
import { loadRecords } from '../sync/record-storage.ts';
import { websitePreviews, websites } from './tables.ts';

/** Returns `content` without the images that are deleted or not uploaded. */
export async function retainUploadedImages(
  db: Database,
  ownerId: string,
  content: WebsiteContent,
): Promise<WebsiteContent> {
  const imageIds = listImageIds(content);
  const availability = await loadRecords(db, ownerId, PHOTO_FILES_COLLECTION, imageIds);
  const uploadedIds = imageIds.filter((imageId) => availability.get(imageId)?.record.fields.original === true);
  return retainImages(content, uploadedIds);
}

/** Removes deleted photos from the published snapshot and ends the preview. `tx` must hold the owner's lock. */
export async function removeWebsitePhotos(
  tx: Transaction,
  ownerId: string,
  photoIds: readonly string[],
): Promise<void> {
  await tx.delete(websitePreviews).where(eq(websitePreviews.ownerId, ownerId));
  const [site] = await tx.select().from(websites).where(eq(websites.ownerId, ownerId));
  if (!site) return;
  const content = retainImages(site.content, difference(listImageIds(site.content), photoIds));
  await tx.update(websites).set({ content, revision: randomUUID() }).where(eq(websites.ownerId, ownerId));
}
