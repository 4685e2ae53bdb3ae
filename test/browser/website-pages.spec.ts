import { mkdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { PALETTE_NAMES } from '@regulars/core/website/palettes.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { TEST_NOW } from '../support/clock.ts';
import { addUploadedPhoto, createWebsiteOwner, CUT, FRIDAY_START, publishSite } from '../support/website.ts';
import { expect, test as baseTest } from './support/fixtures.ts';
import { requestBooking } from './support/website-steps.ts';

const FULL_CONTENT = {
  headline: 'Cuts that grow out beautifully',
  about: 'A one-chair studio.',
  postalAddress: '12 Juniper Lane',
  callPhone: '+12025550100',
  textPhone: '+12025550100',
  email: 'ana@example.com',
  instagramHandle: 'anacuts',
};

const PAGE_PATHS = [
  '',
  '/book',
  `/book/time?service=${CUT.id}`,
  `/book/sent?service=${CUT.id}&start=${FRIDAY_START}`,
  '/photos/unknown/400.webp',
  `/book/details?service=${CUT.id}&start=${TEST_NOW}`,
];

const test = baseTest.extend({
  /** Publishes a website that has every section, and returns its URL. */
  publishFullSite: async ({ backend }, use, { outputDir }) => {
    backend.clock.setTime(TEST_NOW);
    mkdirSync(outputDir, { recursive: true });
    const owner = await createWebsiteOwner(backend, await openNodeBook(outputDir, { clock: backend.clock }));
    const photoIds = [(await addUploadedPhoto(owner)).photoId, (await addUploadedPhoto(owner)).photoId];
    await use((overrides) => publishSite(owner, { ...FULL_CONTENT, photoIds, logoPhotoId: photoIds[0], ...overrides }));
    await owner.book.close();
  },
});

async function expectNoViolations(page) {
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations, page.url()).toEqual([]);
}

for (const palette of PALETTE_NAMES) {
  test(`axe finds nothing on the public pages in the ${palette} palette`, async ({ page, publishFullSite }) => {
    const url = await publishFullSite({ palette });
    for (const path of PAGE_PATHS) {
      await page.goto(url + path);
      await expectNoViolations(page);
    }
    await page.getByLabel('First name').fill('Mia');
    await page.getByRole('button', { name: 'Send request' }).click();
    await page.getByText('Check the marked fields.').waitFor();
    await expectNoViolations(page);
  });
}

test('the home page loads only from its own server, without a policy violation', async ({
  page,
  backend,
  publishFullSite,
}) => {
  const origins = new Set();
  const consoleMessages = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => consoleMessages.push(message.text()));
  await page.goto(await publishFullSite());
  expect([...origins]).toEqual([backend.url]);
  expect(consoleMessages).toEqual([]);
});

test('long words do not widen any page beyond 320 pixels', async ({ page, publishFullSite }) => {
  const word = 'W'.repeat(60);
  const url = await publishFullSite({ businessName: word, headline: word, services: [{ ...CUT, name: word }] });
  await page.setViewportSize({ width: 320, height: 640 });
  for (const path of PAGE_PATHS) {
    await page.goto(url + path);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(320);
  }
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a visitor can send a booking request', async ({ page, publishFullSite }) => {
    await page.goto(await publishFullSite());
    await requestBooking(page, { time: '2:00 PM', fields: { 'First name': 'Mia', Email: 'mia@example.com' } });
    await expect(page.getByText('Friday, January 8 at 2:00 PM')).toBeVisible();
  });
});
