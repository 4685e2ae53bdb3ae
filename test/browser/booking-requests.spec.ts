import { chooseDate } from './support/appointment-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { sendDraft } from './support/message-steps.ts';
import { enableVisitReminders, openScheduledMessages } from './support/visit-reminder-steps.ts';
import { addWebsiteService, publishWebsite, requestBooking, setUpWebsite } from './support/website-steps.ts';

/** Thursday 7 January 2027, 14:00 in New York: a day before the visit. */
const REMINDER_TIME = '2027-01-07T19:00:00.000Z';

async function addDueClient(phone, fullName, fields) {
  await addClient(phone, fullName, { ...fields, 'Return interval in days': '7' });
  await phone.tap('Edit');
  await phone.tap(/^Last visit.*:/);
  await chooseDate(phone, '2026-12-15');
  await phone.tap('Save');
}

test('a due client is invited, asks for a time, is accepted, and gets one confirmation and one reminder', async ({
  phone,
  backend,
  context,
}) => {
  const email = 'hana.weiss@example.com';
  const listMails = () => backend.smtp.mails.filter(({ to }) => to === email);
  await addDueClient(phone, 'Hana Weiss', { Email: email });
  await setUpWebsite(phone, backend);
  await addWebsiteService(phone);
  await publishWebsite(phone, 'full-journey');
  await enableVisitReminders(phone);

  await test.step('the owner invites the client', async () => {
    await phone.openTab('Home');
    await phone.tap(/^1 due to come back/);
    await phone.tap('Invite back');
    await sendDraft(phone);
    await expect.poll(listMails).toHaveLength(1);
  });

  await test.step('the client follows the link and asks for a time', async () => {
    const visitorPage = await context.newPage();
    await visitorPage.goto(/pick a time here: (\S+)/.exec(listMails()[0].text)[1]);
    await requestBooking(visitorPage, { time: '2:00 PM', fields: { 'First name': 'Hana', Email: email } });
    await visitorPage.close();
  });

  await test.step('the owner accepts, and the client is no longer due', async () => {
    await phone.openTab('Home');
    await phone.tap(/^1 booking request/);
    await phone.tap('Accept');
    await phone.getByText('No requests waiting').waitFor();
    await phone.openTab('Home');
    await expect(phone.getByText('0 due to come back')).toBeVisible();
    await expect(phone.getByRole('button', 'Total clients: 1')).toBeVisible();
  });

  await test.step('the server sends the reminder while the phone is offline', async () => {
    await openScheduledMessages(phone);
    await phone.getByRole('button', 'Cancel reminder for Hana Weiss').waitFor();
    await phone.setNetwork('offline');
    backend.clock.setTime(REMINDER_TIME);
    await expect
      .poll(() =>
        listMails()
          .slice(1)
          .map(({ subject }) => subject),
      )
      .toEqual([
        expect.stringMatching(/^You’re booked for Friday, January 8 at 2:00\sPM/),
        expect.stringMatching(/^Reminder: your visit on Friday, January 8/),
      ]);
  });
});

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
  await expect(phone.getByRole('group', 'Leo')).toContainText('Overlaps Mia');
  await phone.tap('Accept');
  await expect(phone.getByRole('dialog', 'This time is already taken')).toContainText('It overlaps Mia');
  await phone.tap('Accept anyway');
  await expect(phone.getByText('No requests waiting')).toBeVisible();
});
