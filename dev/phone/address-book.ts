import type { AddressBook } from '@regulars/app/features/import/address-book.ts';
import type { ContactCard } from '@regulars/book/import/sources/contact-sheet.ts';
import { formatPhone } from '@regulars/core/clients/phone.ts';
import { range } from 'es-toolkit';
import { getSamplePerson } from '../sample/sample-people.ts';
import { requestPermission } from './permissions.ts';

/** The first three are also clients of the sample book. */
const PERSON_INDEXES = [...range(3), ...range(5500, 5537)];

function createContact(personIndex: number): ContactCard {
  const { firstName, lastName, phone, email } = getSamplePerson(personIndex);
  return {
    firstName,
    lastName,
    fullName: `${firstName} ${lastName}`,
    phones: [{ number: `+1 ${formatPhone(phone, 'US')}`, label: 'mobile' }],
    emails: personIndex % 2 === 0 ? [email] : [],
    birthday: personIndex % 5 === 0 ? `--${(personIndex % 12) + 1}-${(personIndex % 28) + 1}` : '',
  };
}

export const addressBook: AddressBook = {
  async listContacts() {
    if (!(await requestPermission('contacts'))) return 'denied';
    return { contacts: PERSON_INDEXES.map(createContact), isLimited: false };
  },
};
