/** Imports a file into an empty in-memory book with the guessed mapping, and prints the result as JSON. */
import { statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { runImport } from '@regulars/book/import/import-commands.ts';
import { createBestPlan } from '@regulars/book/import/import-plan.ts';
import { readImportFile } from '@regulars/book/import/sources/read-file.ts';
import type { DeviceDefaults } from '@regulars/book/profile/profile.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { isValidTimezone, toLocalDate } from '@regulars/core/time/local-time.ts';
import { attempt } from 'es-toolkit';
import { openNodeFileReader } from './node/file-store.ts';
import { createImportReport } from './node/import-report.ts';
import { NEW_YORK_DEFAULTS, openNodeBook } from './node/node-book.ts';
import { openNodeSqliteDriver } from './node/sqlite-driver.ts';

const USAGE = 'Usage: npm run -s import-check -- FILE [--region US] [--timezone America/New_York] [--currency USD]';

function parseCommandLine(): { path: string; deviceDefaults: DeviceDefaults } {
  const [, args] = attempt(() =>
    parseArgs({
      allowPositionals: true,
      options: {
        region: { type: 'string', default: NEW_YORK_DEFAULTS.region },
        timezone: { type: 'string', default: NEW_YORK_DEFAULTS.timezone },
        currency: { type: 'string', default: NEW_YORK_DEFAULTS.currency },
      },
    }),
  );
  if (args?.positionals.length !== 1) throw new UserError(USAGE);
  const { timezone } = args.values;
  const region = args.values.region.toUpperCase();
  const currency = args.values.currency.toUpperCase();
  if (!/^[A-Z]{2}$/.test(region) || !/^[A-Z]{3}$/.test(currency) || !isValidTimezone(timezone))
    throw new UserError(USAGE);

  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', ...args.positionals);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) throw new UserError(`No such file: ${path}`);
  return { path, deviceDefaults: { region, timezone, currency } };
}

async function checkImport(): Promise<void> {
  const { path, deviceDefaults } = parseCommandLine();
  const reader = await openNodeFileReader(path);
  const sheets = await readImportFile(reader, basename(path)).finally(() => reader.close());
  const book = await openNodeBook(tmpdir(), { driver: openNodeSqliteDriver(), deviceDefaults });
  const plan = createBestPlan(sheets, toLocalDate(book.clock.now(), deviceDefaults.timezone));
  const result = await book.write((tx) => runImport(tx, plan));
  const report = await createImportReport(book, result);
  console.log(JSON.stringify({ ...(sheets.length > 1 && { sheet: plan.sheet.name }), ...report }, null, 2));
}

try {
  await checkImport();
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
