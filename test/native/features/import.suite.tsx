import { createMemoryReader } from '@regulars/dev/node/import-bytes.ts';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../render-app.tsx';

test('a file is mapped, previewed and imported', async () => {
  const reader = createMemoryReader(new Uint8Array(Buffer.from('Name,Birthday\nKai Ito,03/04/1990')));
  await renderApp({ documentPicker: { pickDocument: async () => ({ name: 'clients.csv', reader }) } });
  await pressControl('Import your clients');
  await pressControl('Choose a file');
  await pressControl('Apr 3, day first', 'radio');
  await pressControl('Preview');
  await pressControl('Import 1 row');
  expect(await screen.findByText('1 added, 0 skipped')).toBeOnTheScreen();
});

test('limited access to contacts offers Settings', async () => {
  const contact = { firstName: 'Kai', lastName: '', fullName: 'Kai', phones: [], emails: [], birthday: '' };
  const { services } = await renderApp({
    addressBook: { listContacts: async () => ({ contacts: [contact], isLimited: true }) },
  });
  await pressControl('Import your clients');
  await pressControl('Choose from contacts');
  await pressControl('Share more in Settings');
  expect(services.launcher.openAppSettings).toHaveBeenCalled();
});
