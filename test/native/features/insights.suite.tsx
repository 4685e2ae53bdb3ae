import { screen, waitFor } from '@testing-library/react-native';
import { addClientWithVisits, createVisits } from '../../support/insights.ts';
import { pressControl, renderApp } from '../render-app.tsx';

async function openTab(name) {
  await renderApp({
    async seedBook(book) {
      await addClientWithVisits(book, 'Ana', createVisits('2026-09-03', '2026-10-08', '2026-11-12'), {
        email: 'ana@example.com',
      });
      await addClientWithVisits(book, 'Anna', [], { email: 'ana@example.com' });
    },
  });
  await pressControl(name, 'tab');
}

test('a bar opens the clients of its month', async () => {
  await openTab('More');
  await pressControl(/Insights/);
  await pressControl(/November 2026: \$50, plus \$0 in tips$/);
  expect(await screen.findByRole('button', { name: 'Message 1 client' })).toBeOnTheScreen();
});

test('all rhythms can be applied at once', async () => {
  await openTab('More');
  await pressControl(/Insights/);
  await pressControl('Loyalty', 'tab');
  await pressControl(/Client rhythms/);
  await pressControl('Use 1 rhythm');
  expect(await screen.findByText('Nothing to adjust')).toBeOnTheScreen();
});

test('applying one client’s rhythm can be undone', async () => {
  await openTab('Clients');
  await pressControl(/Ana/);
  await pressControl('Remind me every 5 weeks');
  await waitFor(() => expect(screen.queryByText('Remind me every 5 weeks')).toBeNull());
  await pressControl('Undo');
  expect(await screen.findByText('Remind me every 5 weeks')).toBeOnTheScreen();
});

test('a gap in the calendar menu lists a due client with the reason', async () => {
  await openTab('Calendar');
  await pressControl('More actions');
  await pressControl(/Fill the gap at 10:00/);
  expect(await screen.findByText(/Comes Thursdays around this time/)).toBeOnTheScreen();
});

test('a duplicate pair can be merged', async () => {
  await openTab('More');
  await pressControl(/Duplicate clients/);
  await pressControl('Merge…');
  await pressControl('Merge into one client');
  expect(await screen.findByText('No duplicates found')).toBeOnTheScreen();
});
