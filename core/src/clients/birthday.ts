import type { LocalDate } from '../time/local-time.ts';

/** `YYYY-MM-DD`, or `--MM-DD` if the year is unknown. */
export type Birthday = string;

export interface BirthdayParts {
  year: number | null;
  month: number;
  day: number;
}

const LEAP_YEAR = 2000;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function parseBirthday(birthday: Birthday): BirthdayParts {
  return {
    year: birthday.startsWith('--') ? null : Number(birthday.slice(0, 4)),
    month: Number(birthday.slice(-5, -3)),
    day: Number(birthday.slice(-2)),
  };
}

/** Returns `undefined` if the parts do not name a calendar date. */
export function createBirthday({ year, month, day }: BirthdayParts): Birthday | undefined {
  const date = new Date(Date.UTC(year ?? LEAP_YEAR, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day) return undefined;
  return `${year ?? '-'}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** 29 February falls on 28 February in common years. */
export function getBirthdayInYear(birthday: Birthday, year: number): LocalDate {
  return createBirthday({ ...parseBirthday(birthday), year }) ?? `${year}-02-28`;
}

export function getAge(birthday: Birthday, today: LocalDate): number | null {
  const birthYear = parseBirthday(birthday).year;
  if (birthYear === null) return null;
  const currentYear = Number(today.slice(0, 4));
  return currentYear - birthYear - (today < getBirthdayInYear(birthday, currentYear) ? 1 : 0);
}
