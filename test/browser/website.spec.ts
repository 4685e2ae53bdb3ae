import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { addGalleryPhotos } from './support/photo-steps.ts';
import { openWebsiteEditor, publishWebsite, setSlug, setUpWebsite } from './support/website-steps.ts';

async function choosePhotos(phone, photoCount) {
  await phone.tap(/^Photos/);
  for (let index = 0; index < photoCount; index += 1)
    await phone
      .getByRole('checkbox', /^Photo of/)
      .nth(index)
      .click();
  await phone.tap('Save');
  await phone.tap('Yes, they agreed');
}

async function expectLoadedPhotos(page, expectedCount) {
  const photos = page.getByRole('img', { name: /^Work by/ });
  await expect(photos).toHaveCount(expectedCount);
  for (const photo of await photos.all()) {
    await photo.scrollIntoViewIfNeeded();
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  }
}

test('acceptance 12: the page shows the chosen photos, and a second account cannot take the slug', async ({
  phone,
  secondPhone,
  backend,
  context,
}) => {
  await addClient(phone, 'Priya Nair');
  await addGalleryPhotos(phone, 3);
  await setUpWebsite(phone, backend);
  await choosePhotos(phone, 2);
  await publishWebsite(phone, 'ana-cuts');

  const visitorPage = await context.newPage();
  await visitorPage.goto(`${backend.url}/s/ana-cuts`);
  await expectLoadedPhotos(visitorPage, 2);

  await setUpWebsite(secondPhone, backend);
  await setSlug(secondPhone, 'ana-cuts');
  await secondPhone.tap('Publish');
  await expect(secondPhone.getByText('“ana-cuts” is taken.')).toBeVisible();
});

test('Preview offers mobile data for the chosen photos and then shows them', async ({ phone, backend, context }) => {
  await phone.setNetwork('mobile');
  await addClient(phone, 'Priya Nair');
  await addGalleryPhotos(phone, 1);
  await setUpWebsite(phone, backend);
  await choosePhotos(phone, 1);
  await phone.tap('Preview');
  const [previewPage] = await Promise.all([context.waitForEvent('page'), phone.tap('Use mobile data')]);
  await expectLoadedPhotos(previewPage, 1);
});

test('a website goes offline when the plan ends, and can still be unpublished', async ({ phone, backend }) => {
  await setUpWebsite(phone, backend);
  await publishWebsite(phone, 'lapsed-plan');
  const { transactionId } = backend.revenueCat.listPurchases().at(-1);
  await backend.revenueCat.runCommand({ type: 'endSubscription', transactionId });
  await expect.poll(async () => (await fetch(`${backend.url}/s/lapsed-plan`)).status).toBe(404);

  await phone.restart();
  await openWebsiteEditor(phone);
  await expect(phone.getByText('Your Website plan has ended.')).toBeVisible();
  await phone.tap('Unpublish');
  await phone.getByRole('dialog', 'Unpublish your website?').getByRole('button', { name: 'Unpublish' }).click();
  await expect(phone.getByText('One link for your bio')).toBeVisible();
});
