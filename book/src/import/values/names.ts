import type { ClientName } from '@regulars/core/clients/client-name.ts';

const TITLE_PATTERN = /^(mr|mrs|ms|miss|mx|dr|prof|rev)\.? /i;
const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|md|phd|esq|dds|rn)\.?$/i;

/** Reads "Rossi, Gia" as last name first. Otherwise the first word is the first name. */
function splitFullName(fullName: string): ClientName {
  const [beforeComma = '', ...afterComma] = fullName.split(/ ?, ?/);
  const givenName = afterComma.find((part) => part && !SUFFIX_PATTERN.test(part));
  if (givenName) {
    const suffixes = afterComma.filter((part) => part !== givenName);
    return { firstName: givenName, lastName: [beforeComma, ...suffixes].join(' ').trim() };
  }
  // "Mrs. Patel" keeps her title, since no first name follows it.
  const untitledName = fullName.replace(TITLE_PATTERN, '');
  const [firstName = '', ...lastNames] = (untitledName.includes(' ') ? untitledName : fullName)
    .replace(/,$/, '')
    .split(' ');
  return { firstName, lastName: lastNames.join(' ') };
}

/** Completes the first and last name from `fullName`. Any of the three can be "". */
export function resolveName(firstName: string, lastName: string, fullName: string): ClientName {
  if (!fullName || (firstName && lastName)) return { firstName, lastName };
  if (!firstName && !lastName) return splitFullName(fullName);

  const otherPart = ` ${fullName.replace(TITLE_PATTERN, '').replace(',', '')} `
    .replace(` ${firstName || lastName} `, ' ')
    .trim();
  return firstName ? { firstName, lastName: otherPart } : { firstName: otherPart, lastName };
}

export function isNameText(text: string): boolean {
  return /^[^\d@:/$_]{1,60}$/.test(text) && text.split(' ').length <= 5;
}
