import { z } from 'zod';
import { createIntegerSchema, createTextSchema, MAX_FREE_TEXT_LENGTH } from '../forms/input-schemas.ts';

export const MAX_LINE_LENGTH = 200;
const MAX_QUANTITY = 9999;

export const noteFormSchema = z
  .object({ title: createTextSchema(MAX_LINE_LENGTH), body: createTextSchema(MAX_FREE_TEXT_LENGTH) })
  .refine(({ title, body }) => title !== '' || body !== '', { path: ['body'], message: 'Write a title or a note.' });

export const listFormSchema = z.object({ title: createTextSchema(MAX_LINE_LENGTH).min(1, 'Give the list a title.') });

export const listItemFormSchema = z.object({
  text: createTextSchema(MAX_LINE_LENGTH).min(1, 'Say what the item is.'),
  qty: createIntegerSchema(1, MAX_QUANTITY),
});
