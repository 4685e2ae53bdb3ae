import { readFile } from 'node:fs/promises';

async function openExport(phone) {
  await phone.openTab('More');
  await phone.tap(/^Export/);
}

/** Exports the book and returns the shared file in the form that Playwright's `setFiles` takes. */
export async function exportBook(phone) {
  await openExport(phone);
  await phone.tap('Export');
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tap('Download');
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await readFile(await download.path()),
  };
}

/** Ends on the choice between Merge and Replace, or on the reason why the file is refused. */
export async function chooseArchive(phone, file) {
  await openExport(phone);
  await phone.chooseFiles('Restore from file', file);
}
