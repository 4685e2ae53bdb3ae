import { UserError } from '@regulars/core/errors/user-error.ts';
import type { EncodedPhoto } from '@regulars/core/photos/photo.ts';
import { resolveMergedClientId } from '../clients/cascade-deletions.ts';
import { findClient } from '../clients/client-queries.ts';
import type { Book } from '../book.ts';
import { runWithFileLock } from '../files/file-lock.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { website, websiteCollection } from '../website/tables.ts';
import { writePhotoFile } from './photo-files.ts';
import { getPhotoPaths, PHOTO_VARIANTS } from './photo-paths.ts';
import { photoCollection, type Photo } from './tables.ts';

export type StoredImage = Pick<Photo, 'id' | 'width' | 'height' | 'takenAt'>;

export interface GalleryTarget {
  clientId: string;
  appointmentId?: string;
}

/** Writes the files of `photo`, then runs the transaction that inserts its row. A failure deletes the files. */
export function writeWithPhoto<Result>(
  book: Book,
  photo: EncodedPhoto,
  work: (tx: BookTransaction, image: StoredImage) => Promise<Result>,
): Promise<Result> {
  const id = book.createId();
  const { width, height } = photo;
  return runWithFileLock(book.files, async () => {
    try {
      for (const variant of PHOTO_VARIANTS) await writePhotoFile(book.files, id, variant, photo[variant]);
      return await book.write((tx) => work(tx, { id, width, height, takenAt: tx.now.toISOString() }));
    } catch (error) {
      for (const path of getPhotoPaths(id)) await book.files.deleteFile(path);
      throw error;
    }
  });
}

export function addGalleryPhoto(book: Book, target: GalleryTarget, photo: EncodedPhoto): Promise<string> {
  return writeWithPhoto(book, photo, async (tx, image) => {
    const client = await findClient(tx, await resolveMergedClientId(tx, target.clientId));
    if (!client) throw new UserError('This client has been deleted, so the photo was not saved.');
    return tx.insert(photoCollection, { ...image, clientId: client.id, appointmentId: target.appointmentId ?? null });
  });
}

export function updatePhoto(
  tx: BookTransaction,
  photoId: string,
  patch: Partial<Pick<Photo, 'caption' | 'tags'>>,
): Promise<void> {
  return tx.update(photoCollection, photoId, patch);
}

/** Also removes the photo from the website draft. `startFileCleanup` deletes its files after the commit. */
export async function deletePhoto(tx: BookTransaction, photoId: string): Promise<void> {
  await tx.delete(photoCollection, [photoId]);
  const drafts = await tx.db.select({ id: website.id, photoIds: website.photoIds }).from(website);
  await tx.updateMany(
    websiteCollection,
    drafts.map(({ id, photoIds }) => ({ id, photoIds: photoIds.filter((chosenId) => chosenId !== photoId) })),
  );
}
