export async function openCloudSync(phone) {
  await phone.openTab('More');
  await phone.tap(/^Cloud sync/);
}

/** Waits until the background sync has uploaded every change and photo. Ends on Cloud sync. */
export async function waitUntilSynced(phone) {
  await openCloudSync(phone);
  await phone.getByRole('heading', 'Up to date').waitFor();
}

/** Starts a sync without waiting for the next interval. Ends on Cloud sync. */
export async function syncNow(phone) {
  await openCloudSync(phone);
  await phone.tap('Sync now');
}
