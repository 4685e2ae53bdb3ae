import { bookAppointment } from './support/appointment-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { createPhotoFile, pickFromLibrary } from './support/photo-steps.ts';

const FORMULA = '6N 30 g + 20 vol';

/** Returns the number of pointer presses that the page receives during `journey`. */
async function countTaps({ page }, journey) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  await journey();
  return page.evaluate(() => window.tapCount);
}

test.beforeEach(async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz', { Alert: 'Allergic to PPD' });
  await bookAppointment(phone, { date: '2026-12-03', service: 'Color', durationMin: 90, price: 110 });
  await phone.tap('Finish visit');
  await phone.fill('Formula', FORMULA);
  await phone.tap('Finish visit');
  await bookAppointment(phone, { time: '11:00 AM', service: 'Color' });
  await phone.openTab('Home');
});

test('from Home, finishing a visit and booking the next takes 4 taps', async ({ phone }) => {
  const tapCount = await countTaps(phone, async () => {
    await phone.tap(/Ana Ruiz/);
    await phone.tap('Finish visit');
    await phone.tap(/^Book again/, 'checkbox');
    await phone.tap('Finish visit');
  });
  await expect(phone.getByRole('button', 'Undo done')).toBeVisible();
  await expect(phone.getByText(/Thu, Feb 18, 11:00\sAM/)).toBeVisible();
  expect(tapCount).toBe(4);
});

test('from an empty slot, booking a known client’s usual takes 4 taps', async ({ phone, page }) => {
  await phone.openTab('Calendar');
  const tapCount = await countTaps(phone, async () => {
    await phone.tap(/^Book Thu, Jan 7, 2:00/);
    await phone.tap(/^Client:/);
    await expect(phone.getByRole('textbox', 'Search name or phone')).toBeFocused();
    await page.keyboard.type('ana');
    await phone.tap('Ana Ruiz');
    await expect(phone.getByRole('textbox', 'Service')).toHaveValue('Color');
    await phone.tap('Save');
  });
  await expect(phone.getByRole('button', /^Ana Ruiz, .*Color.*, 2:00\sPM – 3:30\sPM, Today/)).toContainText('$110');
  expect(tapCount).toBe(4);
});

test('from Home, the last formula of today’s client takes 1 tap', async ({ phone }) => {
  const tapCount = await countTaps(phone, () => phone.tap(/Ana Ruiz/));
  await expect(phone.getByText('Last formula, Dec 3, 2026').locator('..')).toContainText(FORMULA);
  expect(tapCount).toBe(1);
});

test('a client’s alert shows wherever they are booked', async ({ phone }) => {
  await phone.tap(/Ana Ruiz.*Allergic to PPD/);
  await expect(phone.getByRole('alert')).toContainText('Allergic to PPD');
  await phone.tap('Edit');
  await phone.getByRole('heading', 'Edit appointment').waitFor();
  await expect(phone.getByRole('alert')).toContainText('Allergic to PPD');
  await phone.tap('Back');
  await phone.openTab('Calendar');
  await expect(phone.getByRole('button', /^Ana Ruiz/)).toContainText('Allergic to PPD');
});

test('a finished visit counts in today’s takings', async ({ phone }) => {
  await phone.tap(/Ana Ruiz/);
  await phone.tap('Finish visit');
  await phone.fill('Price', '120');
  await phone.fill('Tip', '20');
  await phone.tap('Card', 'radio');
  await phone.tap('Finish visit');
  await phone.openTab('Home');
  await expect(phone.getByText('Plus $20 in tips')).toBeVisible();
  await expect(phone.getByText('$120')).toBeVisible();
});

test('the formula and photos of a finished visit show on the Visits tab', async ({ phone }) => {
  await phone.tap(/Ana Ruiz/);
  await phone.tap('Finish visit');
  await phone.tap(/^Use last formula/);
  await pickFromLibrary(phone, 'Add photos', [await createPhotoFile()]);
  await phone.getByRole('button', 'Photo 1').waitFor();
  await phone.tap('Finish visit');
  await phone.tap('Ana Ruiz');
  await expect(phone.getByRole('button', /^Jan 7 · Color/)).toContainText(FORMULA);
  await expect(phone.getByRole('button', 'Photo 1')).toBeVisible();
});
