import { deleteClient } from '@regulars/book/clients/client-commands.ts';
import { deletePhoto, updatePhoto } from '@regulars/book/photos/photo-commands.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { syncRecords } from '@regulars/book/sync/sync-records.ts';
import { setServiceShown, updateWebsiteDraft } from '@regulars/book/website/website-draft.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { createPreviewRoute, unpublishWebsiteRoute } from '@regulars/core/website/website-routes.ts';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { startTestBackend, updateOwner } from '../../../test/support/backend.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { TEST_NOW } from '../../../test/support/clock.ts';
import {
  addUploadedPhoto,
  buildContent,
  createWebsiteOwner,
  CUT,
  fetchText,
  postBookingForm,
  publishSite,
} from '../../../test/support/website.ts';
import { owners } from '../accounts/tables.ts';
import { findBookingLink } from './publications.ts';

let backend;
let owner;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  backend.clock.setTime(TEST_NOW);
  owner = await createOwner();
});
afterAll(() => backend.close());

async function createOwner() {
  return createWebsiteOwner(backend, await openTestBook());
}

async function fetchStatus(url) {
  return (await fetch(url)).status;
}

function unpublishSite() {
  return owner.api.request(unpublishWebsiteRoute, owner);
}

function expireTier() {
  return updateOwner(backend, owner.ownerId, { tierExpiresAt: backend.clock.now() });
}

function deleteOwner() {
  return backend.db.delete(owners).where(eq(owners.id, owner.ownerId));
}

async function createPreview(overrides) {
  const body = { content: await buildContent(owner, overrides) };
  return (await owner.api.request(createPreviewRoute, { params: owner.params, body })).url;
}

function parseStructuredData(html) {
  return JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script>/s.exec(html)[1]);
}

const OFFLINE_CAUSES = [
  ['unpublishing', unpublishSite],
  ['the end of the paid period', expireTier],
  ['account deletion', deleteOwner],
];

describe('publishing', () => {
  test('requires the website tier', async () => {
    await updateOwner(backend, owner.ownerId, { tier: 'cloudText' });
    await expect(publishSite(owner)).rejects.toMatchObject({ code: 'plan_required' });
  });

  test.each(OFFLINE_CAUSES)('a cached page is not served after %s', async (_cause, takeOffline) => {
    const url = await publishSite(owner);
    expect(await fetchStatus(url)).toBe(200);
    await takeOffline();
    expect(await fetchStatus(url)).toBe(404);
  });

  test('the booking link exists only while the website is online', async () => {
    const url = await publishSite(owner);
    expect(await findBookingLink(backend.server.context, owner.ownerId)).toBe(url);
    await expireTier();
    expect(await findBookingLink(backend.server.context, owner.ownerId)).toBeNull();
  });

  test('a synced edit is public only after the next publish', async () => {
    const url = await publishSite(owner);
    await owner.book.write((tx) => updateWebsiteDraft(tx, { headline: 'Spring prices' }));
    await syncRecords(owner);
    expect(await fetchText(url)).not.toContain('Spring prices');
    await publishSite(owner);
    expect(await fetchText(url)).toContain('Spring prices');
  });

  test('the postal address is private by default', async () => {
    await owner.book.write((tx) => updateProfile(tx, { postalAddress: '12 Juniper Lane' }));
    expect(await fetchText(await publishSite(owner))).not.toContain('Juniper Lane');
  });

  test('a hidden service is not published', async () => {
    await owner.book.write((tx) => setServiceShown(tx, CUT.id, false));
    expect(await fetchText(await publishSite(owner))).not.toContain('$50');
  });
});

