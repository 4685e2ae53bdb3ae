import { expect, test } from './support/fixtures.ts';

const getItems = (phone) => phone.root.getByRole('checkbox');

async function openNotes(phone) {
  await phone.openTab('More');
  await phone.tap('Notes & Lists');
}

test('a deleted note comes back with Undo', async ({ phone }) => {
  await openNotes(phone);
  await phone.tap('New note');
  await phone.fill('Note', 'Raise prices in March');
  await phone.tap('Save');
  await phone.tap('Raise prices in March');
  await phone.tap('Delete note');
  await expect(phone.getByText('Nothing here yet')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.getByRole('button', 'Raise prices in March')).toBeVisible();
});

test.describe('a checklist', () => {
  test.beforeEach(async ({ phone }) => {
    await openNotes(phone);
    await phone.tap('New list');
    await phone.fill('Title', 'Supplies');
    await phone.tap('Save');
    for (const text of ['Foils', 'Gloves', 'Toner']) {
      await phone.fill('New item', text);
      await phone.tap('Add');
      await phone.getByRole('checkbox', text).waitFor();
    }
  });

  test('keeps quantities and checks after a restart', async ({ phone }) => {
    await phone.tap('Foils', 'checkbox');
    await phone.tap('Quantity of Toner: 1');
    await phone.fill('Quantity', '6');
    await phone.tap('Save');
    await phone.getByRole('button', 'Quantity of Toner: 6').waitFor();
    await phone.restart();
    await openNotes(phone);
    await phone.tap('Supplies 1 of 3 checked');
    await expect(phone.getByRole('button', 'Quantity of Toner: 6')).toBeVisible();
  });

  test('is reordered by dragging', async ({ phone, page }) => {
    await phone.getByRole('img', 'Drag Foils').hover();
    const target = await phone.getByRole('img', 'Drag Toner').boundingBox();
    await page.mouse.down();
    await expect(async () => {
      await page.mouse.move(target.x + 20, target.y + 30, { steps: 40 });
      await page.mouse.move(target.x + 20, target.y + 50, { steps: 5 });
      expect((await phone.getByRole('img', 'Drag Toner').boundingBox()).y).toBeLessThan(target.y);
    }).toPass({ timeout: 15_000 });
    await page.mouse.up();
    await phone.tap('Back');
    await phone.tap(/^Supplies/);
    await expect(getItems(phone)).toContainText(['Gloves', 'Toner', 'Foils']);
  });

  test('is reordered without dragging', async ({ phone }) => {
    await phone.tap('Actions for Toner');
    await phone.tap('Move up');
    await expect(getItems(phone)).toContainText(['Foils', 'Toner', 'Gloves']);
  });

  test('loses a deleted item', async ({ phone }) => {
    await phone.tap('Actions for Gloves');
    await phone.tap('Delete');
    await expect(getItems(phone)).toHaveCount(2);
  });
});
