/* eslint-disable @typescript-eslint/require-await -- `async` turns the synchronous native errors into rejections. */
import { OUTGOING_DIRECTORY } from '@regulars/book/archive/archive-state.ts';
import type { FileReader, FileStore } from '@regulars/book/files/file-store.ts';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Exports are temporary and can be gigabytes, so they go in the cache, which device backups leave out. */
export function isCachePath(path: string): boolean {
  return path.startsWith(OUTGOING_DIRECTORY);
}

function getRootDirectory(path: string): Directory {
  return isCachePath(path) ? Paths.cache : Paths.document;
}

export function resolveFile(path: string): File {
  return new File(getRootDirectory(path), path);
}

function createEmptyFile(path: string): File {
  const file = resolveFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export function openFileReader(file: File): FileReader {
  const { size } = file;
  const handle = file.open(FileMode.ReadOnly);
  return {
    size,
    // Seeking and reading are one synchronous step, so concurrent reads cannot interleave.
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytesSync(Math.max(0, Math.min(length, size - offset)));
    },
    close: async () => handle.close(),
  };
}

export const fileStore: FileStore = {
  readFile: async (path) => resolveFile(path).bytes(),
  writeFile: async (path, bytes) => createEmptyFile(path).write(bytes),
  openReader: async (path) => openFileReader(resolveFile(path)),
  async openWriter(path) {
    const handle = createEmptyFile(path).open(FileMode.WriteOnly);
    return { writeBytes: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  hasFile: async (path) => resolveFile(path).exists,
  async listFiles(path) {
    const directory = new Directory(getRootDirectory(path), path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map(({ name }) => name);
  },
  async moveFile(sourcePath, targetPath) {
    const target = resolveFile(targetPath);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await resolveFile(sourcePath).move(target, { overwrite: true });
  },
  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
  getUri: async (path) => resolveFile(path).uri,
};
