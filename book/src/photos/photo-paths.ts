import { PHOTO_VARIANTS, type PhotoVariant } from '@regulars/core/sync/photo-files.ts';

export { PHOTO_VARIANTS, type PhotoVariant };
export const PHOTO_DIRECTORY = 'photos';

/** The `FileStore` path of a photo's JPEG. The file may be absent until sync downloads it. */
export function getPhotoPath(photoId: string, variant: PhotoVariant): string {
  return `${PHOTO_DIRECTORY}/${photoId}.${variant}.jpg`;
}

export function getPhotoPaths(photoId: string): string[] {
  return PHOTO_VARIANTS.map((variant) => getPhotoPath(photoId, variant));
}
