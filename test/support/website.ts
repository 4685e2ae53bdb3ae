import { randomUUID } from 'node:crypto';
import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { addGalleryPhoto } from '@regulars/book/photos/photo-commands.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { addService } from '@regulars/book/services/service-menu.ts';
import { listPendingUploads, uploadPhotoFiles } from '@regulars/book/sync/photo-uploads.ts';
import { syncRecords } from '@regulars/book/sync/sync-records.ts';
import { buildWebsiteSnapshot } from '@regulars/book/website/website-draft.ts';
import { publishWebsiteRoute } from '@regulars/core/website/website-routes.ts';
import sharp from 'sharp';
import { createTestOwner } from './backend.ts';

export const CUT = { id: 'cut', name: 'Cut', durationMin: 60, price: 5000, processingGap: null };
/** Friday 8 January 2027, 14:00 in New York. */
export const FRIDAY_START = '2027-01-08T19:00:00.000Z';

/** Signs up an owner on the website tier whose `book` is synced and has a business name and one service. */
export async function createWebsiteOwner(backend, book, columns = {}) {
  const owner = { ...(await createTestOwner(backend, { tier: 'website', ...columns })), book };
  await book.write(async (tx) => {
    await accountLinkState.write(tx, { ownerId: owner.ownerId, email: owner.email });
    await updateProfile(tx, { businessName: 'Ana Cuts' });
    await addService(tx, CUT);
  });
  await syncRecords(owner);
  return { ...owner, slug: `site-${randomUUID().slice(0, 8)}` };
}

/** Adds a client with one photo and uploads it. */
export async function addUploadedPhoto(owner) {
  const size = { width: 60, height: 80 };
  const bytes = await sharp({ create: { ...size, channels: 3, background: '#a9744f' } })
    .jpeg()
    .toBuffer();
  const clientId = await owner.book.write((tx) => addClient(tx, { firstName: 'Priya', lastName: 'Nair' }));
  const photoId = await addGalleryPhoto(owner.book, { clientId }, { ...size, original: bytes, thumbnail: bytes });
  await syncRecords(owner);
  await uploadPhotoFiles(owner, await listPendingUploads(owner.book));
  return { clientId, photoId };
}

export async function buildContent(owner, overrides = {}) {
  return { ...(await buildWebsiteSnapshot(owner.book, 'en-US')).content, ...overrides };
}

/** Publishes the owner's draft with `contentOverrides`, and returns the URL. */
export async function publishSite(owner, { slug = owner.slug, ...contentOverrides } = {}) {
  const body = { slug, content: await buildContent(owner, contentOverrides) };
  return (await owner.api.request(publishWebsiteRoute, { params: owner.params, body })).publication.url;
}

export async function fetchText(url) {
  return (await fetch(url)).text();
}

/** Posts the booking form as a browser does, and follows the redirect. */
export async function postBookingForm(siteUrl, fields = {}) {
  const defaults = { service: CUT.id, start: FRIDAY_START, firstName: 'Mia', lastName: 'Chen', phone: '202-555-0143' };
  const body = new URLSearchParams({ ...defaults, ...fields });
  const response = await fetch(`${siteUrl}/book/details`, { method: 'POST', body });
  return { status: response.status, html: await response.text() };
}
