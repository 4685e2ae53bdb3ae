import type { ClientName } from '@regulars/core/clients/client-name.ts';
import { MAX_NAME_LENGTH } from '@regulars/core/forms/input-schemas.ts';
import { partition } from 'es-toolkit';
import { isMobileLabel, parseEmail, parsePhone, splitEmails, splitPhones } from '../values/addresses.ts';
import { resolveName } from '../values/names.ts';
import type { Cell, RowReader } from './row-reader.ts';

export interface Person extends ClientName {
  phone: string | null;
  email: string | null;
}

/** Returns mobile numbers first. A "Phone type" column describes the column to its right. */
function listPhoneCells(row: RowReader): readonly Cell[] {
  const labels = row.listCells('phoneLabel');
  const phones = row.listCells('phone');
  if (labels.length === 0) return row.listCells('mobile').concat(phones);

  const mobileIndexes = labels.filter(({ text }) => isMobileLabel(text)).map(({ column }) => column.index + 1);
  return row.listCells('mobile').concat(...partition(phones, ({ column }) => mobileIndexes.includes(column.index)));
}

function readPhone(row: RowReader): string | null {
  const phones: string[] = [];
  for (const { column, text: cellText } of listPhoneCells(row)) {
    for (const text of splitPhones(cellText)) {
      const phone = parsePhone(text, row.context.region);
      if (!phone) {
        row.reportCell({ column, text });
      } else if (!phones.includes(phone)) {
        // E.164 cannot hold an extension or a remark such as "(mom)".
        if (phones.length > 0 || /[a-z]/i.test(text.replace(/e\+/i, '')))
          row.addToNotes({ column, text }, phones.length > 0 ? 'Other phone' : 'Phone');
        phones.push(phone);
      }
    }
  }
  return phones[0] ?? null;
}

function readEmail(row: RowReader): string | null {
  let firstEmail: string | null = null;
  for (const { column, text: cellText } of row.listCells('email')) {
    for (const text of splitEmails(cellText)) {
      const email = parseEmail(text);
      firstEmail ??= email ?? null;
      if (!email) row.reportCell({ column, text });
      else if (email !== firstEmail) row.addToNotes({ column, text }, 'Other email');
    }
  }
  return firstEmail;
}

export function readPerson(row: RowReader): Person {
  const { firstName, lastName } = resolveName(
    row.readLine('firstName', MAX_NAME_LENGTH),
    row.readLine('lastName', MAX_NAME_LENGTH),
    row.readLine('fullName', MAX_NAME_LENGTH),
  );
  return { firstName, lastName, phone: readPhone(row), email: readEmail(row) };
}

/** Returns whatever identifies `person` in a list of rows, or "". */
export function describePerson({ firstName, lastName, phone, email }: Person): string {
  return `${firstName} ${lastName}`.trim() || (email ?? phone ?? '');
}
