import { z } from 'zod';
import {
  createIntegerSchema,
  createOptionalPhoneSchema,
  createTextSchema,
  MAX_FREE_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  optionalEmailSchema,
} from '../forms/input-schemas.ts';
import type { LocalDate } from '../time/local-time.ts';
import { createBirthday, type Birthday } from './birthday.ts';
import { MAX_RETURN_INTERVAL_DAYS, MIN_RETURN_INTERVAL_DAYS } from './due.ts';

export const MAX_TAG_LENGTH = 50;
export const MAX_TAG_COUNT = 50;
export const MAX_ALERT_LENGTH = 300;
const MIN_BIRTH_YEAR = 1900;

export interface BirthdayInput {
  month: string;
  day: string;
  year: string;
}

export const tagsSchema = z
  .array(createTextSchema(MAX_TAG_LENGTH))
  .max(MAX_TAG_COUNT, `Use ${MAX_TAG_COUNT} tags or fewer.`);

function createBirthdaySchema(today: LocalDate): z.ZodType<Birthday | null, BirthdayInput> {
  const part = z.string().trim();
  return z.object({ month: part, day: part, year: part }).transform(({ month, day, year }, context) => {
    function reportError(message: string): never {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    if (!month && !day && !year) return null;
    if (!month || !day) return reportError('Enter both a month and a day. The year is optional.');
    if (year && !(/^\d{4}$/.test(year) && Number(year) >= MIN_BIRTH_YEAR))
      return reportError('Enter a year like 1990, or leave it out.');
    const birthday = createBirthday({ year: year ? Number(year) : null, month: Number(month), day: Number(day) });
    if (!birthday) return reportError('That month has no such day.');
    return year && birthday > today ? reportError('That birthday is in the future.') : birthday;
  });
}

export function createClientFormSchema(region: string, today: LocalDate) {
  return z.object({
    firstName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a first name.'),
    lastName: createTextSchema(MAX_NAME_LENGTH),
    phone: createOptionalPhoneSchema(region),
    email: optionalEmailSchema,
    birthday: createBirthdaySchema(today),
    tags: tagsSchema,
    returnIntervalDays: createIntegerSchema(MIN_RETURN_INTERVAL_DAYS, MAX_RETURN_INTERVAL_DAYS),
    recordedLastVisitOn: z
      .string()
      .refine((date) => date <= today, 'Choose today or an earlier date.')
      .nullable(),
    alert: createTextSchema(MAX_ALERT_LENGTH),
    notes: createTextSchema(MAX_FREE_TEXT_LENGTH),
    optOutEmail: z.boolean(),
    optOutText: z.boolean(),
  });
}

export type ClientFormInput = z.input<ReturnType<typeof createClientFormSchema>>;
