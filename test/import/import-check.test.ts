import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const FIXTURE_DIRECTORY = fileURLToPath(new URL('../fixtures/imports', import.meta.url));
const SCRIPT_PATH = fileURLToPath(new URL('../../dev/import-check.ts', import.meta.url));
const CASES = Object.entries(JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/expected.json`, 'utf8')));

function runImportCheck(...args) {
  const env = { ...process.env, INIT_CWD: FIXTURE_DIRECTORY };
  return spawnSync(process.execPath, [SCRIPT_PATH, ...args], { env, encoding: 'utf8' });
}

test.each(CASES.filter(([, { stderr }]) => !stderr))(
  '%s gives its expected result',
  (fileName, { region, ...expected }) => {
    const { status, stdout } = runImportCheck(fileName, '--region', region);
    expect(JSON.parse(stdout)).toMatchObject(expected);
    expect(status).toBe(0);
  },
);

test.each(CASES.filter(([, { stderr }]) => stderr))(
  '%s prints its question and exits with 1',
  (fileName, { region, stderr }) => {
    expect(runImportCheck(fileName, '--region', region)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(stderr),
    });
  },
);

test('a missing file is reported without a stack trace', () => {
  expect(runImportCheck('absent.csv')).toMatchObject({
    status: 1,
    stderr: `No such file: ${FIXTURE_DIRECTORY}/absent.csv\n`,
  });
});
