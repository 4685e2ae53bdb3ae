import { Mutex } from 'async-mutex';
import type { FileStore } from './file-store.ts';

const mutexes = new WeakMap<FileStore, Mutex>();

/**
 * Serializes work that must keep files and the rows that refer to them consistent. A file is written
 * before its row commits, so without the lock a cleanup would delete it as unused.
 *
 * The lock is not reentrant. Acquire it before `book.write`, never inside a transaction.
 */
export function runWithFileLock<Result>(files: FileStore, work: () => Promise<Result>): Promise<Result> {
  const mutex = mutexes.get(files) ?? new Mutex();
  mutexes.set(files, mutex);
  return mutex.runExclusive(work);
}
