import { addMonths, type LocalDate } from '@regulars/core/time/local-time.ts';
import { isEmailText, isPhoneText } from '../values/addresses.ts';
import { isDateText, parseDate } from '../values/dates.ts';
import { parseBoolean, parseStatus } from '../values/keywords.ts';
import { isNameText } from '../values/names.ts';
import type { ImportField, ImportKind } from './fields.ts';

interface ColumnTraits {
  /** "" if the column has no header. */
  header: string;
  /** Whether the column lies right of the last header, as cells do after an unquoted delimiter. */
  isPastHeaders: boolean;
  /** Whether the previous column was taken for names by its values, and holds single words. */
  followsFirstNames: boolean;
}

/** Maps a column that no header rule decided to `field`, if most of its values pass `acceptsValue`. */
interface ValueRule {
  field: ImportField;
  /** The rule is skipped once any of these fields has a column. The default is `[field]`. */
  unlessMapped?: ImportField[];
  acceptsValue: (text: string, traits: ColumnTraits) => boolean;
}

/** In a column without a header, older dates are birthdays and newer ones are visits. */
const MIN_CLIENT_AGE_MONTHS = 120;
/** Under an unknown header, dates are birthdays only if they are too old to be first visits. */
const MAX_TENURE_MONTHS = 300;
const IDENTIFIER_HEADER_PATTERN = /^(client|customer|patient|guest|member)\w*\W*(number|no|#)/i;

const isName = (text: string): boolean => isNameText(text) && parseBoolean(text) === undefined;
const isTime = (text: string): boolean => /^\d{1,2}(:\d\d|\s*[ap]m)/i.test(text);
const isNumber = (text: string): boolean => /^\d+([.,]\d+)?$/.test(text);
const isAmount = (text: string): boolean => /^[$£€] ?[\d.,]+$|^[\d.,]+ ?[$£€]$/.test(text);
/** Without a header, five digits are more likely a ZIP code than a serial date. */
const isWrittenDate = (text: string): boolean => isDateText(text) && !/^\d{5}$/.test(text);

/** A "Customer number" is an identifier unless it is punctuated like a phone. */
function isPhone(text: string, { header }: ColumnTraits): boolean {
  return isPhoneText(text) && !(IDENTIFIER_HEADER_PATTERN.test(header) && /^\d+$/.test(text));
}

function isStrayText(text: string, { header, isPastHeaders }: ColumnTraits): boolean {
  return isPastHeaders || (!header && /[a-z]{3}/i.test(text) && parseBoolean(text) === undefined);
}

const PERSON_RULES: ValueRule[] = [
  { field: 'email', acceptsValue: isEmailText },
  { field: 'phone', unlessMapped: ['phone', 'mobile'], acceptsValue: isPhone },
  { field: 'phone', unlessMapped: [], acceptsValue: (text, { header }) => !header && isPhoneText(text) },
  { field: 'fullName', unlessMapped: ['fullName', 'firstName'], acceptsValue: isName },
  { field: 'lastName', acceptsValue: (text, { followsFirstNames }) => followsFirstNames && isName(text) },
];

const APPOINTMENT_RULES: ValueRule[] = [
  { field: 'date', acceptsValue: (text, { header }) => !header && isWrittenDate(text) },
  { field: 'time', acceptsValue: isTime },
  { field: 'status', acceptsValue: (text, { header }) => !header && parseStatus(text) !== undefined },
  { field: 'service', acceptsValue: (text, { header }) => !header && isName(text) },
  { field: 'price', acceptsValue: (text, { header }) => !header && isAmount(text) },
];

const NOTES_RULE: ValueRule = { field: 'notes', unlessMapped: [], acceptsValue: isStrayText };

/** Returns the rules in the order in which they apply. */
export function listValueRules(kind: ImportKind, today: LocalDate): ValueRule[] {
  if (kind === 'appointments') return [...PERSON_RULES, ...APPOINTMENT_RULES, NOTES_RULE];
  const latestBirthday = addMonths(today, -MIN_CLIENT_AGE_MONTHS);
  const isRecent = (text: string): boolean => (parseDate(text, undefined, today) ?? '') > latestBirthday;
  const earliestFirstVisit = addMonths(today, -MAX_TENURE_MONTHS);
  const predatesFirstVisits = (text: string): boolean =>
    (parseDate(text, undefined, today) ?? today) < earliestFirstVisit;
  return [
    ...PERSON_RULES,
    { field: 'birthday', acceptsValue: (text) => !isNumber(text) && predatesFirstVisits(text) },
    { field: 'birthday', acceptsValue: (text, { header }) => !header && isWrittenDate(text) && !isRecent(text) },
    { field: 'lastVisit', acceptsValue: (text, { header }) => !header && isWrittenDate(text) && isRecent(text) },
    NOTES_RULE,
  ];
}
