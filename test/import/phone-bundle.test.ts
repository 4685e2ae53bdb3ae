/** Runs the import as Metro bundles it for iOS, in a context that has only the globals of a phone. */
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createContext, runInContext } from 'node:vm';
import { NEW_YORK_DEFAULTS } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { createSampleWorkbook } from '@regulars/dev/sample/sample-workbook.ts';
import { createTestDirectory } from '../support/book.ts';
import { createTestClock, TEST_TODAY } from '../support/clock.ts';

const BUNDLE_TIMEOUT_MS = 300_000;
const REMOVE_UNSUPPORTED_BUILT_INS = `
  delete globalThis.WebAssembly;
  delete globalThis.SharedArrayBuffer;
  delete Array.prototype.toSorted;
  for (const name of ['RelativeTimeFormat', 'PluralRules', 'Locale', 'ListFormat', 'Segmenter']) delete Intl[name];`;

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));
const phoneGlobals = createContext({ setTimeout, queueMicrotask, Blob, TextEncoder, TextDecoder });

beforeAll(async () => {
  const bundlePath = join(createTestDirectory(), 'import.jsbundle');
  const args = [
    'export:embed',
    '--platform',
    'ios',
    '--dev',
    'false',
    '--minify',
    'false',
    '--bundle-output',
    bundlePath,
  ];
  await promisify(execFile)(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      ...args,
      '--entry-file',
      resolvePath('phone-bundle-entry.ts'),
    ],
    {
      cwd: resolvePath('../../app'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  runInContext(REMOVE_UNSUPPORTED_BUILT_INS, phoneGlobals);
  runInContext(readFileSync(bundlePath, 'utf8'), phoneGlobals);
}, BUNDLE_TIMEOUT_MS);

async function reportBundledImport(bytes) {
  const bookOptions = {
    driver: openNodeSqliteDriver(),
    clock: createTestClock(),
    createId: randomUUID,
    deviceDefaults: NEW_YORK_DEFAULTS,
  };
  return JSON.parse(await phoneGlobals.reportImport(bookOptions, bytes));
}

test('a 5,000-row workbook imports without a Worker', async () => {
  const report = await reportBundledImport(await createSampleWorkbook(5000, TEST_TODAY));
  expect(report.clients).toHaveLength(5000);
});

test.each(['outlook-1252.csv', 'google.csv', 'phones.vcf', 'acuity-appointments.csv'])(
  '%s gives its expected clients',
  async (fileName) => {
    const expected = JSON.parse(readFileSync(resolvePath('../fixtures/imports/expected.json'), 'utf8'))[fileName];
    const report = await reportBundledImport(readFileSync(resolvePath(`../fixtures/imports/${fileName}`)));
    expect(report.clients).toMatchObject(expected.clients);
  },
);
