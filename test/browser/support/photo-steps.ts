import sharp from 'sharp';
import { expect } from './fixtures.ts';

const COLORS = ['#a9744f', '#d9b382', '#5b3a29', '#c46a4a'];

/** Returns a JPEG in the form that Playwright's `setFiles` takes. */
export async function createPhotoFile(index = 0) {
  const image = sharp({ create: { width: 600, height: 800, channels: 3, background: COLORS[index % COLORS.length] } });
  return { name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

/** Taps the button named `buttonName` and picks `files` from the library, with the permission already granted. */
export async function pickFromLibrary(phone, buttonName, files) {
  await phone.root.locator('body').evaluate(() => localStorage.setItem('permission:photos', 'granted'));
  await phone.tap(buttonName);
  await phone.chooseFiles('Choose from library', files);
}

/** Starts on the page of a client without photos and ends on its Gallery tab. */
export async function addGalleryPhotos(phone, photoCount = 1) {
  const files = await Promise.all(Array.from({ length: photoCount }, (_item, index) => createPhotoFile(index)));
  await phone.tap('Gallery', 'tab');
  await pickFromLibrary(phone, 'Add photos', files);
  await phone.getByRole('button', `Photo ${photoCount}`).waitFor();
}

/** Shares the open photo and returns the bytes that the share sheet received. */
export async function readSharedPhoto(phone) {
  await phone.tap('Share');
  const image = phone.getByRole('img', 'Shared image');
  await expect(image).toBeVisible();
  const bytes = await image.evaluate(async ({ src }) => [...(await (await fetch(src)).bytes())]);
  await phone.tap('Cancel');
  return Buffer.from(bytes);
}
