import { memoize, once } from 'es-toolkit';
import { parseBirthday, type Birthday } from '../clients/birthday.ts';
import { formatPhone } from '../clients/phone.ts';
import { getFractionDigits } from '../money/money.ts';
import { getDatePart, toLocalTime, type LocalDate, type LocalDateTime, type LocalTime } from '../time/local-time.ts';

const DATE_STYLES = {
  /** Jan 7 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 7, 2027 */
  shortWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Thu, Jan 7 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thu, Jan 7, 2027 */
  mediumWithYear: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  /** Thursday, January 7 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface FormatterOptions {
  locale: string;
  region: string;
  currency: string;
  /** Overrides the hour cycle of `locale`. */
  uses24HourClock?: boolean | undefined;
}

export interface Formatter {
  formatDate(date: LocalDate | LocalDateTime, style: DateStyle): string;
  /** Uses the `short` style, adding the year if it differs from the year of `today`. */
  formatNearbyDate(date: LocalDate | LocalDateTime, today: LocalDate): string;
  formatTime(time: LocalTime | LocalDateTime): string;
  /** "9 AM" on a 12-hour clock, and "09:00" on a 24-hour clock. */
  formatHour(hour: number): string;
  /** `amount` is in minor units. The fraction is omitted if it is zero. */
  formatMoney(amount: number): string;
  formatPhone(phone: string): string;
  formatBirthday(birthday: Birthday): string;
}

/** Intl formatters are slow to construct on Hermes, so each is created on first use and reused. */
export function createFormatter({ locale, region, currency, uses24HourClock }: FormatterOptions): Formatter {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const getTimeFormat = once(
    () =>
      new Intl.DateTimeFormat(locale, {
        hour: 'numeric',
        minute: '2-digit',
        timeZone: 'UTC',
        ...(uses24HourClock !== undefined && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
      }),
  );
  // A week of the calendar formats hundreds of times, and each Intl call is slow on Hermes.
  const formatLocalTime = memoize((time: LocalTime) => getTimeFormat().format(new Date(`2000-01-01T${time}:00Z`)));
  const getMoneyFormat = once(() => new Intl.NumberFormat(locale, { style: 'currency', currency }));
  const getWholeMoneyFormat = once(
    () =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
  );

  function formatDate(date: LocalDate | LocalDateTime, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(new Date(getDatePart(date)));
  }

  return {
    formatDate,
    formatNearbyDate: (date, today) => formatDate(date, date.startsWith(today.slice(0, 4)) ? 'short' : 'shortWithYear'),
    formatTime: (time) => formatLocalTime(time.slice(-5)),
    formatHour: (hour) => formatLocalTime(toLocalTime(hour * 60)).replace(/:00(?=\s[ap])/i, ''),
    formatMoney(amount) {
      const major = amount / 10 ** getFractionDigits(currency);
      return (Number.isInteger(major) ? getWholeMoneyFormat() : getMoneyFormat()).format(major);
    },
    formatPhone: (phone) => formatPhone(phone, region),
    formatBirthday(birthday) {
      const hasYear = parseBirthday(birthday).year !== null;
      return hasYear ? formatDate(birthday, 'shortWithYear') : formatDate(`2000${birthday.slice(1)}`, 'short');
    },
  };
}

/** "45 min", "2 h" or "2 h 15 min". */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
