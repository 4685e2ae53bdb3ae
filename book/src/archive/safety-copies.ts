import type { Book } from '../book.ts';
import { clientCollection } from '../clients/tables.ts';
import { deleteUnusedFiles } from '../files/file-cleanup.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import type { ProgressListener } from './archive-progress.ts';
import { SAFETY_COPY_DIRECTORY, safetyCopiesState, type SafetyCopy } from './archive-state.ts';
import { countLiveRecords } from './record-counts.ts';
import { writeArchive } from './write-archive.ts';

/** More than one, so that trying a second archive does not discard the original book. */
const MAX_SAFETY_COPY_COUNT = 3;

export function listSafetyCopies(reader: BookReader): Promise<SafetyCopy[]> {
  return safetyCopiesState.read(reader);
}

/** Runs in the transaction that replaces the book, so no edit can commit between the copy and the replacement. */
export async function saveSafetyCopy(book: Book, tx: BookTransaction, onProgress: ProgressListener): Promise<void> {
  const path = `${SAFETY_COPY_DIRECTORY}/${tx.createId()}.zip`;
  await writeArchive(book, { path, readSnapshot: (work) => work(tx), onProgress });
  const copy = { path, createdAt: tx.now.toISOString(), clientCount: await countLiveRecords(tx, clientCollection) };
  await safetyCopiesState.write(tx, [copy, ...(await listSafetyCopies(tx))].slice(0, MAX_SAFETY_COPY_COUNT));
}

export async function deleteSafetyCopy(book: Book, path: string): Promise<void> {
  await book.write(async (tx) => {
    const remainingCopies = (await listSafetyCopies(tx)).filter((copy) => copy.path !== path);
    await safetyCopiesState.write(tx, remainingCopies);
  });
  await deleteUnusedFiles(book);
}
