import { clients } from '@regulars/book/clients/tables.ts';
import { openTestBook } from '../../../test/support/book.ts';

// Loading Sentry starts an interval, which would keep jest from exiting if it were a real one.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual('@sentry/react-native');
const { createCrashReporter } = jest.requireActual('./crash-reporter.ts');

const CLIENT_DATA = /Ximena|Quintero|2025550143|ximena@example\.com|Elm/;

async function provokeDatabaseError() {
  const book = await openTestBook();
  const incompleteRow = {
    firstName: 'Ximena',
    lastName: 'Quintero',
    phone: '+12025550143',
    notes: 'Lives\n    at Elm (Street.js:1:2)',
  };
  return book.write((tx) => tx.db.insert(clients).values(incompleteRow)).catch((error) => error);
}

let databaseError;
let envelope;

beforeAll(async () => {
  databaseError = await provokeDatabaseError();
  const crashReporter = createCrashReporter('http://key@127.0.0.1/1');
  const transport = Sentry.getClient().getTransport();
  const sentEnvelope = new Promise((resolve) => {
    jest.spyOn(transport, 'send').mockImplementation(async (sent) => {
      resolve(JSON.stringify(sent));
      return {};
    });
  });
  Sentry.addBreadcrumb({ message: 'Tapped ximena@example.com' });
  crashReporter.reportError(new Error('Sync failed', { cause: databaseError }), 'sync');
  envelope = await sentEnvelope;
});

afterAll(() => Sentry.close());

test('a report omits the client data that a database error quotes', () => {
  expect(databaseError.message).toMatch(CLIENT_DATA);
  expect(envelope).not.toMatch(CLIENT_DATA);
});

test('a report names the source of the error', () => {
  expect(envelope).toContain('"source":"sync"');
});
