import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

test('Call dials the E.164 number of a client added through the form', async () => {
  const { services } = await renderApp();
  await pressControl('Add your first client');
  await typeText('First name', 'Ana');
  await typeText('Phone', '(202) 555-0143');
  await pressControl('Save');
  await pressControl('Call');
  expect(services.launcher.startCall).toHaveBeenCalledWith('+12025550143');
});

test('the form requires a first name', async () => {
  await renderApp();
  await pressControl('Clients', 'tab');
  await pressControl('Add client');
  await pressControl('Save');
  expect(await screen.findByText('Enter a first name.')).toBeOnTheScreen();
});
