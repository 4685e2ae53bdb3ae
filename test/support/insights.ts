import { addAppointment } from '@regulars/book/appointments/appointment-commands.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { toInstant } from '@regulars/core/time/local-time.ts';

/** Adds a client whose id is `firstName`. A visit is done, at 10:00, for 60 minutes and $50, unless it says otherwise. */
export function addClientWithVisits(book, firstName, visits = [], fields = {}) {
  return book.write(async (tx) => {
    const clientId = await addClient(tx, { id: firstName, firstName, ...fields });
    for (const { date, time = '10:00', ...visit } of visits) {
      const startAt = toInstant(`${date}T${time}`, tx.timezone);
      await addAppointment(tx, {
        clientId,
        startAt,
        durationMin: 60,
        service: 'Cut',
        price: 5000,
        status: 'done',
        ...visit,
      });
    }
  });
}

export function createVisits(...dates) {
  return dates.map((date) => ({ date }));
}
