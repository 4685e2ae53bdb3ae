import {
  DeleteObjectsCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type { FileStore } from './file-store.ts';

/**
 * `s3Url` is `https://KEY_ID:SECRET@HOST/BUCKET?region=REGION`. Without a key in it, the SDK uses its
 * default credential chain.
 */
export function createS3FileStore(s3Url: string): FileStore {
  const { origin, pathname, username, password, searchParams } = new URL(s3Url);
  const bucket = pathname.split('/')[1];
  const client = new S3Client({
    endpoint: origin,
    region: searchParams.get('region') ?? 'us-east-1',
    forcePathStyle: true,
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 30_000 },
    ...(username && {
      credentials: { accessKeyId: decodeURIComponent(username), secretAccessKey: decodeURIComponent(password) },
    }),
  });

  return {
    async readFile(path) {
      try {
        const { Body: body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: path }));
        return body && Buffer.from(await body.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async writeFile(path, bytes) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: path, Body: bytes }));
    },
    async deleteDirectory(directory) {
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${directory}/` })) {
        const objects = (page.Contents ?? []).map((object) => ({ Key: object.Key }));
        if (objects.length === 0) continue;
        const result = await client.send(new DeleteObjectsCommand({ Bucket: bucket, Delete: { Objects: objects } }));
        if (result.Errors?.length) throw new Error(`DeleteObjects failed with code "${result.Errors[0]?.Code}"`);
      }
    },
    close: () => client.destroy(),
  };
}
