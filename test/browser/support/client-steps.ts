/** Adds a client through the form and ends on their page. `fields` maps labels to typed text. */
export async function addClient(phone, fullName, fields = {}) {
  const [firstName, ...lastNames] = fullName.split(' ');
  await phone.openTab('Clients');
  await phone.tap('Add client');
  for (const [label, text] of Object.entries({
    'First name': firstName,
    'Last name': lastNames.join(' '),
    ...fields,
  })) {
    await phone.fill(label, text);
  }
  await phone.tap('Save');
  await phone.getByRole('heading', fullName).waitFor();
}
