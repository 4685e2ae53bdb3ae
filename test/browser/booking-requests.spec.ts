import { expect, test } from './support/fixtures.ts';
import { addWebsiteService, publishWebsite, requestBooking, setUpWebsite } from './support/website-steps.ts';

test('two requests for one time both wait, and accepting the second warns', async ({ phone, backend, context }) => {
  await setUpWebsite(phone, backend);
  await addWebsiteService(phone);
  await publishWebsite(phone, 'two-visitors');
  const visitorPage = await context.newPage();
  for (const firstName of ['Mia', 'Leo']) {
    await visitorPage.goto(`${backend.url}/s/two-visitors`);
    await requestBooking(visitorPage, {
      time: '2:00 PM',
      fields: { 'First name': firstName, Email: `${firstName}@example.com` },
    });
  }
  await visitorPage.close();

  await phone.openTab('Home');
  await phone.tap(/^2 booking requests/);
  await phone.getByRole('group', 'Mia').getByRole('button', { name: 'Accept' }).click();
  await expect(phone.getByRole('group', 'Mia')).toBeHidden();
  await phone.tap('Accept');
  await expect(phone.getByRole('dialog', 'This time is already taken')).toContainText('It overlaps Mia');
  await phone.tap('Accept anyway');
  await expect(phone.getByText('No requests waiting')).toBeVisible();
});
