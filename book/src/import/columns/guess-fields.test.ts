import { reportImport } from '../../../../test/support/import.ts';

const ANA = { firstName: 'Ana', lastName: 'Ruiz', phone: '+12025550143' };

async function importClients(...lines) {
  return (await reportImport(lines)).clients;
}

test.each([
  ['no header', ['Ana,Ruiz,202-555-0143']],
  ['no header and one name column', ['202-555-0143,Ana Ruiz']],
  ['a title but no header', ['Client list', '', 'Ana Ruiz,202-555-0143']],
  ['title rows that hold a phone', ['Studio,Juniper', 'Phone,202-555-0100', 'First,Last,Cell', 'Ana,Ruiz,2025550143']],
  ['a repeated header and a total', ['Name,Phone', 'Ana Ruiz,2025550143', 'Name,Phone', 'Total,1']],
  ['headers in an unknown language', ['Imię,Nazwisko,Komórka', 'Ana,Ruiz,2025550143']],
  ['Name beside Surname', ['Name,Surname,Tel.', 'Ana,Ruiz,2025550143']],
  ['Nom beside Prénom', ['Nom;Prénom;Téléphone', 'Ruiz;Ana;2025550143']],
  ['camel case headers', ['firstName,lastName,mobilePhone', 'Ana,Ruiz,2025550143']],
  ['an unknown phone header', ['Client,Reach them on', 'Ana Ruiz,(202) 555-0143']],
  ['semicolons under a title with a comma', ['Clients, 2027', 'Name;Phone', 'Ruiz, Ana;2025550143']],
  ['a delimiter hint', ['sep=|', 'Name|Phone', 'Ana Ruiz|2025550143']],
  ['spaces before quoted cells', ['Name, Notes, Phone', 'Ana Ruiz, "6N, 20 vol", 2025550143']],
  ['dashes between cells', ['Ana Ruiz - 202-555-0143']],
  ['dashes inside a cell', ['Ana Ruiz,202 - 555 - 0143']],
  ['Contact No. beside a second phone', ['Name,Contact No.,Alt No', 'Ana Ruiz,2025550143,2025550100']],
  ['an invitee beside the user', ['User Name,Invitee Name,Phone', 'Jo Ellis,Ana Ruiz,2025550143']],
])('a table with %s is recognized', async (_layout, lines) => {
  expect(await importClients(...lines)).toMatchObject([ANA]);
});

test.each([
  ['Emergency contact phone', '202-555-0100'],
  ['Customer #', '2025550100'],
  ['Client ID', '2025550100'],
  ['Business Fax', '202-555-0100'],
  ['Referred by', 'ben@example.com'],
  ['Stylist last name', 'Ellis'],
  ['Next appointment', '2026-12-20'],
  ['Last emailed', '2026-12-20'],
  ['Started with me', '3/14/2005'],
  ['No shows', '1'],
])('the look-alike column "%s" is left out', async (header, value) => {
  expect(await importClients(`${header},Name`, `${value},Ana`)).toEqual(await importClients('Name', 'Ana'));
});

test.each([
  ['Accepts marketing', 'No', true, true],
  ['Accepts marketing', 'Yes', false, false],
  ['Unsubscribed', 'No', false, false],
  ['Email Unsubscribed', 'TRUE', true, false],
  ['Email Subscription Status', 'unknown', false, false],
  ['Status', 'unsubscribed', true, false],
  ['SMS opt-in', 'N', false, true],
  ['Can we text you promotions?', 'No thanks', false, true],
  ['Can we text you promotions?', 'Yes please', false, false],
  ['DND', 'Yes', true, true],
  ['Do not text', 'asked in May', false, true],
  ['Do not contact,SMS opt-in', 'x,yes', true, true],
])('"%s" of "%s" gives optOutEmail %s and optOutText %s', async (header, value, optOutEmail, optOutText) => {
  expect(await importClients(`Name,${header}`, `Ana,${value}`)).toMatchObject([{ optOutEmail, optOutText }]);
});

test.each([
  ['Days Since Last Appointment', '7', { lastVisit: '2026-12-31' }],
  ['Birth month,Birth day', 'April,30', { birthday: '--04-30' }],
  ['Frequency', '5 weeks', { returnIntervalDays: 35 }],
  ['Rebook (weeks)', '4', { returnIntervalDays: 28 }],
  ['Last in', 'Dec 2', { lastVisit: '2026-12-02' }],
  ['Last in', 'Jan 7', { lastVisit: '2027-01-07' }],
  ['Dernier RDV', '15 déc. 2026', { lastVisit: '2026-12-15' }],
  ['Client since', '2019', { clientSince: '2019-01-01' }],
  ['Client since', 'Mar 2021', { clientSince: '2021-03-01' }],
  ['Aniversário', '25/12', { birthday: '--12-25' }],
  ['生年月日', '1990/03/14', { birthday: '1990-03-14' }],
  ['Observações', 'barba', { notes: 'barba' }],
  ['Email', 'noemail@example.com', { email: null, notes: '' }],
  ['Allergies', 'PPD', { alert: 'Allergies: PPD' }],
  ['Color formula', '6N', { notes: 'Color formula: 6N' }],
  ['Country code,Mobile', '44,2079460123', { phone: '+442079460123' }],
])('"%s" of "%s" gives %j', async (header, value, expected) => {
  expect(await importClients(`Name,${header}`, `Ana,${value}`)).toMatchObject([expected]);
});

test('one contact column can hold phones and emails', async () => {
  expect(await importClients('Name,Contact', 'Ana,ana@example.com', 'Ben,202-555-0144')).toMatchObject([
    { email: 'ana@example.com', phone: null },
    { email: null, phone: '+12025550144' },
  ]);
});
