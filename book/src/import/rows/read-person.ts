import type { ClientName } from '@regulars/core/clients/client-name.ts';
import { MAX_NAME_LENGTH } from '@regulars/core/forms/input-schemas.ts';
import { partition, sortBy } from 'es-toolkit';
import { isEmailText, isMobileLabel, isPhoneText, parseEmail, splitEmails, splitPhones } from '../values/addresses.ts';
import { resolveName } from '../values/names.ts';
import type { Cell, RowReader } from './row-reader.ts';

export interface Person extends ClientName {
  phone: string | null;
  email: string | null;
}

/** An extension or a remark such as "(mom)", which E.164 cannot hold. */
const PHONE_REMARK_PATTERN = /[a-z]{2}|[x#]/i;

/** Mobile numbers rank first and work numbers last. A "Phone type" column describes the column to its right. */
function getPhoneRank({ column }: Cell, labelCells: readonly Cell[]): number {
  const label = labelCells.find((cell) => cell.column.index === column.index - 1)?.text ?? column.header;
  if (column.field === 'mobile' || isMobileLabel(label)) return 0;
  return /work|business|office|fax/i.test(label) ? 2 : 1;
}

function readPhone(row: RowReader, cells: readonly Cell[]): string | null {
  const callingCode = row.listCells('callingCode')[0]?.text.replace('+', '');
  const rankedCells =
    cells.length > 1 ? sortBy(cells, [(cell) => getPhoneRank(cell, row.listCells('phoneLabel'))]) : cells;
  const phones: string[] = [];

  for (const { column, text: cellText } of rankedCells) {
    for (const text of splitPhones(cellText)) {
      const phone = row.context.parsePhone(callingCode && !text.startsWith('+') ? `+${callingCode} ${text}` : text);
      if (!phone) row.reportCell({ column, text });
      if (!phone || phones.includes(phone)) continue;
      if (phones.length > 0) row.addToNotes({ column, text }, 'Other phone');
      else if (PHONE_REMARK_PATTERN.test(text)) row.addToNotes({ column, text }, 'Phone');
      phones.push(phone);
    }
  }
  return phones[0] ?? null;
}

function readEmail(row: RowReader, cells: readonly Cell[]): string | null {
  let firstEmail: string | null = null;
  for (const { column, text: cellText } of cells) {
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
  // A column such as "Contact" holds a phone in one row and an email in the next.
  const [emailCells, phoneCells] = partition(
    row.listCells('email').concat(row.listCells('mobile'), row.listCells('phone')),
    ({ column, text }) => isEmailText(text) || (column.field === 'email' && !isPhoneText(text)),
  );
  return { firstName, lastName, phone: readPhone(row, phoneCells), email: readEmail(row, emailCells) };
}

/** Returns whatever identifies `person` in a list of rows, or "". */
export function describePerson({ firstName, lastName, phone, email }: Person): string {
  return `${firstName} ${lastName}`.trim() || (email ?? phone ?? '');
}
