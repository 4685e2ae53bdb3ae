import {
  bookAppointment,
  chooseClient,
  chooseDate,
  chooseTime,
  fillAppointmentForm,
} from './support/appointment-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';

async function openCalendarAction(phone, name) {
  await phone.openTab('Calendar');
  await phone.tap('More actions');
  await phone.tap(name);
}

/** The processing gap has the form's defaults: 30 minutes, after 30 minutes. */
async function addService(phone, { name, durationMin, price, hasProcessingGap }) {
  await phone.tap('Add service');
  await phone.fill('Name', name);
  await phone.fill('Duration in minutes', String(durationMin));
  await phone.fill('Price', String(price));
  if (hasProcessingGap) await phone.tap('Processing gap', 'switch');
  await phone.tap('Save');
  await phone.getByRole('heading', 'Service menu').waitFor();
}

test.describe('with a client', () => {
  test.beforeEach(({ phone }) => addClient(phone, 'Ana Ruiz'));

  test('a partial overlap warns, saves and shows side by side', async ({ phone }) => {
    await bookAppointment(phone, { time: '9:30 AM' });
    await phone.tap('Book');
    await fillAppointmentForm(phone, { time: '9:15 AM', durationMin: 45 });
    await expect(phone.getByText(/^Overlaps Ana Ruiz on Jan 7, 9:30/)).toBeVisible();
    await phone.tap('Save');

    await phone.openTab('Calendar');
    const firstBox = await phone.getByRole('button', /^Ana Ruiz, .*9:15\sAM –/).boundingBox();
    const secondBox = await phone.getByRole('button', /^Ana Ruiz, .*9:30\sAM –/).boundingBox();
    expect(firstBox.x + firstBox.width).toBeLessThanOrEqual(secondBox.x);
  });

  test('several menu services make one visit with their length, price and processing gap', async ({ phone }) => {
    await openCalendarAction(phone, 'Service menu');
    await addService(phone, { name: 'Cut', durationMin: 45, price: 50 });
    await addService(phone, { name: 'Color', durationMin: 90, price: 110, hasProcessingGap: true });
    await phone.tap('Back');
    await phone.tap(/^Book Thu, Jan 7, 11:00/);
    await chooseClient(phone, 'Ana Ruiz');
    await phone.tap('Cut', 'checkbox');
    await phone.tap('Color', 'checkbox');
    await phone.tap('Save');
    await expect(phone.getByRole('button', /^Ana Ruiz, .*11:00\sAM – 1:15\sPM, Today/)).toContainText(
      'Cut + Color · $160',
    );
    await expect(phone.getByRole('button', /^Processing gap, book 12:15/)).toBeVisible();
  });

  test('a time that the clocks skip is pointed out', async ({ phone }) => {
    await phone.tap('Book');
    await fillAppointmentForm(phone, { date: '2027-03-14', time: '2:30 AM' });
    await expect(phone.getByText(/clocks go forward that day/)).toBeVisible();
  });

  test('a visit across midnight shows on the next day too', async ({ phone }) => {
    await bookAppointment(phone, { time: '11:00 PM', durationMin: 120 });
    await phone.openTab('Calendar');
    await phone.tap('Next day');
    await expect(phone.getByRole('button', /^Ana Ruiz, .*11:00\sPM – 1:00\sAM, Today/)).toBeInViewport();
  });

  test('a no-show can be undone', async ({ phone }) => {
    await bookAppointment(phone);
    await phone.tap(/^Today/);
    await phone.tap('No-show');
    await phone.tap('Undo no-show');
    await expect(phone.getByRole('button', 'Mark done')).toBeVisible();
  });

  test.describe('and the second visit of a repeat', () => {
    test.beforeEach(async ({ phone }) => {
      await phone.tap('Book');
      await fillAppointmentForm(phone, { date: '2027-03-02', time: '10:00 AM' });
      await phone.tap(/^Repeat:/);
      await phone.tap('Every 2 weeks');
      await phone.tap('Save');
      await phone.tap('Show more upcoming visits');
      await phone.tap(/^Tue, Mar 16, 10:00\sAM/);
    });

    test('rescheduling this and later leaves the first visit', async ({ phone }) => {
      await phone.tap('Reschedule');
      await chooseTime(phone, 'Time', '3:00 PM');
      await phone.tap('This and later', 'radio');
      await phone.tap('Save');
      await phone.getByRole('heading', 'Appointment').waitFor();
      await phone.tap('Back');
      await expect(phone.getByRole('button', /^Tue, Mar/)).toHaveText([/2, 10:00/, /16, 3:00/, /30, 3:00/]);
    });

    test('cancelling this visit leaves the others booked', async ({ phone }) => {
      await phone.tap('Cancel visit');
      await phone.tap('This visit');
      await phone.tap('Back');
      await expect(phone.getByRole('button', /Cancelled$/)).toHaveText([/Mar 16/]);
    });

    test('deleting this and later leaves the first visit', async ({ phone }) => {
      await phone.tap('Delete');
      await phone.tap(/^This and later/);
      await expect(phone.getByRole('button', /^Tue, /)).toHaveText([/Mar 2,/]);
    });
  });
});

test('a new client is added from the picker', async ({ phone }) => {
  await phone.openTab('Calendar');
  await phone.tap('Book');
  await phone.tap(/^Client:/);
  await phone.fill('Search name or phone', 'ben cho');
  await phone.tap('Add a new client');
  await phone.tap('Add client');
  await phone.tap('Save');
  await expect(phone.getByRole('button', /^Ben Cho, .*Today/)).toBeVisible();
});

test('booking during a vacation warns', async ({ phone }) => {
  await openCalendarAction(phone, /^Block time/);
  await phone.fill('Title', 'Vacation');
  await phone.tap('All day', 'switch');
  await phone.tap(/^Last day:/);
  await chooseDate(phone, '2027-01-20');
  await phone.tap('Save');

  await phone.tap(/^Go to date/);
  await chooseDate(phone, '2027-01-19');
  await phone.tap(/^Book Tue, Jan 19, 10:00/);
  await expect(phone.getByText(/^Overlaps Vacation on Jan 19, all day/)).toBeVisible();
});

test('a day that is opened in Working hours offers open times', async ({ phone }) => {
  await openCalendarAction(phone, 'Working hours');
  await phone.tap('Monday', 'switch');
  await chooseTime(phone, 'Monday opens', '5:00 PM');
  await phone.tap('Save');
  await phone.tap('Book');
  await fillAppointmentForm(phone, { date: '2027-01-11' });
  await expect(phone.getByRole('radio')).toHaveText([/5:00\sPM/]);
});

test('a swipe to the left shows the next day', async ({ phone, page }) => {
  await phone.openTab('Calendar');
  await phone.getByRole('button', /^Book Thu, Jan 7, 11:00/).waitFor();
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(120, 400, { steps: 8 });
  await page.mouse.up();
  await expect(phone.getByRole('button', /^Book Fri, Jan 8, 11:00/)).toBeVisible();
});
