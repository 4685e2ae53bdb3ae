import { normalizeEmail } from '@regulars/core/clients/email.ts';
import { normalizePhone } from '@regulars/core/clients/phone.ts';
import { isDateText } from './dates.ts';

const MIN_PHONE_DIGIT_COUNT = 7;
/** Google Contacts joins values with ":::". */
const LIST_SEPARATOR = /\s*(?::::|\n)\s*/;
/** These separators can also occur inside one value. */
const PHONE_SEPARATOR = /\s*(?:[;,|/&]|\bor\b)\s*/;
const EMAIL_SEPARATOR = /\s+or\s+|[;,|/\s]+/;
const SINGLE_PHONE_PATTERN = /^[\d ()+.-]+$/;
const SINGLE_EMAIL_PATTERN = /^[\w@+.-]+$/;
const SCIENTIFIC_NOTATION_PATTERN = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i;

function hasPhoneDigits(text: string): boolean {
  return text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

/** Splits at `separator` only if every part then satisfies `isWholeValue`. */
function splitValues(text: string, separator: RegExp, isWholeValue: (part: string) => boolean): string[] {
  return text.split(LIST_SEPARATOR).flatMap((item) => {
    const parts = item.split(separator).filter(Boolean);
    return parts.every(isWholeValue) ? parts : [item];
  });
}

export function splitPhones(text: string): string[] {
  return SINGLE_PHONE_PATTERN.test(text) ? [text] : splitValues(text, PHONE_SEPARATOR, hasPhoneDigits);
}

export function splitEmails(text: string): string[] {
  return SINGLE_EMAIL_PATTERN.test(text) ? [text] : splitValues(text, EMAIL_SEPARATOR, isEmailText);
}

/** Also reads "00" for "+", and a number stored as floating point unless digits were rounded away. */
export function parsePhone(text: string, region: string): string | undefined {
  const scientific = SCIENTIFIC_NOTATION_PATTERN.exec(text);
  if (scientific) {
    const [, integer = '', fraction = '', exponent] = scientific;
    return fraction.length === Number(exponent) ? normalizePhone(integer + fraction, region) : undefined;
  }
  const isFormattedNumber = /^(\d{7,}[.,]00?|\d{1,3}(,\d{3}){2,}(\.00?)?)$/.test(text);
  const phone = normalizePhone(isFormattedNumber ? text.replace(/[.,]00?$|,/g, '') : text, region);
  return phone ?? (text.startsWith('00') ? normalizePhone(`+${text.slice(2)}`, region) : undefined);
}

/** Also reads "Ana <ana@example.com>" and mailto links. */
export function parseEmail(text: string): string | undefined {
  return normalizeEmail(text.replace(/^[^<@]*<([^<>]+)>$|^mailto:|^'/i, '$1'));
}

export function isMobileLabel(label: string): boolean {
  return /mobil|cell|iphone/i.test(label);
}

export function isPhoneText(text: string): boolean {
  const [firstValue = ''] = splitPhones(text);
  return /^'?\+?[\d\s().\u2010-\u2015/-]{7,22}$/.test(firstValue) && hasPhoneDigits(firstValue) && !isDateText(text);
}

export function isEmailText(text: string): boolean {
  return /\S@\S/.test(text);
}
