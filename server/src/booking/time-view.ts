import {
  addDays,
  getTimePart,
  getWeekday,
  getWeekRange,
  toLocalDateTime,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '@regulars/core/time/local-time.ts';
import type { WebsiteService } from '@regulars/core/website/website-content.ts';
import type { PageView } from '../website/page-renderer.ts';
import { getSiteFormatter } from '../website/site-formatter.ts';
import type { Site } from '../website/sites.ts';
import { hasFreeStart, type Availability, type DayAvailability } from './availability.ts';
import { getBookingPath } from './booking-paths.ts';
import { createSummary } from './booking-summary.ts';

interface WeekAvailability extends DateRange {
  days: DayAvailability[];
}

function getPeriodName(time: LocalTime): string {
  if (time < '12:00') return 'Morning';
  return time < '17:00' ? 'Afternoon' : 'Evening';
}

/** Weeks are counted from the first bookable date. */
async function loadWeek(
  availability: Availability,
  service: WebsiteService,
  date: LocalDate,
): Promise<WeekAvailability> {
  const dates = getWeekRange(date, getWeekday(availability.bookableDates.start));
  return { ...dates, days: await availability.listDays(service, dates) };
}

/** Returns the week of `date` if that is bookable, or else the first week with a free time. */
async function findWeek(
  availability: Availability,
  service: WebsiteService,
  date: LocalDate,
): Promise<WeekAvailability | undefined> {
  const { start, end } = availability.bookableDates;
  if (date >= start && date < end) return loadWeek(availability, service, date);
  for (let weekStart = start; weekStart < end; weekStart = addDays(weekStart, 7)) {
    const week = await loadWeek(availability, service, weekStart);
    if (week.days.some(hasFreeStart)) return week;
  }
  return undefined;
}

/** Returns `undefined` if no bookable date has a free time. `requestedDate` can be "". */
export async function createTimeView(
  site: Site,
  availability: Availability,
  service: WebsiteService,
  requestedDate: LocalDate,
): Promise<PageView | undefined> {
  const week = await findWeek(availability, service, requestedDate);
  if (!week) return undefined;

  const { timezone, bookableDates } = availability;
  const formatter = getSiteFormatter(site.content);
  const getDatePath = (date: LocalDate): string => getBookingPath(site, 'time', { service: service.id, date });
  const freeDays = week.days.filter(hasFreeStart);
  const selectedDay = freeDays.find(({ date }) => date === requestedDate) ?? freeDays[0];
  const times = (selectedDay?.freeStarts ?? []).map((start) => {
    const time = getTimePart(toLocalDateTime(start, timezone));
    const path = getBookingPath(site, 'details', { service: service.id, start });
    return { label: formatter.formatTime(time), period: getPeriodName(time), path };
  });

  return {
    template: 'booking-time',
    title: 'Choose a time',
    summary: createSummary(site, service, '', timezone),
    changePath: getBookingPath(site, 'service'),
    heading: selectedDay ? formatter.formatDate(selectedDay.date, 'long') : formatter.formatDate(week.start, 'month'),
    previousPath: week.start > bookableDates.start && getDatePath(addDays(week.start, -7)),
    nextPath: week.end < bookableDates.end && getDatePath(week.end),
    days: week.days.map((day) => ({
      weekday: formatter.formatDate(day.date, 'weekdayShort'),
      dayOfMonth: new Date(day.date).getUTCDate(),
      path: hasFreeStart(day) && getDatePath(day.date),
      isSelected: day === selectedDay,
    })),
    timesByPeriod: [...Map.groupBy(times, ({ period }) => period)],
    wishPath: getBookingPath(site, 'details', { service: service.id }),
  };
}
