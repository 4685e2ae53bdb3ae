import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from '../forms/input-schemas.ts';
import { isSkippedTime } from '../time/local-time.ts';
import { isValidLastDate, LAST_DATE_ERROR, SKIPPED_TIME_ERROR } from './appointment-form.ts';
import { SERIES_SCOPES } from './appointment.ts';
import { isMultiDayBlock, MIDNIGHT } from './time-block.ts';

export function createTimeBlockFormSchema(timezone: string) {
  return z
    .object({
      title: createTextSchema(MAX_NAME_LENGTH),
      isAllDay: z.boolean(),
      date: z.string(),
      lastDate: z.string(),
      startTime: z.string(),
      endTime: z.string(),
      repeat: z.union([z.int().positive(), z.literal('workingDays'), z.null()]),
      repeatUntil: z.string().nullable(),
      scope: z.enum(SERIES_SCOPES),
    })
    .superRefine((values, context) => {
      const { isAllDay, date, lastDate, startTime, endTime, repeat, repeatUntil } = values;
      const reportError = (name: string, message: string) =>
        context.addIssue({ code: 'custom', path: [name], message });

      if (repeat && !isMultiDayBlock(values) && !isValidLastDate(repeatUntil, date))
        reportError('repeatUntil', LAST_DATE_ERROR);
      if (isAllDay) {
        if (!isValidLastDate(lastDate, date)) reportError('lastDate', LAST_DATE_ERROR);
        return;
      }
      if (isSkippedTime(`${date}T${startTime}`, timezone)) reportError('startTime', SKIPPED_TIME_ERROR);
      if (endTime === MIDNIGHT) return;
      if (isSkippedTime(`${date}T${endTime}`, timezone)) reportError('endTime', SKIPPED_TIME_ERROR);
      if (endTime <= startTime) reportError('endTime', 'Choose a time after the start.');
    });
}

export type TimeBlockFormValues = z.output<ReturnType<typeof createTimeBlockFormSchema>>;
