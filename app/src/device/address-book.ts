import type { ContactCard } from '@regulars/book/import/sources/contact-sheet.ts';
import { Contact, ContactField, requestPermissionsAsync, type ContactDate, type ContactDetails } from 'expo-contacts';
import { Platform } from 'react-native';
import type { AddressBook } from '../features/import/address-book.ts';

/** Notes are left out: on iOS, reading them requires an entitlement from Apple. */
const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.FULL_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
  // Android rejects the birthday field, and lists a birthday among the dates instead.
  Platform.OS === 'ios' ? ContactField.BIRTHDAY : ContactField.DATES,
] as const;

function formatContactDate({ year, month, day }: ContactDate): string {
  return `${year ? String(year).padStart(4, '0') : '-'}-${month}-${day}`;
}

function toContactCard(details: Partial<ContactDetails>): ContactCard {
  const birthday = details.birthday ?? details.dates?.find(({ label }) => label === 'birthday')?.date;
  return {
    firstName: details.givenName ?? '',
    lastName: details.familyName ?? '',
    fullName: details.fullName ?? '',
    phones: details.phones?.map(({ number, label }) => ({ number: number ?? '', label: label ?? '' })) ?? [],
    emails: details.emails?.flatMap(({ address }) => address ?? []) ?? [],
    birthday: birthday ? formatContactDate(birthday) : '',
  };
}

export const addressBook: AddressBook = {
  async listContacts() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) return 'denied';
    const details = await Contact.getAllDetails(FIELDS);
    return { contacts: details.map(toContactCard), isLimited: accessPrivileges === 'limited' };
  },
};
