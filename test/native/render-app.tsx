import { randomUUID } from 'node:crypto';
import { App } from '@regulars/app/App.tsx';
import { createHttpClient } from '@regulars/app/backend/http-client.ts';
import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import { createObservable } from '@regulars/app/state/observable.ts';
import { NEW_YORK_DEFAULTS } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openTestBook } from '../support/book.ts';
import { createTestLocalBackend } from '../support/local-backend.ts';
import { createMemorySessionStore } from '../support/session.ts';

/** Renders the whole app, offline, on a real SQLite book that `seedBook` can fill first. */
export async function renderApp({ seedBook = async () => {}, ...overrides } = {}) {
  const driver = openNodeSqliteDriver();
  const book = await openTestBook({ driver });
  await seedBook(book);

  const session = createMemorySessionStore();
  const api = createHttpClient({
    serverUrl: '',
    session,
    fetch: () => Promise.reject(new TypeError('Network request failed')),
  });
  const services = {
    clock: book.clock,
    createId: randomUUID,
    openDatabase: async () => driver,
    files: book.files,
    deviceLocale: { ...NEW_YORK_DEFAULTS, locale: 'en-US', firstWeekday: 7 },
    network: createObservable('offline'),
    documentPicker: { pickDocument: jest.fn() },
    sharer: { share: jest.fn(), copyText: jest.fn() },
    launcher: {
      startCall: jest.fn(),
      composeText: jest.fn(),
      composeEmail: jest.fn(),
      openWebPage: jest.fn(),
      openAppSettings: jest.fn(),
    },
    notifier: {
      hasPermission: async () => false,
      requestPermission: async () => false,
      subscribeToTaps: () => () => {},
    },
    crashReporter: { reportError: jest.fn() },
    session,
    api,
    billing: createTestLocalBackend({ session }).billing,
    legalUrls: { terms: 'https://regulars.example/terms', privacy: 'https://regulars.example/privacy' },
    messageSender: createMessageSender(api),
    ...overrides,
  };
  await render(<App services={services} />);
  await screen.findByRole('button', { name: /^Total clients/ });
  return { book, services };
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
