import { ApiError } from '@regulars/core/api/api-error.ts';
import {
  getPhotoUrlPath,
  MAX_PHOTO_BYTES,
  PHOTO_CONTENT_TYPE,
  PHOTO_VARIANTS,
} from '@regulars/core/sync/photo-files.ts';
import { recordIdSchema } from '@regulars/core/sync/record.ts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { getOwner, lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import { describeFileResponse, NO_CONTENT_RESPONSE } from '../http/openapi.ts';
import { assertSyncTier } from '../sync/sync-tier.ts';
import { assertValidImage } from './image-validation.ts';
import { deleteFilesUnlessLive } from './photo-deletion.ts';
import { getPhotoFilePath, isLivePhoto, publishFileAvailability, readPhotoFile } from './photo-files.ts';

const ROUTE_PATH = getPhotoUrlPath(':ownerId', ':photoId', ':variant');
const NOT_FOUND_MESSAGE = 'This photo is not in the cloud.';

const paramsSchema = z.object({ ownerId: z.string(), photoId: recordIdSchema, variant: z.enum(PHOTO_VARIANTS) });
type PhotoParams = z.infer<typeof paramsSchema>;

const uploadSchema = {
  summary: 'Upload a JPEG of a synced photo',
  description: `The body is the file, with Content-Type ${PHOTO_CONTENT_TYPE}.`,
  params: paramsSchema,
  response: NO_CONTENT_RESPONSE,
};

const downloadSchema = {
  summary: 'Download a JPEG of a photo',
  params: paramsSchema,
  response: describeFileResponse(PHOTO_CONTENT_TYPE),
};

async function storePhotoFile(context: ServerContext, params: PhotoParams, bytes: Buffer): Promise<void> {
  const { db, clock, files } = context;
  const { ownerId, photoId, variant } = params;
  assertSyncTier(await getOwner(db, ownerId), clock.now());
  await assertValidImage(bytes, variant);

  await files.writeFile(getPhotoFilePath(ownerId, photoId, variant), bytes);
  try {
    await db.transaction(async (tx) => {
      await lockOwner(tx, ownerId);
      if (!(await isLivePhoto(tx, ownerId, photoId))) throw new ApiError('not_found', NOT_FOUND_MESSAGE);
      await publishFileAvailability(tx, ownerId, [photoId], { [variant]: true });
    });
  } catch (error) {
    // The photo or the account may have been deleted during the upload.
    await deleteFilesUnlessLive(context, ownerId, photoId);
    throw error;
  }
}

async function loadPhotoFile(context: ServerContext, { ownerId, photoId, variant }: PhotoParams): Promise<Buffer> {
  const bytes = await readPhotoFile(context, ownerId, photoId, variant);
  if (bytes) return bytes;
  // If the file store has lost the file, this makes a phone that has it upload it again.
  await context.db.transaction(async (tx) => {
    await lockOwner(tx, ownerId);
    await publishFileAvailability(tx, ownerId, [photoId], { [variant]: false });
  });
  throw new ApiError('not_found', NOT_FOUND_MESSAGE);
}

export function registerPhotoRoutes(app: FastifyInstance, context: ServerContext): void {
  app.addContentTypeParser(PHOTO_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put<{ Params: PhotoParams }>(
    ROUTE_PATH,
    { bodyLimit: MAX_PHOTO_BYTES.original, schema: uploadSchema },
    async ({ params, body }, reply) => {
      if (!Buffer.isBuffer(body)) throw new ApiError('invalid_request', `Content-Type must be ${PHOTO_CONTENT_TYPE}`);
      await storePhotoFile(context, params, body);
      return reply.status(204).send();
    },
  );

  app.get<{ Params: PhotoParams }>(ROUTE_PATH, { schema: downloadSchema }, async ({ params }, reply) => {
    const bytes = await loadPhotoFile(context, params);
    return reply.type(PHOTO_CONTENT_TYPE).send(bytes);
  });
}
