import { z } from 'zod';

const localTimeSchema = z.iso.time({ precision: -1 });

/** One entry per open day. `weekday` is an ISO weekday: 1 is Monday. */
export const workingHoursSchema = z
  .array(z.object({ weekday: z.int().min(1).max(7), start: localTimeSchema, end: localTimeSchema }))
  .max(7);

export type WorkingHours = z.infer<typeof workingHoursSchema>;

export const DEFAULT_WORKING_HOURS: WorkingHours = [2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '09:00',
  end: '18:00',
}));
