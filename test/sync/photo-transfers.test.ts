import { jest } from '@jest/globals';
import { transferPhotos } from '@regulars/app/features/sync/photo-transfers.ts';
import { createSyncService } from '@regulars/app/features/sync/sync-service.ts';
import { createObservable } from '@regulars/app/state/observable.ts';
import { getPhotoPath } from '@regulars/book/photos/photo-paths.ts';
import { listPendingUploads } from '@regulars/book/sync/photo-uploads.ts';
import { photosOnMobileDataState } from '@regulars/book/sync/sync-state.ts';
import { getOwnerDirectory } from '@regulars/server/files/file-store.ts';
import { updateOwner } from '../support/backend.ts';
import { backUpCloudCopy } from './support/cloud-backup.ts';
import { addPhoto, PHOTO } from './support/photo-fixture.ts';
import { backend, owner, phoneA, phoneB } from './support/sync-fixture.ts';

let photoId;
let crashReporter;
beforeEach(async () => {
  photoId = await addPhoto(phoneA);
  crashReporter = { reportError: jest.fn() };
});

const createDependencies = (phone, network) => ({ ...phone, crashReporter, network: createObservable(network) });
const createService = (phone, network) => createSyncService(createDependencies(phone, network));
const readOriginal = ({ book }) => book.files.readFile(getPhotoPath(photoId, 'original'));
const deleteServerFiles = () => backend.server.context.files.deleteDirectory(getOwnerDirectory(owner.ownerId));

async function syncWithPhotos(phone, network = 'wifi') {
  const service = createService(phone, network);
  await service.syncNow();
  await transferPhotos(createDependencies(phone, network), service, new AbortController().signal);
}

/** Collects the variant of each file request. They fail once `maxFileCount` have succeeded. */
function recordFileRequests(phone, maxFileCount = Infinity) {
  const variants = [];
  phone.fetch = async (url, init) => {
    if (url.includes('/photos/')) {
      if (variants.length === maxFileCount) throw new TypeError('Network request failed');
      variants.push(url.split('/').at(-1));
    }
    return fetch(url, init);
  };
  return variants;
}

test('a photo reaches the other phone byte for byte', async () => {
  await syncWithPhotos(phoneA);
  await syncWithPhotos(phoneB);
  expect(await readOriginal(phoneB)).toEqual(PHOTO.original);
});

test('photos do not upload on mobile data by default', async () => {
  const variants = recordFileRequests(phoneA);
  await syncWithPhotos(phoneA, 'mobile');
  expect(variants).toEqual([]);
});

test('photos upload on mobile data once the owner allows it', async () => {
  await phoneA.runCommand(photosOnMobileDataState.write, true);
  await syncWithPhotos(phoneA, 'mobile');
  expect(await listPendingUploads(phoneA.book)).toEqual([]);
});

test('uploadPhotos uploads only the given photos on mobile data', async () => {
  await createService(phoneA, 'mobile').uploadPhotos([await addPhoto(phoneA)]);
  expect(await listPendingUploads(phoneA.book)).toMatchObject([{ photoId }, { photoId }]);
});

test('an interrupted upload continues with the remaining files', async () => {
  recordFileRequests(phoneA, 1);
  await expect(syncWithPhotos(phoneA)).rejects.toMatchObject({ code: 'unreachable' });
  const variants = recordFileRequests(phoneA);
  await syncWithPhotos(phoneA);
  expect(variants).toEqual(['original']);
});

test.each([
  ['wifi', ['thumbnail', 'thumbnail', 'original', 'original']],
  ['mobile', ['thumbnail', 'thumbnail']],
])('downloads on %s start with the thumbnails', async (network, expectedVariants) => {
  await addPhoto(phoneA);
  await syncWithPhotos(phoneA);
  const variants = recordFileRequests(phoneB);
  await syncWithPhotos(phoneB, network);
  expect(variants).toEqual(expectedVariants);
});

test('a damaged file is reported and does not block the others', async () => {
  const damagedPhotoId = await addPhoto(phoneA, { thumbnail: Buffer.from('damaged') });
  await syncWithPhotos(phoneA);
  expect(await listPendingUploads(phoneA.book)).toEqual([{ photoId: damagedPhotoId, variant: 'thumbnail' }]);
  expect(crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error), 'sync');
});

test('downloadOriginals works on mobile data after a lapse', async () => {
  await syncWithPhotos(phoneA);
  await phoneB.sync();
  await updateOwner(backend, owner.ownerId, { tier: 'none' });
  await createService(phoneB, 'mobile').downloadOriginals('all');
  expect(await readOriginal(phoneB)).toEqual(PHOTO.original);
});

test('downloadOriginals returns the photos that were never uploaded', async () => {
  await phoneA.sync();
  await phoneB.sync();
  expect(await createService(phoneB, 'wifi').downloadOriginals('all')).toEqual([photoId]);
});

test('files upload again after the server is restored from a backup', async () => {
  const backup = await backUpCloudCopy(backend, owner.ownerId);
  await syncWithPhotos(phoneA);
  await backup.restore();
  await deleteServerFiles();
  await syncWithPhotos(phoneA);
  await syncWithPhotos(phoneB);
  expect(await readOriginal(phoneB)).toEqual(PHOTO.original);
});

test('files upload again after a download finds that the file store has lost them', async () => {
  await syncWithPhotos(phoneA);
  await deleteServerFiles();
  for (const phone of [phoneB, phoneA, phoneB]) await syncWithPhotos(phone);
  expect(await readOriginal(phoneB)).toEqual(PHOTO.original);
});
