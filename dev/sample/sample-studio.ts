/** Details that make the studio book look maintained. The benchmark books do not have them. */
import { timeBlockCollection } from '@regulars/book/appointments/tables.ts';
import type { Book } from '@regulars/book/book.ts';
import { setClientsArchived } from '@regulars/book/clients/client-commands.ts';
import { listDueClients } from '@regulars/book/clients/due-queries.ts';
import { clientCollection } from '@regulars/book/clients/tables.ts';
import type { BookTransaction } from '@regulars/book/store/transaction.ts';
import { scheduleBlock } from '@regulars/core/appointments/time-block.ts';
import { deriveId } from '@regulars/core/ids/derive-id.ts';
import { DEFAULT_WORKING_HOURS } from '@regulars/core/profile/working-hours.ts';
import { addDays, getWeekday, toLocalDate, type LocalDate } from '@regulars/core/time/local-time.ts';
import { partition, range } from 'es-toolkit';
import { LUNCH } from './sample-schedule.ts';

const DUE_CLIENT_COUNT = 32;
const LAPSED_CLIENT_COUNT = 4;
const LUNCH_RANGE_DAYS = 28;
const NO_LIMIT = -1;

/** They share only a name with another sample client, because an import would skip a shared address. */
const DUPLICATE_CLIENTS = [
  { firstName: 'Jose', lastName: 'Munoz', email: 'jmunoz@example.com', notes: 'Asked about Saturday mornings.' },
  { firstName: 'Hana', lastName: 'Weiss', phone: '+14155550188', tags: ['Bridal'] },
];

async function addLunchBlocks(tx: BookTransaction, today: LocalDate): Promise<void> {
  const seriesId = deriveId('sample-lunch');
  const times = { isAllDay: false, startTime: LUNCH.start, endTime: LUNCH.end };
  const blocks = range(-LUNCH_RANGE_DAYS, LUNCH_RANGE_DAYS + 1)
    .map((dayOffset) => addDays(today, dayOffset))
    .filter((date) => date === today || DEFAULT_WORKING_HOURS.some(({ weekday }) => weekday === getWeekday(date)))
    .map((date) => ({
      id: deriveId(seriesId, date),
      seriesId,
      title: 'Lunch',
      ...scheduleBlock(date, times, tx.timezone),
    }));
  await tx.insertMany(timeBlockCollection, blocks);
}

async function archiveFormerClients(
  tx: BookTransaction,
  sampleClientIds: Set<string>,
  today: LocalDate,
): Promise<void> {
  const dueClients = await listDueClients(tx, today, NO_LIMIT);
  const sampleClients = dueClients.filter(({ id }) => sampleClientIds.has(id));
  const [lapsedClients, recentClients] = partition(sampleClients, ({ isLapsed }) => isLapsed);
  const formerClients = [...recentClients.slice(DUE_CLIENT_COUNT), ...lapsedClients.slice(LAPSED_CLIENT_COUNT)];
  await setClientsArchived(
    tx,
    formerClients.map(({ id }) => id),
    true,
  );
}

/** Needs its own transaction, because due dates are derived when the visits commit. */
export function addStudioDetails(book: Book, sampleClientIds: readonly string[]): Promise<void> {
  return book.write(async (tx) => {
    const today = toLocalDate(tx.now, tx.timezone);
    await addLunchBlocks(tx, today);
    await archiveFormerClients(tx, new Set(sampleClientIds), today);
    await tx.insertMany(
      clientCollection,
      DUPLICATE_CLIENTS.map((client) => ({ ...client, id: deriveId('sample-duplicate', client.firstName) })),
    );
  });
}
