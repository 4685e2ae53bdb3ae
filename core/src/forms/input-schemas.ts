/** Schemas that parse what the owner types into stored values. Their messages appear beside the field. */
import { z } from 'zod';
import { normalizeEmail } from '../clients/email.ts';
import { normalizePhone } from '../clients/phone.ts';
import { parseMoney } from '../money/money.ts';
import { sanitizeText } from '../text/normalize.ts';

export const MAX_NAME_LENGTH = 100;
export const MAX_FREE_TEXT_LENGTH = 20_000;

const EMAIL_ERROR = 'Enter an email address like name@example.com.';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer.`);
}

/** `parse` returns `undefined` for invalid text, which is reported with `message`. */
export function createParsedSchema<Value>(
  parse: (text: string) => Value | undefined,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parse(text.trim());
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Like `createParsedSchema`, but blank text gives `null`. */
export function createOptionalSchema<Value>(
  parse: (text: string) => Value | undefined,
  message: string,
): z.ZodType<Value | null, string> {
  return createParsedSchema((text) => (text === '' ? null : parse(text)), message);
}

export function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return createParsedSchema((text) => {
    const value = Number(text);
    return /^\d+$/.test(text) && value >= min && value <= max ? value : undefined;
  }, `Enter a whole number from ${min} to ${max}.`);
}

export function createOptionalMoneySchema(currency: string): z.ZodType<number | null, string> {
  return createOptionalSchema((text) => parseMoney(text, currency), 'Enter an amount like 45 or 45.50.');
}

export function createOptionalPhoneSchema(region: string): z.ZodType<string | null, string> {
  return createOptionalSchema(
    (text) => normalizePhone(text, region),
    'Enter the whole number with its area code. Start with + for another country.',
  );
}

export const emailSchema = createParsedSchema(normalizeEmail, EMAIL_ERROR);
export const optionalEmailSchema = createOptionalSchema(normalizeEmail, EMAIL_ERROR);
