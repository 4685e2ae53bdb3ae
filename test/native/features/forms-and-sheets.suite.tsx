import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { openScreen, pressControl, renderApp, typeText } from '../render-app.tsx';

beforeEach(async () => {
  await renderApp();
  await openScreen('ClientForm');
});

function pressHardwareBack() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function performEscapeGesture() {
  const [sheetLayer] = screen.container.queryAll(({ props }) => props.onAccessibilityEscape);
  return fireEvent(sheetLayer, 'accessibilityEscape');
}

test('a sheet hides the screen below it from screen readers', async () => {
  await pressControl(/^Birthday month/);
  await screen.findByRole('button', { name: 'March' });
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('the system’s back action closes a sheet and keeps its screen', async () => {
  await pressControl(/^Birthday month/);
  await screen.findByRole('heading', { name: 'Birthday month' });
  if (Platform.OS === 'android') await pressHardwareBack();
  else await performEscapeGesture();
  expect(await screen.findByRole('heading', { name: 'New client' })).toBeOnTheScreen();
});

test('going back from a changed form asks first', async () => {
  await typeText('First name', 'Ana');
  if (Platform.OS === 'android') await pressHardwareBack();
  else await pressControl('Back');
  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('a field error is announced on iOS, which has no live regions', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await pressControl('Save');
  await screen.findByText('Enter a first name.');
  const isAnnounced = announce.mock.calls.some(([message]) => message === 'Enter a first name.');
  expect(isAnnounced).toBe(Platform.OS === 'ios');
});

test('Return moves the focus to the next field', async () => {
  await fireEvent(await screen.findByLabelText('First name'), 'submitEditing');
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});
