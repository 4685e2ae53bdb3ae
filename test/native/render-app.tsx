import { navigationRef } from '@regulars/app/navigation/routes.ts';
import { openBook } from '@regulars/book/book.ts';
import { randomUUID } from 'node:crypto';
import { App } from '@regulars/app/App.tsx';
import { createHttpClient } from '@regulars/app/backend/http-client.ts';
import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import { createObservable } from '@regulars/app/state/observable.ts';
import { NEW_YORK_DEFAULTS } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { openTestBook } from '../support/book.ts';
import { createTestLocalBackend } from '../support/local-backend.ts';
import { createMemorySessionStore } from '../support/session.ts';

// A pass-through spy. Screens are notified only of commits on the `Book` that the app itself opened.
jest.mock('@regulars/book/book.ts', () => ({
  openBook: jest.fn(jest.requireActual('@regulars/book/book.ts').openBook),
}));

// Reanimated warns about react-native-sortables' hooks, and about mocked views, which have no native tag.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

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
  await screen.findByRole('button', { name: /^Total clients/, includeHiddenElements: true });
  return { book: await openBook.mock.results.at(-1).value, services };
}

export function openScreen(screenName, params) {
  return act(() => navigationRef.navigate('HomeTab', { screen: screenName, params }));
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
