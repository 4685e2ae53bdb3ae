import { join } from 'node:path';
import { createTestDirectory } from '../../test/support/book.ts';
import { createTestClock } from '../../test/support/clock.ts';
import { createPurchaseCommand } from '../../test/support/store.ts';
import { startRevenueCatServer } from './revenuecat-server.ts';

test('purchases survive a restart', async () => {
  const options = { serverUrl: '', clock: createTestClock(), stateFile: join(createTestDirectory(), 'purchases.json') };
  const firstRun = await startRevenueCatServer(options);
  firstRun.applyCommand(createPurchaseCommand({ ownerId: 'owner' }, 'website_monthly'));
  await firstRun.close();

  const secondRun = await startRevenueCatServer(options);
  await secondRun.close();
  expect(secondRun.listPurchases('owner')).toMatchObject([{ productId: 'website_monthly', status: 'paid' }]);
});
