import { addAppointment } from '@regulars/book/appointments/appointment-commands.ts';
import { timeBlockCollection } from '@regulars/book/appointments/tables.ts';
import { refreshBookingRequests } from '@regulars/book/booking/answer-requests.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { syncRecords } from '@regulars/book/sync/sync-records.ts';
import { retry } from 'es-toolkit';
import { startTestBackend, updateOwner } from '../../../test/support/backend.ts';
import { openTestBook } from '../../../test/support/book.ts';
import {
  createWebsiteOwner,
  CUT,
  fetchText,
  FRIDAY_START,
  postBookingForm,
  publishSite,
} from '../../../test/support/website.ts';

const FRIDAY_VISIT = { clientId: 'client', startAt: FRIDAY_START, durationMin: 60 };

let backend;
let owner;
let siteUrl;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  owner = await createWebsiteOwner(backend, await openTestBook());
  siteUrl = await publishSite(owner);
});
afterAll(() => backend.close());

async function writeAndSync(command) {
  await owner.book.write(command);
  await syncRecords(owner);
}

async function isFridayStartOffered() {
  const html = await fetchText(`${siteUrl}/book/time?service=${CUT.id}&date=2027-01-08`);
  return html.includes(encodeURIComponent(FRIDAY_START));
}

async function getRequestMail() {
  const mail = backend.smtp.mails.find(({ to, subject }) => to === owner.email && subject.includes('booking request'));
  if (!mail) throw new Error(`No booking request mail for ${owner.email}`);
  return mail;
}

function waitForRequestMail() {
  return retry(getRequestMail, { retries: 800, delay: 50 });
}

describe('free times', () => {
  test.each([
    ['a booked visit', false, (tx) => addAppointment(tx, FRIDAY_VISIT)],
    ['a cancelled visit', true, (tx) => addAppointment(tx, { ...FRIDAY_VISIT, status: 'cancelled' })],
    ['a time block', false, (tx) => tx.insert(timeBlockCollection, { startAt: FRIDAY_START, durationMin: 15 })],
    ['closing on Fridays', false, (tx) => updateProfile(tx, { workingHours: [] })],
  ])('after %s is synced, the time is offered: %s', async (_change, expectedResult, command) => {
    await writeAndSync(command);
    expect(await isFridayStartOffered()).toBe(expectedResult);
  });

  test('without a free time, the form asks for one as text', async () => {
    await writeAndSync((tx) => updateProfile(tx, { workingHours: [] }));
    expect(await fetchText(`${siteUrl}/book/time?service=${CUT.id}`)).toContain('When would suit you?');
  });

  test.each(['date=2027-02-30', 'date=9999-12-31', 'start=9999-12-31T23:00:00.000Z', 'start=a&start=b'])(
    'the query %s is ignored',
    async (query) => {
      for (const step of ['time', 'details', 'sent']) {
        expect((await fetch(`${siteUrl}/book/${step}?service=${CUT.id}&${query}`)).status).toBe(200);
      }
    },
  );
});

describe('the form', () => {
  test('stores a request with normalized addresses', async () => {
    await postBookingForm(siteUrl, { email: ' Mia@Example.com ' });
    expect(await refreshBookingRequests(owner)).toMatchObject([
      { firstName: 'Mia', phone: '+12025550143', email: 'mia@example.com', service: CUT, startAt: FRIDAY_START },
    ]);
  });

  test('stores a request that describes a time as text', async () => {
    await postBookingForm(siteUrl, { start: '', note: 'Any Saturday' });
    expect(await refreshBookingRequests(owner)).toMatchObject([{ startAt: null, note: 'Any Saturday' }]);
  });

  test.each([
    [{ firstName: ' ' }, 'Enter your first name.'],
    [{ phone: '' }, 'Enter a phone number or an email'],
    [{ phone: '555' }, 'Enter the whole number'],
    [{ email: 'a@example.com, b@example.com' }, 'Enter an email address'],
    [{ start: '' }, 'Tell us which days and times'],
    [{ note: 'x'.repeat(1001) }, '1,000 characters or fewer'],
    [{ start: '2027-01-07T19:00:00.000Z' }, 'no longer free'],
    [{ service: 'removed' }, 'no longer on the menu'],
    [{ honeypot: 'spam' }, 'Please send that again.'],
  ])('refuses invalid input %# and keeps the typed values', async (fields, expectedError) => {
    const { html } = await postBookingForm(siteUrl, fields);
    expect(html).toContain(expectedError);
    expect(html).toContain('value="Chen"');
    expect(await refreshBookingRequests(owner)).toEqual([]);
  });

  test('escapes markup in the values that it renders again', async () => {
    const markup = '"></textarea><blink>';
    const fields = { firstName: markup, lastName: markup, phone: markup, email: markup, note: markup };
    const { html } = await postBookingForm(siteUrl, { ...fields, service: markup });
    expect(html.match(/&lt;blink&gt;/g)).toHaveLength(5);
    expect(html).not.toContain('<blink>');
  });

  test('offers other times if the chosen one was booked meanwhile', async () => {
    await writeAndSync((tx) => addAppointment(tx, FRIDAY_VISIT));
    expect((await postBookingForm(siteUrl)).html).toContain('<option value="2027-01-08T20:00:00.000Z">');
  });

  test('a double submit stores one request', async () => {
    const responses = await Promise.all([postBookingForm(siteUrl), postBookingForm(siteUrl)]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await refreshBookingRequests(owner)).toHaveLength(1);
  });

  test('the eleventh request from one IP address is refused', async () => {
    for (let index = 0; index < 10; index += 1) await postBookingForm(siteUrl, { note: `Request ${index}` });
    expect((await postBookingForm(siteUrl)).status).toBe(429);
    expect(await refreshBookingRequests(owner)).toHaveLength(10);
  });

  test('stores nothing while booking is turned off', async () => {
    await publishSite(owner, { isBookingEnabled: false });
    await postBookingForm(siteUrl);
    expect(await refreshBookingRequests(owner)).toEqual([]);
  });
});

describe('mail', () => {
  test('the owner gets the request in their time zone', async () => {
    await postBookingForm(siteUrl);
    expect((await waitForRequestMail()).text).toMatch(/Mia Chen.*Friday, January 8 at 2:00\sPM.*\(202\) 555-0143/s);
  });

  test('an unconfirmed owner gets no visitor data', async () => {
    await updateOwner(backend, owner.ownerId, { emailConfirmedAt: null });
    await postBookingForm(siteUrl);
    const { subject, text } = await waitForRequestMail();
    expect(subject + text).not.toMatch(/Mia|555|Friday/);
  });

  test('the visitor gets nothing before the owner answers', async () => {
    await postBookingForm(siteUrl, { email: 'unanswered@example.com' });
    await waitForRequestMail();
    expect(backend.smtp.mails.map(({ to }) => to)).not.toContain('unanswered@example.com');
  });
});
