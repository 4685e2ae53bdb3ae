import { UserError } from '@regulars/core/errors/user-error.ts';
import type { EncodedPhoto } from '@regulars/core/photos/photo.ts';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

const ORIGINAL_ENCODING = { maxSidePx: 2048, quality: 0.82 };
const THUMBNAIL_ENCODING = { maxSidePx: 480, quality: 0.7 };

/** Decoding applies the EXIF orientation, and the JPEG is written from pixels alone, so it has no location. */
async function saveJpeg(uri: string, { maxSidePx, quality }: typeof ORIGINAL_ENCODING): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  try {
    const image = await context.renderAsync().catch(() => {
      throw new UserError('That file can’t be read as a photo. Choose another.');
    });
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release());
  } finally {
    context.release();
  }
}

/** `consumeFile` returns the bytes of a temporary file and deletes it. */
export async function encodePhoto(
  sourceUri: string,
  consumeFile: (uri: string) => Promise<Uint8Array>,
): Promise<EncodedPhoto> {
  const original = await saveJpeg(sourceUri, ORIGINAL_ENCODING);
  const thumbnail = await saveJpeg(original.uri, THUMBNAIL_ENCODING);
  return {
    width: original.width,
    height: original.height,
    original: await consumeFile(original.uri),
    thumbnail: await consumeFile(thumbnail.uri),
  };
}
