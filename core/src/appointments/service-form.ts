import { z } from 'zod';
import {
  createIntegerSchema,
  createOptionalMoneySchema,
  createTextSchema,
  MAX_NAME_LENGTH,
} from '../forms/input-schemas.ts';
import { MAX_DURATION_MIN, MIN_DURATION_MIN } from './appointment.ts';

const minutesSchema = createIntegerSchema(MIN_DURATION_MIN, MAX_DURATION_MIN);

/** A disabled gap keeps its typed minutes in the form, but they are neither validated nor stored. */
const gapInputSchema = z
  .discriminatedUnion('isEnabled', [
    z.object({ isEnabled: z.literal(false), offsetMin: z.string(), durationMin: z.string() }),
    z.object({ isEnabled: z.literal(true), offsetMin: minutesSchema, durationMin: minutesSchema }),
  ])
  .transform((gap) => (gap.isEnabled ? { offsetMin: gap.offsetMin, durationMin: gap.durationMin } : null));

export function createServiceFormSchema(currency: string) {
  return z
    .object({
      name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.'),
      durationMin: minutesSchema,
      price: createOptionalMoneySchema(currency),
      processingGap: gapInputSchema,
    })
    .refine(({ processingGap: gap, durationMin }) => !gap || gap.offsetMin + gap.durationMin <= durationMin, {
      path: ['processingGap', 'durationMin'],
      message: 'This runs past the end of the service.',
    });
}

export type ServiceFormInput = z.input<ReturnType<typeof createServiceFormSchema>>;
