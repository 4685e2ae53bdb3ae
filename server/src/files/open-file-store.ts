import type { Settings } from '../settings.ts';
import { createDirectoryFileStore } from './directory-file-store.ts';
import type { FileStore } from './file-store.ts';

export async function openFileStore(settings: Pick<Settings, 'S3_URL' | 'FILES_DIRECTORY'>): Promise<FileStore> {
  if (!settings.S3_URL) return createDirectoryFileStore(settings.FILES_DIRECTORY);
  // Imported on demand, so that a server without S3 does not hold the SDK in memory.
  const { createS3FileStore } = await import('./s3-file-store.ts');
  return createS3FileStore(settings.S3_URL);
}
