import { strToU8 } from 'fflate';
import type { Book } from '../book.ts';
import { COLLECTIONS } from '../collections.ts';
import type { FileStore } from '../files/file-store.ts';
import { listArchivedMessages } from '../messages/message-archive.ts';
import { getPhotoPaths } from '../photos/photo-paths.ts';
import { listPhotoIds } from '../photos/photo-queries.ts';
import type { BookReader } from '../store/database.ts';
import { listRecords } from '../store/record-storage.ts';
import {
  assertWithinLimits,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPageName,
  MANIFEST_NAME,
  MESSAGES_PER_PAGE,
  MESSAGES_SECTION,
  RECORDS_PER_PAGE,
  type Manifest,
} from './archive-format.ts';
import { createStepReporter, type ProgressListener } from './archive-progress.ts';
import { countRecords } from './record-counts.ts';
import { ZipWriter } from './zip/zip-writer.ts';

interface WriteOptions {
  path: string;
  /** Runs `work` inside a transaction, so that the archived records are from one moment. */
  readSnapshot: <Result>(work: (reader: BookReader) => Promise<Result>) => Promise<Result>;
  onProgress: ProgressListener;
}

function writeJson(writer: ZipWriter, name: string, value: unknown): Promise<void> {
  return writer.addEntry(name, strToU8(JSON.stringify(value)), { compress: true });
}

/** Returns the number of pages written. */
async function writeSection(
  writer: ZipWriter,
  section: string,
  loadPage: (afterId: string) => Promise<{ id: string }[]>,
  reportStep: () => Promise<void>,
): Promise<number> {
  let afterId = '';
  for (let pageIndex = 0; ; pageIndex += 1) {
    const page = await loadPage(afterId);
    const lastItem = page.at(-1);
    if (!lastItem) return pageIndex;
    await writeJson(writer, getPageName(section, pageIndex), page);
    await reportStep();
    afterId = lastItem.id;
  }
}

async function writeRecords(
  writer: ZipWriter,
  reader: BookReader,
  onProgress: ProgressListener,
): Promise<Manifest['pageCounts']> {
  let stepCount = 0;
  for (const collection of COLLECTIONS)
    stepCount += Math.ceil((await countRecords(reader, collection)) / RECORDS_PER_PAGE);
  const reportStep = createStepReporter('exportRecords', stepCount, onProgress);

  const pageCounts: Manifest['pageCounts'] = {};
  for (const collection of COLLECTIONS) {
    pageCounts[collection.name] = await writeSection(
      writer,
      collection.name,
      (afterId) => listRecords(reader, collection, afterId, RECORDS_PER_PAGE),
      reportStep,
    );
  }
  pageCounts[MESSAGES_SECTION] = await writeSection(
    writer,
    MESSAGES_SECTION,
    (afterId) => listArchivedMessages(reader, afterId, MESSAGES_PER_PAGE),
    reportStep,
  );
  return pageCounts;
}

/** Skips files that sync has not downloaded. Returns the number of files written. */
async function writePhotos(
  writer: ZipWriter,
  files: FileStore,
  photoIds: readonly string[],
  onProgress: ProgressListener,
): Promise<number> {
  const paths = photoIds.flatMap(getPhotoPaths);
  const reportStep = createStepReporter('exportPhotos', paths.length, onProgress);
  let fileCount = 0;
  for (const path of paths) {
    if (await files.hasFile(path)) {
      await writer.addEntry(path, await files.readFile(path), { compress: false });
      fileCount += 1;
    }
    await reportStep();
  }
  return fileCount;
}

/** Holds one page of records or one photo in memory at a time. The caller holds the file lock. */
export async function writeArchive(book: Book, { path, readSnapshot, onProgress }: WriteOptions): Promise<void> {
  const now = book.clock.now();
  const output = await book.files.openWriter(path);
  try {
    const writer = new ZipWriter(output, now);
    const { pageCounts, photoIds } = await readSnapshot(async (reader) => ({
      pageCounts: await writeRecords(writer, reader, onProgress),
      photoIds: await listPhotoIds(reader, { deleted: false }),
    }));
    const manifest: Manifest = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt: now.toISOString(),
      pageCounts,
      photoFileCount: await writePhotos(writer, book.files, photoIds, onProgress),
    };
    await writeJson(writer, MANIFEST_NAME, manifest);
    assertWithinLimits(writer.entries);
    await writer.writeDirectory();
  } finally {
    await output.close();
  }
}
