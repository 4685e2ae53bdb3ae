import { fileURLToPath } from 'node:url';

const IMPORT_TIMEOUT_MS = 60_000;

export function getImportFixturePath(fileName) {
  return fileURLToPath(new URL(`../../fixtures/imports/${fileName}`, import.meta.url));
}

/** Returns a file for `chooseImportFile` from text or bytes. */
export function createImportFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** Opens Import and picks `file`, which is a path or a result of `createImportFile`. */
export async function chooseImportFile(phone, file) {
  await phone.openTab('More');
  await phone.tap(/^Import/);
  await phone.chooseFiles('Choose a file', file);
}

/** Continues from Map columns to the summary. */
export async function confirmImport(phone) {
  await phone.tap('Preview');
  await phone.tap(/^Import \d/);
  await phone.getByRole('heading', 'Summary').waitFor({ timeout: IMPORT_TIMEOUT_MS });
}

/** Imports `file` with the guessed mapping. Ends on the summary, which "Done" and "See who’s due" leave. */
export async function importFile(phone, file) {
  await chooseImportFile(phone, file);
  await confirmImport(phone);
}
