export interface FileReader {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private files. Paths are relative, because the iOS container path changes with updates.
 * Writing creates missing parent directories and replaces an existing file.
 */
export interface FileStore {
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the names of the files in `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns a URI for image views and the share sheet. It must not be stored. */
  getUri(path: string): Promise<string>;
}
