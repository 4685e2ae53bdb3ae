import { addGalleryPhoto } from '@regulars/book/photos/photo-commands.ts';
import sharp from 'sharp';

export function createImage(size) {
  return sharp({ create: { width: size, height: size, channels: 3, background: '#a9744f' } });
}

export const PHOTO = {
  original: await createImage(400).jpeg().toBuffer(),
  thumbnail: await createImage(40).jpeg().toBuffer(),
  width: 400,
  height: 400,
};

export function addPhoto({ book }, overrides = {}) {
  return addGalleryPhoto(book, { clientId: 'ana' }, { ...PHOTO, ...overrides });
}
