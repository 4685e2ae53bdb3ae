import type { Site } from '../website/sites.ts';

export const BOOKING_STEP_PATHS = {
  service: '/book',
  time: '/book/time',
  details: '/book/details',
  sent: '/book/sent',
} as const;

/** `service` is a service id, `date` a `LocalDate` and `start` an `Instant`. Empty values are omitted. */
type BookingQuery = Partial<Record<'service' | 'date' | 'start', string>>;

export function getBookingPath(site: Site, step: keyof typeof BOOKING_STEP_PATHS, query: BookingQuery = {}): string {
  const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value)).toString();
  return `${site.path}${BOOKING_STEP_PATHS[step]}${search && `?${search}`}`;
}
