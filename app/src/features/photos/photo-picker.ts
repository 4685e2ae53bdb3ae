import type { Photo } from '@regulars/book/photos/tables.ts';
import type { EncodedPhoto } from '@regulars/core/photos/photo.ts';

export const MAX_PICKED_PHOTO_COUNT = 30;

export type PhotoSource = 'camera' | 'library';
export type PhotoKind = Photo['kind'];

export interface PickedPhoto {
  /** Rejects with a `UserError` if the file is not a readable image. */
  encode(): Promise<EncodedPhoto>;
  /** Deletes the picker's temporary file. */
  release(): Promise<void>;
}

export interface PhotoPicker {
  /** Resolves to no photos if the owner cancels. Only gallery photos from the library can be several. */
  pickPhotos(source: PhotoSource, kind: PhotoKind): Promise<PickedPhoto[] | 'denied'>;
}
