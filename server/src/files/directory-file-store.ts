import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store.ts';

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  return {
    async readFile(path) {
      try {
        return await readFile(join(rootDirectory, path));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
    async writeFile(path, bytes) {
      const targetPath = join(rootDirectory, path);
      const temporaryPath = `${targetPath}.${randomUUID()}.tmp`;
      await mkdir(dirname(targetPath), { recursive: true, mode: 0o700 });
      try {
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, targetPath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    deleteDirectory: (directory) => rm(join(rootDirectory, directory), { recursive: true, force: true }),
    close: () => undefined,
  };
}
