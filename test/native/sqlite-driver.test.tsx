import { createTestDirectory } from '../support/book.ts';
import { installNativeModules } from './modules/native-modules.ts';

// In development, expo-sqlite connects to Metro's inspector.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

installNativeModules(createTestDirectory());
const { openSqliteDriver } = jest.requireActual('@regulars/app/device/sqlite-driver.ts');

const SELECT_TWICE = 'select ? union all select ?';

test('overlapping runs of one statement each return their own rows', async () => {
  const driver = await openSqliteDriver('overlap.db');
  await driver.executeStatement(SELECT_TWICE, ['cached', 'cached']);
  const results = await Promise.all(['a', 'b'].map((value) => driver.executeStatement(SELECT_TWICE, [value, value])));
  expect(results.map((rows) => rows.join())).toEqual(['a,a', 'b,b']);
});

test('a statement runs again after its eviction from the cache', async () => {
  const driver = await openSqliteDriver('eviction.db');
  for (let value = 0; value < 1000; value += 1) await driver.executeStatement(`select ${value}`, []);
  expect(await driver.executeStatement('select 0', [])).toEqual([[0]]);
});
