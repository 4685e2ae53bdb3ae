import { partition } from 'es-toolkit';
import { isMobileLabel } from '../values/addresses.ts';
import type { Sheet } from './sheet.ts';

/** A person from a vCard file or from the phone's address book. Missing text is "". */
export interface ContactCard {
  firstName: string;
  lastName: string;
  fullName: string;
  phones: { number: string; label: string }[];
  emails: string[];
  birthday: string;
  tags?: string;
  notes?: string;
}

const HEADERS = ['First name', 'Last name', 'Full name', 'Mobile', 'Phone', 'Email', 'Birthday', 'Tags', 'Notes'];

function toCells(contact: ContactCard): string[] {
  const { firstName, lastName, fullName, phones, emails, birthday, tags = '', notes = '' } = contact;
  const phoneCells = partition(phones, ({ label }) => isMobileLabel(label)).map((group) =>
    group.map(({ number }) => number).join('\n'),
  );
  return [firstName, lastName, fullName, ...phoneCells, emails.join('\n'), birthday, tags, notes];
}

export function createContactSheet(name: string, contacts: readonly ContactCard[]): Sheet {
  return { name, contactHeaders: HEADERS, rows: contacts.map(toCells) };
}
