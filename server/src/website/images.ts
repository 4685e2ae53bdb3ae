import sharp, { type Sharp } from 'sharp';
import type { ServerContext } from '../context.ts';
import { deleteFilesUnlessLive } from '../photos/photo-deletion.ts';
import { getPhotoDirectory, isLivePhoto, readPhotoFile } from '../photos/photo-files.ts';
import type { Site } from './sites.ts';

export const PHOTO_WIDTHS = [400, 800, 1200] as const;
const PHOTO_ASPECT_RATIO = 4 / 5;

function createPhotoTransform(width: number): (image: Sharp) => Sharp {
  return (image) => image.resize(width, width / PHOTO_ASPECT_RATIO).webp({ quality: 78, effort: 3 });
}

/** Each key is a file name whose extension is its MIME subtype. sharp writes no metadata. */
const IMAGE_TRANSFORMS = {
  '400.webp': createPhotoTransform(400),
  '800.webp': createPhotoTransform(800),
  '1200.webp': createPhotoTransform(1200),
  'logo.webp': (image: Sharp) => image.resize(288, 132, { fit: 'inside' }).webp(),
  'social.jpeg': (image: Sharp) => image.resize(1200, 630, { position: 'attention' }).jpeg(),
};

export type ImageVariant = keyof typeof IMAGE_TRANSFORMS;

type ImageLoader = (ownerId: string, photoId: string, variant: ImageVariant) => Promise<Buffer | undefined>;

export function isImageVariant(fileName: string): fileName is ImageVariant {
  return Object.hasOwn(IMAGE_TRANSFORMS, fileName);
}

export function getImagePath(site: Site, photoId: string, variant: ImageVariant): string {
  return `${site.path}/photos/${photoId}/${variant}`;
}

/**
 * The loader resizes a photo on its first request and stores the result in the photo's directory, so
 * that it is deleted with the photo. Concurrent requests for one file share one load.
 */
export function createImageLoader(context: ServerContext): ImageLoader {
  const pendingLoads = new Map<string, Promise<Buffer | undefined>>();

  const readOrResize: ImageLoader = async (ownerId, photoId, variant) => {
    const path = `${getPhotoDirectory(ownerId, photoId)}/website-${variant}`;
    const storedBytes = await context.files.readFile(path);
    if (storedBytes) return storedBytes;

    const original = await readPhotoFile(context, ownerId, photoId, 'original');
    if (!original) return undefined;
    const bytes = await IMAGE_TRANSFORMS[variant](sharp(original, { autoOrient: true })).toBuffer();
    await context.files.writeFile(path, bytes);
    // The photo can be deleted during the resize.
    if (!(await isLivePhoto(context.db, ownerId, photoId))) await deleteFilesUnlessLive(context, ownerId, photoId);
    return bytes;
  };

  return (...args) => {
    const key = args.join('/');
    const load = pendingLoads.get(key) ?? readOrResize(...args).finally(() => pendingLoads.delete(key));
    pendingLoads.set(key, load);
    return load;
  };
}
