/** In the composer, adds clients to the recipients by their full names. */
async function chooseRecipients(phone, fullNames) {
  await phone.tap(/^To: /);
  for (const fullName of fullNames) {
    await phone.fill('Search name or phone', fullName);
    await phone.tap(new RegExp(`^${fullName}`), 'checkbox');
  }
  await phone.tap('Done');
}

/** Writes a message from the Messages tab and stops before Send. `channel` is "Email" or "Text". */
export async function composeMessage(phone, { channel, to, subject = 'News', body = 'Hi {first_name}!' }) {
  await phone.openTab('Messages');
  await phone.tap('New message');
  await phone.tap(channel, 'radio');
  await chooseRecipients(phone, to);
  if (channel === 'Email') await phone.fill('Subject', subject);
  await phone.fill('Message', body);
}

/** Taps Send in the composer and waits until every recipient has been sent the message. */
export async function sendDraft(phone) {
  await phone.tap('Send');
  await phone.getByRole('button', 'Send').waitFor({ state: 'hidden' });
  await phone
    .getByText(/^Sent to \d|^\d+ sent$|^(Sent|Delivered)$/)
    .first()
    .waitFor();
}

export async function openReturnReminders(phone) {
  await phone.openTab('Home');
  await phone.tap(/due to come back/);
}

/** Returns the emails that the owner with `ownerEmail` sent to clients. */
export function listClientMails(backend, ownerEmail) {
  return backend.smtp.mails.filter(({ replyTo }) => replyTo?.includes(ownerEmail));
}
