import type { ContactCard } from '@regulars/book/import/sources/contact-sheet.ts';

export interface ContactList {
  contacts: ContactCard[];
  /** Whether the owner gave the app access to only some of their contacts, as iOS allows. */
  isLimited: boolean;
}

export interface AddressBook {
  /** Asks for the permission if necessary. */
  listContacts(): Promise<ContactList | 'denied'>;
}
