export const PHOTO_VARIANTS = ['thumbnail', 'original'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const MAX_PHOTO_BYTES: Record<PhotoVariant, number> = { thumbnail: 1024 * 1024, original: 15 * 1024 * 1024 };
export const MAX_PHOTO_PIXELS = 50_000_000;

/**
 * A collection in the change feed that only the server writes. A record has the id of a photo and a
 * boolean field per variant, which is true while the server has that file.
 */
export const PHOTO_FILES_COLLECTION = 'photoFiles';

export function getPhotoUrlPath(ownerId: string, photoId: string, variant: string): string {
  return `/owners/${ownerId}/photos/${photoId}/${variant}`;
}
