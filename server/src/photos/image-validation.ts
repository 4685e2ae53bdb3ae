import { ApiError } from '@regulars/core/api/api-error.ts';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, type PhotoVariant } from '@regulars/core/sync/photo-files.ts';
import sharp from 'sharp';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** The signature is checked first, so that no other format's decoder reads an upload. */
async function isValidJpeg(bytes: Buffer): Promise<boolean> {
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) return false;
  try {
    await sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' })
      .resize(8, 8, { fit: 'fill' })
      .raw()
      .toBuffer();
    return true;
  } catch {
    return false;
  }
}

export async function assertValidImage(bytes: Buffer, variant: PhotoVariant): Promise<void> {
  if (bytes.length > MAX_PHOTO_BYTES[variant])
    throw new ApiError('payload_too_large', 'That photo is too large to upload.');
  if (!(await isValidJpeg(bytes))) {
    throw new ApiError(
      'invalid_request',
      `A photo must be a complete JPEG of up to ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    );
  }
}
