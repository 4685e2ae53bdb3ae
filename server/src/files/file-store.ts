/** Files shared by all servers. Paths are relative, with `/` as the separator. */
export interface FileStore {
  /** Resolves to `undefined` if the file does not exist. */
  readFile(path: string): Promise<Buffer | undefined>;
  /** Atomic: a reader sees the previous content or all of `bytes`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes every file under `directory`. Does nothing if there is none. */
  deleteDirectory(directory: string): Promise<void>;
  close(): void;
}

/** Every file of an owner is under this directory, so that deleting it erases them all. */
export function getOwnerDirectory(ownerId: string): string {
  return `owners/${ownerId}`;
}
