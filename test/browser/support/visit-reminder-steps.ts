async function openVisitReminders(phone) {
  await phone.openTab('Messages');
  await phone.tap('Visit reminders');
}

/** Turns on the given switches, by default both, and ends on Visit reminders. */
export async function enableVisitReminders(phone, labels = ['Confirm new bookings', 'Remind the day before']) {
  await openVisitReminders(phone);
  for (const name of labels) {
    await phone.tap(name, 'switch');
    await phone.root.getByRole('switch', { name, checked: true }).waitFor();
  }
}

export async function openScheduledMessages(phone) {
  await phone.openTab('Messages');
  await phone.tap('Scheduled', 'radio');
}
