import sharp from 'sharp';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { addGalleryPhotos, createPhotoFile, pickFromLibrary, readSharedPhoto } from './support/photo-steps.ts';

function countPhotoFiles({ page }) {
  return page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle('documents', { create: true });
    const photos = await documents.getDirectoryHandle('photos', { create: true });
    return (await Array.fromAsync(photos.keys())).length;
  });
}

test.beforeEach(({ phone }) => addClient(phone, 'Ana Ruiz'));

test('acceptance 2: Share opens the share sheet with the image and a caption from its tags', async ({
  phone,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await addGalleryPhotos(phone, 2);
  await phone.tap('Photo 2');
  await phone.tap(/^Edit caption and tags/);
  await phone.fill('Caption', 'Winter color');
  await phone.fill('Tags', 'balayage, curtain bangs');
  await phone.tap('Save');
  await expect(phone.getByText('#balayage #curtainBangs')).toBeVisible();
  await phone.tap('Share');

  await expect(phone.getByRole('img', 'Shared image')).toHaveJSProperty('naturalWidth', 600);
  await expect(phone.getByRole('dialog', 'Share sheet')).toContainText('Winter color #balayage #curtainBangs');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toContain('#balayage #curtainBangs');
});

test('a large, sideways photo is stored upright, scaled down and without its location', async ({ phone }) => {
  const buffer = await sharp({ create: { width: 3000, height: 1500, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 53/1 0/1' } })
    .jpeg()
    .toBuffer();
  await phone.tap('Gallery', 'tab');
  await pickFromLibrary(phone, 'Add photos', { name: 'home.jpg', mimeType: 'image/jpeg', buffer });
  await phone.tap('Photo 1');

  const { width, height, exif } = await sharp(await readSharedPhoto(phone)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1024, height: 2048, exif: undefined });
});

test('an unreadable file does not stop the other photos', async ({ phone }) => {
  const unreadableFile = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };
  await phone.tap('Gallery', 'tab');
  await pickFromLibrary(phone, 'Add photos', [unreadableFile, await createPhotoFile()]);
  await expect(phone.getByText('1 photo added. 1 file couldn’t be read.')).toBeVisible();
});

test('a denied camera permission is explained, and works after Settings', async ({ phone }) => {
  await phone.tap('Gallery', 'tab');
  await phone.tap('Add photos');
  await phone.tap('Take photo');
  await phone.tap('Deny');
  await expect(phone.getByText('Camera access is off')).toBeVisible();
  await phone.tap('Settings');
  await phone.tap('Allow camera');

  await phone.tap('Add photos');
  await phone.chooseFiles('Take photo', await createPhotoFile());
  await expect(phone.getByRole('button', 'Photo 1')).toBeVisible();
});

test('swiping the full view moves to the next photo', async ({ phone, page }) => {
  await addGalleryPhotos(phone, 2);
  await phone.tap('Photo 1');
  await phone.getByRole('img', 'Photo 1 of 2').locator('img').first().waitFor();
  await page.mouse.move(370, 300);
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 12 });
  await page.mouse.up();
  await expect(phone.getByText('2 of 2')).toBeVisible();
});

test('deleting a photo deletes its files', async ({ phone }) => {
  await addGalleryPhotos(phone, 2);
  await phone.tap('Photo 1');
  await phone.tap('Delete');
  await phone.tap('Delete photo');
  await expect(phone.getByRole('button', /^Photo \d/)).toHaveCount(1);
  await expect.poll(() => countPhotoFiles(phone)).toBe(2);
});

test.describe('a profile photo', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.tap('Edit');
    await pickFromLibrary(phone, 'Add photo', await createPhotoFile());
    await phone.getByRole('button', 'Change photo').waitFor();
  });

  test('replaces the initials in the client list', async ({ phone }) => {
    await phone.tap('Save');
    await phone.openTab('Clients');
    await expect(phone.getByRole('button', /^Ana Ruiz/).locator('img')).toHaveJSProperty('naturalHeight', 480);
  });

  test('leaves no file if the form is discarded', async ({ phone }) => {
    await phone.tap('Back');
    await phone.tap('Discard');
    expect(await countPhotoFiles(phone)).toBe(0);
  });
});
