import { screen } from '@testing-library/react-native';
import { addTestClient, addTestVisit } from '../../support/appointments.ts';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

function renderWithVisit(localStart = '2027-01-07T11:00') {
  return renderApp({
    async seedBook(book) {
      await addTestClient(book);
      await addTestVisit(book, localStart, { price: 5000 });
    },
  });
}

async function openCalendarAction(name) {
  await pressControl('Calendar', 'tab');
  await pressControl('More actions');
  await pressControl(name);
}

test('a visit booked from a slot of the week view shows in the calendar', async () => {
  await renderWithVisit();
  await pressControl(/^Visits this week/);
  await pressControl(/^Book Fri, Jan 8, 2:00/);
  await pressControl(/^Client:/);
  await pressControl(/Ana Ruiz/);
  await screen.findByDisplayValue('Cut');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: /^Ana Ruiz, .*2:00\sPM – .*, Tomorrow/ })).toBeOnTheScreen();
});

test('Finish visit records the tip', async () => {
  await renderWithVisit();
  await pressControl(/Ana Ruiz/);
  await pressControl('Finish visit');
  await typeText('Tip', '12');
  await pressControl('Finish visit');
  expect(await screen.findByText('$12')).toBeOnTheScreen();
});

test('Reschedule moves the visit to an open time', async () => {
  await renderWithVisit();
  await pressControl(/Ana Ruiz/);
  await pressControl('Reschedule');
  await pressControl(/^3:00/, 'radio');
  await pressControl('Save');
  expect(await screen.findByText(/^3:00\sPM – 4:00\sPM$/)).toBeOnTheScreen();
});

test('unmarked visits are settled from Home', async () => {
  await renderWithVisit('2027-01-05T11:00');
  await pressControl(/1 past visit to mark/);
  await pressControl('Mark all done');
  expect(await screen.findByText('1 visit marked')).toBeOnTheScreen();
});

test('blocked time shows in the calendar', async () => {
  await renderApp();
  await openCalendarAction(/Block time/);
  await typeText('Title', 'Lunch');
  await pressControl(/^From:/);
  await pressControl(/^1\sPM$/, 'radio');
  await pressControl('Done');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: /^Lunch, 1:00\sPM – 2:00\sPM, Today/ })).toBeOnTheScreen();
});

test('a new service shows on the menu', async () => {
  await renderApp();
  await openCalendarAction(/Service menu/);
  await pressControl('Add service');
  await typeText('Name', 'Gloss');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: /Gloss/ })).toBeOnTheScreen();
});

test('Working hours opens with the default hours', async () => {
  await renderApp();
  await openCalendarAction(/Working hours/);
  expect(await screen.findByRole('button', { name: /^Tuesday opens: 9:00/ })).toBeOnTheScreen();
});
