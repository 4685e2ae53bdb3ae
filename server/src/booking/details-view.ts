import { formatStart } from '@regulars/core/booking/format-start.ts';
import { addDays, toLocalDate, type Instant } from '@regulars/core/time/local-time.ts';
import type { WebsiteService } from '@regulars/core/website/website-content.ts';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import type { PageView } from '../website/page-renderer.ts';
import { getSiteFormatter } from '../website/site-formatter.ts';
import type { Site } from '../website/sites.ts';
import { hasFreeStart, loadAvailability, type DayAvailability } from './availability.ts';
import { getBookingPath } from './booking-paths.ts';
import { createSummary, findService } from './booking-summary.ts';

const ALTERNATIVE_DAY_COUNT = 7;

const textSchema = z.string().catch('');

/** The query of every booking page. A malformed value counts as absent. */
export const bookingQuerySchema = z.object({
  service: textSchema,
  date: z.iso.date().catch(''),
  start: z.iso.datetime({ precision: 3 }).startsWith('2').catch(''),
});

/** The form as it was typed. It is rendered again after an error. */
export const formValuesSchema = bookingQuerySchema.omit({ date: true }).extend({
  firstName: textSchema,
  lastName: textSchema,
  phone: textSchema,
  email: textSchema,
  note: textSchema,
  honeypot: textSchema,
});

export type FormValues = z.infer<typeof formValuesSchema>;
export type FormErrors = Partial<Record<keyof FormValues | 'form', string>>;

/** The service and the time from the earlier steps, checked against the site and the live calendar. */
export interface BookingChoice {
  timezone: string;
  service: WebsiteService | null;
  /** Null if no time was chosen or the chosen time is not free. */
  startAt: Instant | null;
  alternativeDays: DayAvailability[];
  error?: string;
}

export async function checkChoice(context: ServerContext, site: Site, values: FormValues): Promise<BookingChoice> {
  const availability = await loadAvailability(context, site.ownerId);
  const service = findService(site, values.service) ?? null;
  const choice = { timezone: availability.timezone, service, startAt: null, alternativeDays: [] };
  if (values.service && !service) return { ...choice, error: 'That service is no longer on the menu.' };
  if (!service || !values.start) return choice;

  const date = toLocalDate(values.start, availability.timezone);
  const days = await availability.listDays(service, { start: date, end: addDays(date, ALTERNATIVE_DAY_COUNT) });
  if (days[0]?.freeStarts.includes(values.start)) return { ...choice, startAt: values.start };
  return { ...choice, alternativeDays: days.filter(hasFreeStart), error: 'Sorry, that time is no longer free.' };
}

function getNoteLabel({ service, startAt, alternativeDays }: BookingChoice): string {
  if (!service) return 'What would you like, and when?';
  return startAt || alternativeDays.length > 0 ? 'Anything we should know? (optional)' : 'When would suit you?';
}

export function createDetailsView(
  site: Site,
  choice: BookingChoice,
  values: FormValues,
  errors: FormErrors = {},
): PageView {
  const { service, timezone } = choice;
  const formatter = getSiteFormatter(site.content);
  const start = choice.startAt ?? '';
  return {
    template: 'booking-details',
    title: 'Your details',
    summary: service && createSummary(site, service, start, timezone),
    changePath: start
      ? getBookingPath(site, 'time', { service: service?.id, date: toLocalDate(start, timezone) })
      : getBookingPath(site, 'service'),
    actionPath: getBookingPath(site, 'details'),
    values: { ...values, service: service?.id ?? '', start },
    errors,
    formError: choice.error ?? errors.form,
    noteLabel: getNoteLabel(choice),
    alternativeTimes: choice.alternativeDays.map(({ date, freeStarts }) => ({
      label: formatter.formatDate(date, 'weekday'),
      options: freeStarts.map((value) => ({ value, label: formatStart(formatter, value, timezone) })),
    })),
  };
}
