import type { FileStore } from './file-store.ts';

/** Deletes every file in `directory` whose path is not in `retainedPaths`. */
export async function pruneDirectory(
  files: FileStore,
  directory: string,
  retainedPaths: readonly string[],
): Promise<void> {
  const retained = new Set(retainedPaths);
  for (const name of await files.listFiles(directory)) {
    const path = `${directory}/${name}`;
    if (!retained.has(path)) await files.deleteFile(path);
  }
}
