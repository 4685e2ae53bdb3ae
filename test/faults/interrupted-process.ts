/** Usage: node interrupted-process.ts DIRECTORY KILL_POINT OPERATION INPUT_PATH. It sends itself SIGKILL at KILL_POINT. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openArchive } from '@regulars/book/archive/open-archive.ts';
import { restoreArchive } from '@regulars/book/archive/restore-archive.ts';
import { runImport } from '@regulars/book/import/import-commands.ts';
import { openNodeFileReader } from '@regulars/dev/node/file-store.ts';
import { createPlanFromBytes } from '@regulars/dev/node/import-bytes.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import migrations from '../../book/migrations/bundle.json' with { type: 'json' };
import { TEST_TODAY } from '../support/clock.ts';

const [directory, killPoint, operationName, inputPath] = process.argv.slice(2);

function killProcessAt(point) {
  if (point === killPoint) process.kill(process.pid, 'SIGKILL');
}

function killProcessHalfway({ phase, fraction }) {
  if (fraction >= 0.5) killProcessAt(phase);
}

const driver = openNodeSqliteDriver(join(directory, 'book.db'));
const book = await openNodeBook(directory, { driver });

const { executeScript } = driver;
driver.executeScript = async (sql) => {
  // A small cache makes SQLite write uncommitted pages to disk, as it does on a large book.
  await executeScript('PRAGMA cache_size = 10');
  killProcessAt(`before ${sql}`);
  await executeScript(sql);
  killProcessAt(`after ${sql}`);
};

const OPERATIONS = {
  async restore() {
    await restoreArchive(book, await openArchive(await openNodeFileReader(inputPath)), 'replace', killProcessHalfway);
  },
  async import() {
    const plan = await createPlanFromBytes(readFileSync(inputPath), TEST_TODAY);
    await book.write((tx) => runImport(tx, plan, (fraction) => killProcessHalfway({ phase: 'importRows', fraction })));
  },
  /** Starts like a later release whose additional migration is the input. */
  async migrate() {
    migrations.push(readFileSync(inputPath, 'utf8'));
    await openNodeBook(directory, { driver });
  },
};

await OPERATIONS[operationName]();
