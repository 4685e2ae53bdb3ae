export const PHOTO_DIRECTORY = 'photos';
export const PHOTO_VARIANTS = ['thumbnail', 'original'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** The `FileStore` path of a photo's JPEG. The file may be absent until sync downloads it. */
export function getPhotoPath(photoId: string, variant: PhotoVariant): string {
  return `${PHOTO_DIRECTORY}/${photoId}.${variant}.jpg`;
}

export function getPhotoPaths(photoId: string): string[] {
  return PHOTO_VARIANTS.map((variant) => getPhotoPath(photoId, variant));
}
