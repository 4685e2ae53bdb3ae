import { range } from 'es-toolkit';
import { startTestBackend } from '../support/backend.ts';
import { runHistory } from './simulation/run-history.ts';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

test.each(range(1, 25))('history %i converges and loses no uncontested edit', async (seed) => {
  await expect(runHistory(backend, seed)).resolves.toBeUndefined();
});
