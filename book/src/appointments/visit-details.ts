import { toLocalDate, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { Book } from '../book.ts';
import { findClient } from '../clients/client-queries.ts';
import type { Client } from '../clients/tables.ts';
import { getProfile } from '../profile/profile.ts';
import { findAppointment, listLaterOccurrences, type Occurrence } from './appointment-queries.ts';
import { findLastFormula, findNextBookedStart, type PastFormula } from './client-visits.ts';
import type { Appointment } from './tables.ts';

export interface VisitDetails {
  appointment: Appointment;
  /** Null if the client is deleted. */
  client: Client | null;
  laterOccurrences: Occurrence[];
  /** From the client's visits before this one. */
  lastFormula: PastFormula | null;
  /** The client's first upcoming visit after this one. */
  nextBookedStart: LocalDateTime | null;
}

/** Returns `null` if the appointment does not exist or is deleted. */
export async function findVisitDetails(book: Book, appointmentId: string): Promise<VisitDetails | null> {
  const [appointment, { timezone }] = await Promise.all([findAppointment(book, appointmentId), getProfile(book)]);
  if (!appointment) return null;
  const { clientId, localStart } = appointment;
  const today = toLocalDate(book.clock.now(), timezone);
  const [client, laterOccurrences, lastFormula, nextBookedStart] = await Promise.all([
    findClient(book, clientId),
    listLaterOccurrences(book, appointment),
    findLastFormula(book, clientId, localStart),
    findNextBookedStart(book, clientId, localStart > today ? localStart : today),
  ]);
  return { appointment, client, laterOccurrences, lastFormula, nextBookedStart };
}
