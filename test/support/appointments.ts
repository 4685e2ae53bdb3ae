import { addAppointment } from '@regulars/book/appointments/appointment-commands.ts';
import { addTimeBlocks } from '@regulars/book/appointments/time-blocks.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { toInstant } from '@regulars/core/time/local-time.ts';

export const TEST_CLIENT_ID = 'ana';

export function addTestClient(book, overrides = {}) {
  return book.write((tx) => addClient(tx, { id: TEST_CLIENT_ID, firstName: 'Ana', lastName: 'Ruiz', ...overrides }));
}

/** Books a one-hour cut for the test client and returns its id. */
export function addTestVisit(book, localStart, overrides = {}) {
  return book.write((tx) =>
    addAppointment(tx, {
      clientId: TEST_CLIENT_ID,
      service: 'Cut',
      startAt: toInstant(localStart, tx.timezone),
      durationMin: 60,
      ...overrides,
    }),
  );
}

/** Blocks lunch from 13:00 to 14:00 and returns the ids of the rows. */
export function addTestBlock(book, date, overrides = {}) {
  const defaults = {
    title: 'Lunch',
    isAllDay: false,
    startTime: '13:00',
    endTime: '14:00',
    repeat: null,
    repeatUntil: null,
  };
  return book.write((tx) => addTimeBlocks(tx, { ...defaults, date, lastDate: date, ...overrides }));
}
