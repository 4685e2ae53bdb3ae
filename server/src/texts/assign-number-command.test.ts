import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';
import { createTestClient, listTextsTo, sendText } from '../../../test/support/sending.ts';
import { assignSenderNumber } from './sender-numbers.ts';

const COMMAND_PATH = fileURLToPath(new URL('assign-number-command.ts', import.meta.url));

let backend;
let owner;

beforeAll(async () => {
  backend = await startTestBackend();
  owner = await createTestOwner(backend, { tier: 'cloudText' });
  await assignSenderNumber(backend.server.context, (await createTestOwner(backend)).email, '+18005550102');
});
afterAll(() => backend.close());

test('after the command, the owner sends from the assigned number', async () => {
  const env = { ...process.env, ...backend.environment };
  await promisify(execFile)(process.execPath, [COMMAND_PATH, owner.email, '+18005550101'], { env });
  const client = createTestClient();
  await sendText(owner, [client]);
  expect(listTextsTo(backend, client)).toMatchObject([{ from: '+18005550101' }]);
});

test.each([
  ['800 555 0103', 'not an E.164 number'],
  ['+18005550100', 'is the shared number'],
  ['+18005550102', 'assigned to another account'],
])('assigning %s is refused', async (phone, expectedMessage) => {
  await expect(assignSenderNumber(backend.server.context, owner.email, phone)).rejects.toThrow(expectedMessage);
});
