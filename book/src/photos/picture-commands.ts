/** Saves forms that have a field for one picture. The picture and the other fields commit together. */
import type { PictureValue } from '@regulars/core/photos/photo.ts';
import type { Book } from '../book.ts';
import { updateClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { getProfile, updateProfile } from '../profile/profile.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { deletePhoto, writeWithPhoto, type StoredImage } from './photo-commands.ts';
import { photoCollection } from './tables.ts';

function writeWithPicture<Result>(
  book: Book,
  picture: PictureValue | undefined,
  work: (tx: BookTransaction) => Promise<Result>,
  replacePicture: (tx: BookTransaction, image: StoredImage | null, result: Result) => Promise<void>,
): Promise<Result> {
  if (picture === undefined || typeof picture === 'string') return book.write(work);

  async function saveAll(tx: BookTransaction, image: StoredImage | null): Promise<Result> {
    const result = await work(tx);
    await replacePicture(tx, image, result);
    return result;
  }
  return picture ? writeWithPhoto(book, picture, saveAll) : book.write((tx) => saveAll(tx, null));
}

async function replaceAvatar(tx: BookTransaction, image: StoredImage | null, clientId: string): Promise<void> {
  const previousId = (await findClient(tx, clientId))?.avatarPhotoId;
  if (previousId) await deletePhoto(tx, previousId);
  const avatarPhotoId = image && (await tx.insert(photoCollection, { ...image, kind: 'avatar', clientId }));
  await updateClient(tx, clientId, { avatarPhotoId });
}

async function replaceLogo(tx: BookTransaction, image: StoredImage | null): Promise<void> {
  const previousId = (await getProfile(tx)).logoPhotoId;
  if (previousId) await deletePhoto(tx, previousId);
  const logoPhotoId = image && (await tx.insert(photoCollection, { ...image, kind: 'logo' }));
  await updateProfile(tx, { logoPhotoId });
}

/** `saveClient` returns the client's id. An `avatar` that is `undefined` or a photo id is left unchanged. */
export function writeWithAvatar(
  book: Book,
  avatar: PictureValue | undefined,
  saveClient: (tx: BookTransaction) => Promise<string>,
): Promise<string> {
  return writeWithPicture(book, avatar, saveClient, replaceAvatar);
}

/** A `logo` that is `undefined` or a photo id is left unchanged. */
export function writeWithLogo(
  book: Book,
  logo: PictureValue | undefined,
  saveProfile: (tx: BookTransaction) => Promise<void>,
): Promise<void> {
  return writeWithPicture(book, logo, saveProfile, replaceLogo);
}
