import { deleteClient } from '@regulars/book/clients/client-commands.ts';
import { getPhotoUrlPath, MAX_PHOTO_BYTES } from '@regulars/core/sync/photo-files.ts';
import { getPhotoFilePath } from '@regulars/server/photos/photo-files.ts';
import { retry } from 'es-toolkit';
import { createApiClient, createTestOwner, updateOwner } from '../support/backend.ts';
import { addPhoto, createImage, PHOTO } from './support/photo-fixture.ts';
import { backend, owner, phoneA } from './support/sync-fixture.ts';

let photoId;
beforeEach(async () => {
  photoId = await addPhoto(phoneA);
  await phoneA.sync();
});

const getPath = (id = photoId) => getPhotoUrlPath(owner.ownerId, id, 'thumbnail');
const uploadFile = (bytes, id) => owner.api.uploadFile(getPath(id), bytes, 'image/jpeg');
const readStoredFile = (id = photoId) =>
  backend.server.context.files.readFile(getPhotoFilePath(owner.ownerId, id, 'thumbnail'));

test.each([
  ['an SVG', 'invalid_request', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>')],
  ['a truncated JPEG', 'invalid_request', () => PHOTO.original.subarray(0, PHOTO.original.length / 2)],
  ['too many pixels', 'invalid_request', () => createImage(7100).jpeg({ optimiseCoding: false }).toBuffer()],
  ['too many bytes', 'payload_too_large', () => Buffer.concat([PHOTO.thumbnail], MAX_PHOTO_BYTES.thumbnail + 1)],
])('an upload of %s is refused', async (_label, code, createBytes) => {
  await expect(uploadFile(await createBytes())).rejects.toMatchObject({ code });
});

test('an upload for an unknown photo leaves no file', async () => {
  await expect(uploadFile(PHOTO.thumbnail, 'unknown')).rejects.toMatchObject({ code: 'not_found' });
  expect(await readStoredFile('unknown')).toBeUndefined();
});

test('a photo id with a path separator is refused', async () => {
  await expect(uploadFile(PHOTO.thumbnail, '..%2Fother')).rejects.toMatchObject({ code: 'invalid_request' });
});

test('an upload needs a tier', async () => {
  await updateOwner(backend, owner.ownerId, { tier: 'none' });
  await expect(uploadFile(PHOTO.thumbnail)).rejects.toMatchObject({ code: 'plan_required' });
});

test('a file is served to its owner alone', async () => {
  await uploadFile(PHOTO.thumbnail);
  const otherOwner = await createTestOwner(backend);
  await expect(otherOwner.api.downloadFile(getPath())).rejects.toMatchObject({ code: 'forbidden' });
  await expect(createApiClient(backend).downloadFile(getPath())).rejects.toMatchObject({ code: 'unauthorized' });
});

test('deleting a client removes the files of their photos from the server', async () => {
  await uploadFile(PHOTO.thumbnail);
  await phoneA.runCommand(deleteClient, 'ana');
  await phoneA.sync();
  await expect(owner.api.downloadFile(getPath())).rejects.toMatchObject({ code: 'not_found' });
  await retry(async () => expect(await readStoredFile()).toBeUndefined(), { retries: 200, delay: 100 });
});
