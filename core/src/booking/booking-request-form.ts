import { z } from 'zod';
import {
  createOptionalPhoneSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  optionalEmailSchema,
} from '../forms/input-schemas.ts';

const MAX_NOTE_LENGTH = 1000;

const nameSchema = createTextSchema(MAX_NAME_LENGTH).overwrite((name) => name.replace(/\s+/g, ' '));
const noteSchema = createTextSchema(MAX_NOTE_LENGTH).overwrite((note) => note.replaceAll('\r\n', '\n'));

/** If the visitor chose no time, `note` is required and describes one. */
export function createBookingRequestFormSchema(region: string, hasStart: boolean) {
  return z
    .object({
      firstName: nameSchema.min(1, 'Enter your first name.'),
      lastName: nameSchema,
      phone: createOptionalPhoneSchema(region),
      email: optionalEmailSchema,
      note: hasStart ? noteSchema : noteSchema.min(1, 'Tell us which days and times would suit you.'),
    })
    .refine(({ phone, email }) => phone !== null || email !== null, {
      path: ['phone'],
      message: 'Enter a phone number or an email, so we can answer you.',
    });
}
