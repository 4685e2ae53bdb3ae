import type { SeriesScope } from '@regulars/core/appointments/appointment.ts';
import { shiftDate } from '@regulars/core/appointments/repeat.ts';
import {
  listBlockDates,
  scheduleBlock,
  type BlockDates,
  type BlockTimes,
} from '@regulars/core/appointments/time-block.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { getDatePart, type LocalDate } from '@regulars/core/time/local-time.ts';
import { and, eq, gt } from 'drizzle-orm';
import { getProfile } from '../profile/profile.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import type { Occurrence } from './appointment-queries.ts';
import { timeBlockCollection, timeBlocks, type TimeBlock } from './tables.ts';

export interface TimeBlockDetails {
  block: TimeBlock;
  laterOccurrences: Occurrence[];
}

interface TimeBlockChanges {
  title?: string;
  timing?: BlockTimes & { date: LocalDate };
}

/** Returns `null` if the block does not exist or is deleted. */
export async function findTimeBlock({ db }: BookReader, blockId: string): Promise<TimeBlockDetails | null> {
  const block = await db.select().from(timeBlocks).where(eq(timeBlocks.id, blockId)).get();
  if (!block || block.deleted) return null;
  if (!block.seriesId) return { block, laterOccurrences: [] };
  const laterOccurrences = await db
    .select({ id: timeBlocks.id, localStart: timeBlocks.localStart })
    .from(timeBlocks)
    .where(and(gt(timeBlocks.localStart, block.localStart), eq(timeBlocks.seriesId, block.seriesId)));
  return { block, laterOccurrences };
}

async function getTimeBlock(tx: BookTransaction, blockId: string): Promise<TimeBlockDetails> {
  const details = await findTimeBlock(tx, blockId);
  if (!details) throw new UserError('This blocked time has been deleted, perhaps on another phone.');
  return details;
}

function listOccurrencesInScope({ block, laterOccurrences }: TimeBlockDetails, scope: SeriesScope): Occurrence[] {
  return scope === 'following' ? [block, ...laterOccurrences] : [block];
}

/** The occurrences in `scope`, each with the date that it gets when the block moves to `date`. */
export function moveOccurrences(
  details: TimeBlockDetails,
  scope: SeriesScope,
  date: LocalDate,
): { id: string; date: LocalDate }[] {
  const move = { from: details.block.localStart, to: date };
  return listOccurrencesInScope(details, scope).map(({ id, localStart }) => ({
    id,
    date: shiftDate(localStart, move),
  }));
}

/** Writes one row per day, so that date range queries never need to look back more than a day. */
export async function addTimeBlocks(
  tx: BookTransaction,
  values: BlockDates & BlockTimes & { title: string },
): Promise<string[]> {
  const dates = listBlockDates(values, (await getProfile(tx)).workingHours);
  const sharedFields = {
    title: values.title,
    seriesId: dates.length > 1 ? tx.createId() : null,
    repeatWeeks: typeof values.repeat === 'number' ? values.repeat : null,
  };
  return tx.insertMany(
    timeBlockCollection,
    dates.map((date) => ({ ...sharedFields, ...scheduleBlock(date, values, tx.timezone) })),
  );
}

export async function updateTimeBlock(
  tx: BookTransaction,
  blockId: string,
  { title, timing }: TimeBlockChanges,
  scope: SeriesScope,
): Promise<void> {
  const details = await getTimeBlock(tx, blockId);
  const occurrences = moveOccurrences(details, scope, timing?.date ?? getDatePart(details.block.localStart));
  await tx.updateMany(
    timeBlockCollection,
    occurrences.map(({ id, date }) => ({ id, title, ...(timing && scheduleBlock(date, timing, tx.timezone)) })),
  );
}

export async function deleteTimeBlock(tx: BookTransaction, blockId: string, scope: SeriesScope): Promise<void> {
  const occurrences = listOccurrencesInScope(await getTimeBlock(tx, blockId), scope);
  await tx.delete(
    timeBlockCollection,
    occurrences.map(({ id }) => id),
  );
}
