import { addClient } from '@regulars/book/clients/client-commands.ts';
import { listNotes } from '@regulars/book/notes/note-queries.ts';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

async function openFromMore(name) {
  const app = await renderApp();
  await pressControl('More', 'tab');
  await pressControl(name);
  return app;
}

test('a note is saved', async () => {
  const { book } = await openFromMore(/Notes & Lists/);
  await pressControl('New note');
  await typeText('Note', 'Raise prices');
  await pressControl('Save');
  await screen.findByText('Raise prices');
  expect(await listNotes(book)).toMatchObject([{ preview: 'Raise prices' }]);
});

test('the quantity of a list item can be changed', async () => {
  await openFromMore(/Notes & Lists/);
  await pressControl('New list');
  await typeText('Title', 'Supplies');
  await pressControl('Save');
  await typeText('New item', 'Foils');
  await pressControl('Add');
  await pressControl('Quantity of Foils: 1');
  await typeText('Quantity', '3');
  await pressControl('Save');
  expect(await screen.findByLabelText('Quantity of Foils: 3')).toBeOnTheScreen();
});

test('Business profile rejects a review link for another site', async () => {
  await openFromMore(/Business profile/);
  await typeText('Google review link', 'yelp.com/biz/juniper');
  await pressControl('Save');
  expect(await screen.findByText(/^Paste a link like g\.page/)).toBeOnTheScreen();
});

test('Settings shows the time zone of the device', async () => {
  await openFromMore(/Settings/);
  expect(await screen.findByLabelText(/^Time zone: New York/)).toBeOnTheScreen();
});

test('snoozing the only due client empties Return reminders', async () => {
  await renderApp({
    seedBook: (book) => book.write((tx) => addClient(tx, { firstName: 'Ana', recordedLastVisitOn: '2026-10-01' })),
  });
  await pressControl(/1 due to come back/);
  await pressControl('Snooze 7 days');
  expect(await screen.findByText('Nobody is due')).toBeOnTheScreen();
});
