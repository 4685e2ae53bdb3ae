/** Usage: node restore-process.ts DIRECTORY ARCHIVE_PATH KILL_POINT. Runs a "replace" and kills itself during it. */
import { join } from 'node:path';
import { openArchive } from '@regulars/book/archive/open-archive.ts';
import { restoreArchive } from '@regulars/book/archive/restore-archive.ts';
import { openNodeFileReader } from '@regulars/dev/node/file-store.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';

const [directory, archivePath, killPoint] = process.argv.slice(2);

function killProcessAt(point) {
  if (point === killPoint) process.kill(process.pid, 'SIGKILL');
}

const driver = openNodeSqliteDriver(join(directory, 'book.db'));
const book = await openNodeBook(directory, { driver });

const { executeScript } = driver;
driver.executeScript = async (sql) => {
  killProcessAt(`before ${sql}`);
  await executeScript(sql);
  killProcessAt(`after ${sql}`);
};

const archive = await openArchive(await openNodeFileReader(archivePath));
await restoreArchive(book, archive, 'replace', ({ phase, fraction }) => {
  if (fraction >= 0.5) killProcessAt(phase);
});
