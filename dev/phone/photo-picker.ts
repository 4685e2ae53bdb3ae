import { encodePhoto } from '@regulars/app/device/photo-encoder.ts';
import {
  MAX_PICKED_PHOTO_COUNT,
  type PhotoPicker,
  type PickedPhoto,
} from '@regulars/app/features/photos/photo-picker.ts';
import { chooseFiles } from './document-picker.ts';
import { requestPermission } from './permissions.ts';

async function consumeObjectUrl(url: string): Promise<Uint8Array> {
  const bytes = await (await fetch(url)).bytes();
  URL.revokeObjectURL(url);
  return bytes;
}

/** The app's own encoder runs here: expo-image-manipulator draws on a canvas in a browser. */
function toPickedPhoto(file: File): PickedPhoto {
  const url = URL.createObjectURL(file);
  return {
    encode: () => encodePhoto(url, consumeObjectUrl),
    release: () => Promise.resolve(URL.revokeObjectURL(url)),
  };
}

/** The file chooser stands in for both the camera and the library. There is no cropping step. */
export const photoPicker: PhotoPicker = {
  async pickPhotos(source, kind) {
    if (!(await requestPermission(source === 'camera' ? 'camera' : 'photos'))) return 'denied';
    const files = await chooseFiles({ accept: 'image/*', multiple: source === 'library' && kind === 'gallery' });
    return files.slice(0, MAX_PICKED_PHOTO_COUNT).map(toPickedPhoto);
  },
};
