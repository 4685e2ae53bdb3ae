import { getBirthdayInYear } from '@regulars/core/clients/birthday.ts';
import { addDays, type DateRange, type LocalDate } from '@regulars/core/time/local-time.ts';
import { and, asc, isNotNull, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { clients, type Client } from '../clients/tables.ts';
import type { BookReader } from '../store/database.ts';

const LEAP_DAY_BIRTHDAY = '--02-29';

export interface UpcomingBirthday extends Pick<Client, 'id' | 'firstName' | 'lastName' | 'avatarPhotoId'> {
  date: LocalDate;
}

/** Maps each `MM-DD` that is celebrated in `range` to its date. */
function mapCelebrationDates({ start, end }: DateRange): Map<string, LocalDate> {
  const dates = new Map<string, LocalDate>();
  for (let date = start; date < end; date = addDays(date, 1)) {
    dates.set(date.slice(-5), date);
    if (date === getBirthdayInYear(LEAP_DAY_BIRTHDAY, Number(date.slice(0, 4))))
      dates.set(LEAP_DAY_BIRTHDAY.slice(-5), date);
  }
  return dates;
}

export async function listBirthdays({ db }: BookReader, range: DateRange): Promise<UpcomingBirthday[]> {
  const dates = mapCelebrationDates(range);
  const monthDay = sql<string>`substr(${clients.birthday}, -5)`;
  const { id, firstName, lastName, avatarPhotoId } = clients;
  const rows = await db
    .select({ id, firstName, lastName, avatarPhotoId, monthDay })
    .from(clients)
    .where(and(isNotNull(clients.birthday), sql`${monthDay} in ${[...dates.keys()]}`, sql`not ${clients.archived}`))
    .orderBy(asc(clients.foldedName));
  const birthdays = rows.map(({ monthDay: key, ...client }) => ({ ...client, date: dates.get(key) ?? range.start }));
  return sortBy(birthdays, ['date']);
}
