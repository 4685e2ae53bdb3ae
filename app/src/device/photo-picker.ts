import { UserError } from '@regulars/core/errors/user-error.ts';
import { noop } from 'es-toolkit';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ImageCropPicker, { type Image, type PickerErrorCode } from 'react-native-image-crop-picker';
import {
  MAX_PICKED_PHOTO_COUNT,
  type PhotoKind,
  type PhotoPicker,
  type PhotoSource,
  type PickedPhoto,
} from '../features/photos/photo-picker.ts';
import { encodePhoto } from './photo-encoder.ts';

const BASE_OPTIONS = { mediaType: 'photo', forceJpg: true, compressImageQuality: 1 } as const;
const AVATAR_CROP = { width: 800, height: 800, cropperCircleOverlay: true };
const ANDROID_10_API_LEVEL = 29;

/** The picker returns a URI on Android and a bare path on iOS. */
function toFileUri(path: string): string {
  return path.startsWith('file://') ? path : `file://${path}`;
}

async function consumeFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

function toPickedPhoto({ path }: Image, origin: PhotoSource | 'cropper'): PickedPhoto {
  // Before Android 10, the library returns the path of the owner's own file instead of a copy.
  const isOwnersFile = origin === 'library' && Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return {
    encode: () => encodePhoto(toFileUri(path), consumeFile),
    async release() {
      // A temporary file that cannot be deleted must not fail a photo that is already saved.
      if (!isOwnersFile) await ImageCropPicker.cleanSingle(path).catch(noop);
    },
  };
}

async function openSource(source: PhotoSource, kind: PhotoKind): Promise<Image[]> {
  if (source === 'camera') return [await ImageCropPicker.openCamera(BASE_OPTIONS)];
  if (kind !== 'gallery') return [await ImageCropPicker.openPicker(BASE_OPTIONS)];
  return ImageCropPicker.openPicker({ ...BASE_OPTIONS, multiple: true, maxFiles: MAX_PICKED_PHOTO_COUNT });
}

/** Cropping is a separate step because the initial frame and the output size need the image's dimensions. */
function cropImage({ path, width, height }: Image, kind: PhotoKind): Promise<Image> {
  const crop = kind === 'avatar' ? AVATAR_CROP : { width, height, freeStyleCropEnabled: true };
  return ImageCropPicker.openCropper({ ...BASE_OPTIONS, ...crop, path: toFileUri(path) });
}

async function pickAndCrop(source: PhotoSource, kind: PhotoKind): Promise<PickedPhoto[]> {
  const images = await openSource(source, kind);
  const [image] = images;
  if (!image || images.length > 1) return images.map((picked) => toPickedPhoto(picked, source));
  try {
    return [toPickedPhoto(await cropImage(image, kind), 'cropper')];
  } finally {
    await toPickedPhoto(image, source).release();
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, kind) {
    try {
      return await pickAndCrop(source, kind);
    } catch (error) {
      switch ((error as { code?: PickerErrorCode }).code) {
        case 'E_PICKER_CANCELLED':
          return [];
        case 'E_NO_CAMERA_PERMISSION':
        case 'E_NO_LIBRARY_PERMISSION':
          return 'denied';
        case 'E_CAMERA_IS_NOT_AVAILABLE':
        case 'E_CANNOT_LAUNCH_CAMERA':
        case 'E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR':
          throw new UserError('The camera isn’t available. Choose a photo from your library instead.');
        case 'E_NO_IMAGE_DATA_FOUND':
          throw new UserError('That photo couldn’t be opened. Check that it’s downloaded to this phone.');
        default:
          throw error;
      }
    }
  },
};
