import { z } from 'zod';

const daySchema = z
  .object({ weekday: z.int(), isOpen: z.boolean(), start: z.string(), end: z.string() })
  .refine(({ isOpen, start, end }) => !isOpen || start < end, 'Choose a closing time after the opening time.');

/** The input has all seven days. The output has only the open ones. */
export const workingHoursFormSchema = z.object({
  workingHours: z
    .array(daySchema)
    .transform((days) =>
      days.filter(({ isOpen }) => isOpen).map(({ weekday, start, end }) => ({ weekday, start, end })),
    ),
});

export type WorkingDayInput = z.input<typeof daySchema>;
