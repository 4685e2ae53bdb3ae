import { App } from '@regulars/app/App.tsx';
import { render, screen } from '@testing-library/react-native';
import { createMemorySessionStore } from '../../support/session.ts';

// React logs every error that an error boundary catches.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => {
  console.error.mockRestore();
});

test('the splash screen hides when the database fails to open', async () => {
  const onReady = jest.fn();
  const services = {
    openDatabase: () => Promise.reject(new Error('SQLITE_FULL')),
    session: createMemorySessionStore(),
    crashReporter: { reportError: jest.fn() },
  };
  await render(<App services={services} onReady={onReady} />);
  await screen.findByRole('button', { name: 'Try again' });
  expect(onReady).toHaveBeenCalled();
});
