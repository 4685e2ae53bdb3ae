import type { FinishVisitFormValues } from '@regulars/core/appointments/appointment-form.ts';
import { copyServices } from '@regulars/core/appointments/service-selection.ts';
import { toInstant } from '@regulars/core/time/local-time.ts';
import { addToShoppingList } from '../notes/note-commands.ts';
import { listServices } from '../services/service-menu.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { addAppointment, getAppointment, updateAppointment } from './appointment-commands.ts';

/** Marks the visit done. The next visit copies it as it was booked, so a discount given today is not repeated. */
export async function finishVisit(
  tx: BookTransaction,
  appointmentId: string,
  { nextStart, supply, ...outcome }: Partial<FinishVisitFormValues>,
): Promise<void> {
  const visit = await getAppointment(tx, appointmentId);
  await updateAppointment(tx, appointmentId, { ...outcome, status: 'done' });
  if (nextStart) {
    const services = copyServices(visit, await listServices(tx));
    await addAppointment(tx, { ...services, clientId: visit.clientId, startAt: toInstant(nextStart, tx.timezone) });
  }
  if (supply) await addToShoppingList(tx, supply);
}