describe('slugs', () => {
  test.each([...OFFLINE_CAUSES, ['renaming', () => publishSite(owner, { slug: `${owner.slug}-2` })]])(
    'another owner cannot take a slug after %s',
    async (_cause, releaseSlug) => {
      await publishSite(owner);
      await releaseSlug();
      await expect(publishSite(await createOwner(), { slug: owner.slug })).rejects.toMatchObject({ code: 'conflict' });
    },
  );

  test('one of two concurrent owners gets a slug', async () => {
    const otherOwner = await createOwner();
    const results = await Promise.allSettled([publishSite(owner), publishSite(otherOwner, { slug: owner.slug })]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('an earlier slug serves the current page', async () => {
    const earlierUrl = await publishSite(owner);
    const currentUrl = await publishSite(owner, { slug: `${owner.slug}-2` });
    expect(await fetchText(earlierUrl)).toContain(`<link rel="canonical" href="${currentUrl}">`);
  });

  test('an owner can reserve at most ten slugs', async () => {
    for (let index = 0; index < 10; index += 1) await publishSite(owner, { slug: `${owner.slug}-${index}` });
    await expect(publishSite(owner)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('a URL in uppercase with a trailing slash is served', async () => {
    await publishSite(owner);
    expect(await fetchStatus(`${backend.url}/s/${owner.slug.toUpperCase()}/`)).toBe(200);
  });

  test('a malformed slug is not found', async () => {
    expect(await fetchStatus(`${backend.url}/s/ana%00cuts`)).toBe(404);
  });
});

describe('the page', () => {
  test('escapes markup in every text field', async () => {
    const markup = `"'></script></title><blink>`;
    const texts = { businessName: markup, headline: markup, about: markup, postalAddress: markup };
    const url = await publishSite(owner, { ...texts, services: [{ ...CUT, name: markup }] });
    for (const path of ['', '/book', '/book/time', '/book/details', '/book/sent']) {
      const html = await fetchText(`${url}${path}?service=${CUT.id}`);
      expect(html).toContain('&lt;blink&gt;');
      expect(html).not.toContain('<blink>');
    }
  });

  test('describes the business as a LocalBusiness', async () => {
    const url = await publishSite(owner, { workingHours: [{ weekday: 7, start: '10:00', end: '14:00' }] });
    expect(parseStructuredData(await fetchText(url))).toMatchObject({
      '@type': 'LocalBusiness',
      name: 'Ana Cuts',
      url,
      openingHoursSpecification: [{ dayOfWeek: 'Sunday', opens: '10:00', closes: '14:00' }],
      makesOffer: [{ name: 'Cut', price: '50', priceCurrency: 'USD' }],
    });
  });

  test('has a policy that allows no script and does not force HTTPS', async () => {
    const policy = (await fetch(await publishSite(owner))).headers.get('content-security-policy');
    expect(policy).toMatch(/^default-src 'none';/);
    expect(policy).not.toMatch(/script-src|unsafe|upgrade-insecure-requests/);
  });
});

describe('photos', () => {
  test('the Open Graph image is the cover photo as a JPEG', async () => {
    const { photoId } = await addUploadedPhoto(owner);
    const html = await fetchText(await publishSite(owner, { photoIds: [photoId] }));
    const response = await fetch(/og:image" content="(.*?)"/.exec(html)[1]);
    expect(await sharp(Buffer.from(await response.bytes())).metadata()).toMatchObject({ format: 'jpeg', width: 1200 });
  });

  test('a photo that was not chosen is not served', async () => {
    const { photoId } = await addUploadedPhoto(owner);
    expect(await fetchStatus(`${await publishSite(owner)}/photos/${photoId}/400.webp`)).toBe(404);
  });

  test('another owner’s photo cannot be published', async () => {
    const { photoId } = await addUploadedPhoto(await createOwner());
    expect(await fetchText(await publishSite(owner, { photoIds: [photoId] }))).not.toContain(photoId);
  });

  test('the client’s name and the caption are not published', async () => {
    const { photoId } = await addUploadedPhoto(owner);
    await owner.book.write((tx) => updatePhoto(tx, photoId, { caption: 'Priya after her gloss' }));
    await syncRecords(owner);
    expect(await fetchText(await publishSite(owner, { photoIds: [photoId] }))).not.toContain('Priya');
  });

  test.each([
    ['photo', (tx, { photoId }) => deletePhoto(tx, photoId)],
    ['client', (tx, { clientId }) => deleteClient(tx, clientId)],
  ])('deleting the %s removes the photo without a publish', async (_recordName, deleteRecord) => {
    const photo = await addUploadedPhoto(owner);
    const url = await publishSite(owner, { photoIds: [photo.photoId] });
    const photoUrl = `${url}/photos/${photo.photoId}/400.webp`;
    expect(await fetchText(url)).toContain(photo.photoId);
    expect(await fetchStatus(photoUrl)).toBe(200);

    await owner.book.write((tx) => deleteRecord(tx, photo));
    await syncRecords(owner);
    expect(await fetchText(url)).not.toContain(photo.photoId);
    expect(await fetchStatus(photoUrl)).toBe(404);
  });
});

describe('previews', () => {
  test('a preview does not change the published page', async () => {
    const url = await publishSite(owner);
    expect(await fetchText(await createPreview({ headline: 'Only a draft' }))).toContain('Only a draft');
    expect(await fetchText(url)).not.toContain('Only a draft');
  });

  test('a preview link expires after 15 minutes', async () => {
    const previewUrl = await createPreview();
    backend.clock.advanceBy(15 * MINUTE_MS);
    expect(await fetchStatus(previewUrl)).toBe(404);
  });

  test('the form of a preview is refused', async () => {
    expect((await postBookingForm(await createPreview())).status).toBe(403);
  });
});
