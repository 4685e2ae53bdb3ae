/** Runs the shipped entry with its device adapters and their libraries, on stand-ins for the native modules. */
import { join } from 'node:path';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createTestDirectory } from '../support/book.ts';
import { TEST_NOW } from '../support/clock.ts';
import { installNativeModules } from './modules/native-modules.ts';
import { pressControl, typeText } from './render-app.tsx';

// In development, expo-sqlite connects to Metro's inspector.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
jest.useFakeTimers({ now: new Date(TEST_NOW) });

const databaseDirectory = createTestDirectory();
const { ExpoSplashScreen, RNShare } = installNativeModules(databaseDirectory);
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../app/index.ts');

async function launchApp() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const RootComponent = getRootComponent();
  await render(<RootComponent />);
  await screen.findByRole('button', { name: /^Total clients/ });
}

test('the app controls when the splash screen hides', async () => {
  await launchApp();
  expect(ExpoSplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(ExpoSplashScreen.hide).toHaveBeenCalled();
});

test('a client added through the form is stored in the database file', async () => {
  await launchApp();
  await pressControl('Add your first client');
  await typeText('First name', 'Zoë');
  await typeText('Phone', '(202) 555-0143');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Zoë' });

  const driver = openNodeSqliteDriver(join(databaseDirectory, 'book.db'));
  expect(await driver.executeStatement('select first_name, phone from clients', [])).toEqual([['Zoë', '+12025550143']]);
});

test('an export is shared from the cache directory', async () => {
  await launchApp();
  await pressControl('More', 'tab');
  await pressControl(/Back up, or restore/);
  await pressControl('Export');
  await waitFor(() => expect(RNShare.open).toHaveBeenCalled());

  const [{ url, urls }] = RNShare.open.mock.lastCall;
  expect(url ?? urls[0]).toMatch(/\/cache\/archives\/outgoing\/Regulars-[\d-]+\.zip$/);
});
