import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileReader, FileStore } from '@regulars/book/files/file-store.ts';

export async function openNodeFileReader(path: string): Promise<FileReader> {
  const handle = await open(path);
  return {
    size: (await handle.stat()).size,
    async readBytes(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  async function createParentDirectory(path: string): Promise<string> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    readFile: (path) => readFile(resolvePath(path)),
    writeFile: async (path, bytes) => writeFile(await createParentDirectory(path), bytes),
    openReader: (path) => openNodeFileReader(resolvePath(path)),
    async openWriter(path) {
      const handle = await open(await createParentDirectory(path), 'w');
      return { writeBytes: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    hasFile: (path) => Promise.resolve(existsSync(resolvePath(path))),
    async listFiles(directory) {
      const entries = existsSync(resolvePath(directory))
        ? await readdir(resolvePath(directory), { withFileTypes: true })
        : [];
      return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
    },
    moveFile: async (sourcePath, targetPath) =>
      rename(resolvePath(sourcePath), await createParentDirectory(targetPath)),
    deleteFile: (path) => rm(resolvePath(path), { force: true }),
    getUri: (path) => Promise.resolve(pathToFileURL(resolvePath(path)).href),
  };
}
