import { getProfile } from '@regulars/book/profile/profile.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../render-app.tsx';

async function openVisitReminders() {
  const { book } = await renderApp();
  await pressControl(/Messages/, 'tab');
  await pressControl('Scheduled', 'radio');
  await pressControl('Set up reminders');
  return book;
}

test('the switch turns reminders on', async () => {
  const book = await openVisitReminders();
  await fireEvent(await screen.findByLabelText('Remind the day before'), 'valueChange', true);
  await waitFor(async () =>
    expect(await getProfile(book)).toMatchObject({ sendsReminders: true, sendsConfirmations: false }),
  );
});

test('edited wording is shown with an example visit', async () => {
  await openVisitReminders();
  await pressControl('Edit wording of the reminder');
  await typeText('Message', 'See you {date}, {first_name}');
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
  expect(await screen.findByText('See you Friday, January 8, Ana')).toBeOnTheScreen();
});

test.each([
  ['See you {day}', /\{day\} can’t be filled in/],
  ['x'.repeat(700), /too long for a text/],
])('invalid wording is refused beside the field (%#)', async (body, expectedError) => {
  await openVisitReminders();
  await pressControl('Edit wording of the confirmation');
  await typeText('Message', body);
  await pressControl('Save');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});
