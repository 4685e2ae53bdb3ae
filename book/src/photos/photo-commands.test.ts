import { addTestPhoto, createEncodedPhoto } from '../../../test/support/archive.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { addClient, deleteClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { getProfile } from '../profile/profile.ts';
import { website, WEBSITE_ID, websiteCollection } from '../website/tables.ts';
import { addGalleryPhoto, deletePhoto } from './photo-commands.ts';
import { findPhotoUri } from './photo-files.ts';
import { getPhotoPath } from './photo-paths.ts';
import { listClientPhotos, listPhotoIds, listVisitPhotos } from './photo-queries.ts';
import { writeWithAvatar, writeWithLogo } from './picture-commands.ts';

let book;
let clientId;

beforeEach(async () => {
  book = await openTestBook();
  clientId = await book.write((tx) => addClient(tx, { firstName: 'Ana' }));
});

test('the gallery lists the newest photo first', async () => {
  const firstId = await addTestPhoto(book, clientId);
  const secondId = await addTestPhoto(book, clientId);
  expect(await listClientPhotos(book, clientId)).toMatchObject([{ id: secondId }, { id: firstId }]);
});

test('a visit lists only its own photos', async () => {
  await addTestPhoto(book, clientId);
  const id = await addGalleryPhoto(book, { clientId, appointmentId: 'visit' }, createEncodedPhoto());
  expect(await listVisitPhotos(book, 'visit')).toMatchObject([{ id }]);
});

test('a photo for a deleted client is refused and leaves no file', async () => {
  await book.write((tx) => deleteClient(tx, clientId));
  await expect(addTestPhoto(book, clientId)).rejects.toThrow('This client has been deleted');
  expect(await book.files.listFiles('photos')).toEqual([]);
});

test('deleting a photo removes it from the website draft', async () => {
  const photoIds = [await addTestPhoto(book, clientId), await addTestPhoto(book, clientId)];
  await book.write((tx) => tx.insert(websiteCollection, { id: WEBSITE_ID, photoIds }));
  await book.write((tx) => deletePhoto(tx, photoIds[0]));
  expect(await book.db.select().from(website)).toMatchObject([{ photoIds: [photoIds[1]] }]);
});

test('the thumbnail is shown while the original is absent', async () => {
  const photoId = await addTestPhoto(book, clientId);
  await book.files.deleteFile(getPhotoPath(photoId, 'original'));
  expect(await findPhotoUri(book.files, photoId, 'original')).toContain(getPhotoPath(photoId, 'thumbnail'));
});

describe('a picture field', () => {
  const saveAvatar = (avatar) => writeWithAvatar(book, avatar, async () => clientId);

  test('a new avatar deletes the previous one', async () => {
    await saveAvatar(createEncodedPhoto('old'));
    await saveAvatar(createEncodedPhoto('new'));
    const { avatarPhotoId } = await findClient(book, clientId);
    expect(await listPhotoIds(book, { deleted: false })).toEqual([avatarPhotoId]);
  });

  test('an unchanged field keeps the avatar', async () => {
    await saveAvatar(createEncodedPhoto());
    await saveAvatar(undefined);
    expect((await findClient(book, clientId)).avatarPhotoId).not.toBeNull();
  });

  test('an avatar is not in the gallery', async () => {
    await saveAvatar(createEncodedPhoto());
    expect(await listClientPhotos(book, clientId)).toEqual([]);
  });

  test('removing the logo deletes its photo', async () => {
    await writeWithLogo(book, createEncodedPhoto(), async () => {});
    await writeWithLogo(book, null, async () => {});
    expect((await getProfile(book)).logoPhotoId).toBeNull();
    expect(await listPhotoIds(book, { deleted: false })).toEqual([]);
  });
});
