import type { FileReader, FileStore } from '@regulars/book/files/file-store.ts';

const ROOT_DIRECTORY = 'documents';

/** Browsers implement `move` for this file system, but TypeScript's DOM types omit it. */
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

/** Each handle lookup is a round trip to the browser process. */
const directoriesByPath = new Map<string, FileSystemDirectoryHandle>();

async function resolveDirectory(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  const path = names.join('/');
  const cachedDirectory = directoriesByPath.get(path);
  if (cachedDirectory) return cachedDirectory;

  let directory = await navigator.storage.getDirectory();
  for (const name of [ROOT_DIRECTORY, ...names]) directory = await directory.getDirectoryHandle(name, { create });
  directoriesByPath.set(path, directory);
  return directory;
}

async function resolveParent(
  path: string,
  create: boolean,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const names = path.split('/');
  return { directory: await resolveDirectory(names.slice(0, -1), create), name: names.at(-1) ?? '' };
}

async function getFileHandle(path: string): Promise<FileSystemFileHandle> {
  const { directory, name } = await resolveParent(path, false);
  return directory.getFileHandle(name);
}

async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

async function createWritable(path: string): Promise<FileSystemWritableFileStream> {
  const { directory, name } = await resolveParent(path, true);
  return (await directory.getFileHandle(name, { create: true })).createWritable();
}

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}

export function createBlobReader(blob: Blob): FileReader {
  return {
    size: blob.size,
    readBytes: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => Promise.resolve(),
  };
}

/** Stores files in the browser's origin-private file system. */
export const fileStore: FileStore = {
  readFile: async (path) => new Uint8Array(await (await getFile(path)).arrayBuffer()),
  async writeFile(path, bytes) {
    const writer = await fileStore.openWriter(path);
    await writer.writeBytes(bytes);
    await writer.close();
  },
  openReader: async (path) => createBlobReader(await getFile(path)),
  async openWriter(path) {
    const writable = await createWritable(path);
    return { writeBytes: (bytes) => writable.write(bytes as Uint8Array<ArrayBuffer>), close: () => writable.close() };
  },
  hasFile: async (path) => (await getFileHandle(path).catch(ignoreNotFound)) !== undefined,
  async listFiles(path) {
    const directory = await resolveDirectory(path.split('/'), false).catch(ignoreNotFound);
    const entries = directory ? await Array.fromAsync(directory.values()) : [];
    return entries.filter(({ kind }) => kind === 'file').map(({ name }) => name);
  },
  async moveFile(sourcePath, targetPath) {
    const source = await resolveParent(sourcePath, false);
    const target = await resolveParent(targetPath, true);
    const handle = (await source.directory.getFileHandle(source.name)) as MovableFileHandle;
    await handle.move(target.directory, target.name);
  },
  async deleteFile(path) {
    const parent = await resolveParent(path, false).catch(ignoreNotFound);
    await parent?.directory.removeEntry(parent.name).catch(ignoreNotFound);
  },
  getUri: async (path) => URL.createObjectURL(await getFile(path)),
};
