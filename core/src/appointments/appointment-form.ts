import { z } from 'zod';
import {
  createIntegerSchema,
  createOptionalMoneySchema,
  createTextSchema,
  MAX_FREE_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from '../forms/input-schemas.ts';
import { getDatePart, isSkippedTime } from '../time/local-time.ts';
import {
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
  PAYMENT_METHODS,
  processingGapSchema,
  SERIES_SCOPES,
  serviceItemSchema,
} from './appointment.ts';
import { getRepeatLimit } from './repeat.ts';

export const MAX_SERVICE_TEXT_LENGTH = 1000;

export const SKIPPED_TIME_ERROR = 'The clocks go forward that day and skip this time. Choose another.';
export const LAST_DATE_ERROR = 'Choose a date from the first day to a year after it.';

export function isValidLastDate(lastDate: string | null, firstDate: string) {
  return lastDate === null || (lastDate >= firstDate && lastDate <= getRepeatLimit(firstDate));
}

function createStartSchema(timezone: string) {
  return z.string().refine((localStart) => !isSkippedTime(localStart, timezone), SKIPPED_TIME_ERROR);
}

export function createAppointmentFormSchema({ currency, timezone }: { currency: string; timezone: string }) {
  return z
    .object({
      clientId: z.string().min(1, 'Choose a client.'),
      service: createTextSchema(MAX_SERVICE_TEXT_LENGTH),
      serviceItems: z.array(serviceItemSchema),
      processingGaps: z.array(processingGapSchema),
      localStart: createStartSchema(timezone),
      durationMin: createIntegerSchema(MIN_DURATION_MIN, MAX_DURATION_MIN),
      price: createOptionalMoneySchema(currency),
      note: createTextSchema(MAX_FREE_TEXT_LENGTH),
      repeatWeeks: z.int().positive().nullable(),
      repeatUntil: z.string().nullable(),
      scope: z.enum(SERIES_SCOPES),
    })
    .refine(({ localStart, repeatUntil }) => isValidLastDate(repeatUntil, getDatePart(localStart)), {
      path: ['repeatUntil'],
      message: LAST_DATE_ERROR,
    });
}

export function createFinishVisitFormSchema({ currency, timezone }: { currency: string; timezone: string }) {
  return z.object({
    price: createOptionalMoneySchema(currency),
    tip: createOptionalMoneySchema(currency),
    paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
    formula: createTextSchema(MAX_FREE_TEXT_LENGTH),
    /** Null unless the owner books the next visit. */
    nextStart: createStartSchema(timezone).nullable(),
    supply: createTextSchema(MAX_NAME_LENGTH),
  });
}

export type AppointmentFormInput = z.input<ReturnType<typeof createAppointmentFormSchema>>;
export type AppointmentFormValues = z.output<ReturnType<typeof createAppointmentFormSchema>>;
export type FinishVisitFormInput = z.input<ReturnType<typeof createFinishVisitFormSchema>>;
export type FinishVisitFormValues = z.output<ReturnType<typeof createFinishVisitFormSchema>>;
