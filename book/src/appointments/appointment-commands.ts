import type { AppointmentStatus, SeriesScope } from '@regulars/core/appointments/appointment.ts';
import { listRepeatStarts, shiftStart } from '@regulars/core/appointments/repeat.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { getDatePart, toInstant, type LocalDate } from '@regulars/core/time/local-time.ts';
import { pick } from 'es-toolkit';
import { listVisitPhotos } from '../photos/photo-queries.ts';
import { photoCollection } from '../photos/tables.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { findAppointment, listLaterOccurrences, listSeriesDates, listUnmarkedVisits } from './appointment-queries.ts';
import { appointmentCollection, type Appointment, type AppointmentFields } from './tables.ts';

/** The fields that the occurrences of a series have in common. */
const SERIES_FIELDS = [
  'clientId',
  'service',
  'serviceItems',
  'processingGaps',
  'durationMin',
  'price',
  'note',
  'repeatWeeks',
] as const;

/** `repeatUntil` is the last date of a new repeat. It defaults to a year after the visit. */
type AppointmentPatch = Partial<AppointmentFields> & { repeatUntil?: LocalDate | null };
type NewAppointment = AppointmentPatch &
  Pick<AppointmentFields, 'clientId' | 'startAt' | 'durationMin'> & { id?: string };

export async function getAppointment(tx: BookTransaction, appointmentId: string): Promise<Appointment> {
  const appointment = await findAppointment(tx, appointmentId);
  if (!appointment) throw new UserError('This visit has been deleted, perhaps on another phone.');
  return appointment;
}

async function addLaterOccurrences(
  tx: BookTransaction,
  first: Appointment,
  repeatUntil: LocalDate | null = null,
): Promise<void> {
  const starts = listRepeatStarts(first.localStart, first.repeatWeeks, repeatUntil);
  if (starts.length === 0) return;
  const seriesId = first.seriesId ?? tx.createId();
  const sharedFields = { ...pick(first, SERIES_FIELDS), seriesId, createdAt: tx.now.toISOString() };
  // Done, no-show and cancelled occurrences survive a change of `repeatWeeks`, and must not be booked again.
  const existingDates = new Set(await listSeriesDates(tx, seriesId));
  const newStarts = starts.filter((localStart) => !existingDates.has(getDatePart(localStart)));
  await tx.update(appointmentCollection, first.id, { seriesId });
  await tx.insertMany(
    appointmentCollection,
    newStarts.map((localStart) => ({ ...sharedFields, startAt: toInstant(localStart, tx.timezone) })),
  );
}

/** With `repeatWeeks`, also adds the later occurrences. Returns the id of the first visit. */
export async function addAppointment(tx: BookTransaction, { repeatUntil, ...values }: NewAppointment): Promise<string> {
  const appointmentId = await tx.insert(appointmentCollection, { createdAt: tx.now.toISOString(), ...values });
  if (values.repeatWeeks) await addLaterOccurrences(tx, await getAppointment(tx, appointmentId), repeatUntil);
  return appointmentId;
}

async function reassignPhotos(tx: BookTransaction, { id: appointmentId, clientId }: Appointment): Promise<void> {
  const photos = await listVisitPhotos(tx, appointmentId);
  await tx.updateMany(
    photoCollection,
    photos.map(({ id }) => ({ id, clientId })),
  );
}

/** A change of `repeatWeeks` replaces the later booked occurrences, whatever `scope` is. */
export async function updateAppointment(
  tx: BookTransaction,
  appointmentId: string,
  { repeatUntil, ...patch }: AppointmentPatch,
  scope: SeriesScope = 'single',
): Promise<void> {
  const previous = await getAppointment(tx, appointmentId);
  const laterOccurrences = await listLaterOccurrences(tx, previous);
  await tx.update(appointmentCollection, appointmentId, patch);
  const current = await getAppointment(tx, appointmentId);

  if (current.clientId !== previous.clientId) await reassignPhotos(tx, current);
  if (current.repeatWeeks !== previous.repeatWeeks) {
    await tx.delete(
      appointmentCollection,
      laterOccurrences.map(({ id }) => id),
    );
    await addLaterOccurrences(tx, current, repeatUntil);
  } else if (scope === 'following') {
    const move = { from: previous.localStart, to: current.localStart };
    await tx.updateMany(
      appointmentCollection,
      laterOccurrences.map(({ id, localStart }) => ({
        ...pick(patch, SERIES_FIELDS),
        id,
        ...(patch.startAt && { startAt: toInstant(shiftStart(localStart, move), tx.timezone) }),
      })),
    );
  }
}

async function listIdsInScope(tx: BookTransaction, appointmentId: string, scope: SeriesScope): Promise<string[]> {
  const appointment = await getAppointment(tx, appointmentId);
  const laterOccurrences = scope === 'following' ? await listLaterOccurrences(tx, appointment) : [];
  return [appointmentId, ...laterOccurrences.map(({ id }) => id)];
}

/** Returns the ids of the affected visits, which `reopenAppointments` takes to undo the change. */
export async function setAppointmentStatus(
  tx: BookTransaction,
  appointmentId: string,
  status: AppointmentStatus,
  scope: SeriesScope = 'single',
): Promise<string[]> {
  const ids = await listIdsInScope(tx, appointmentId, scope);
  await tx.updateMany(
    appointmentCollection,
    ids.map((id) => ({ id, status })),
  );
  return ids;
}

export async function reopenAppointments(tx: BookTransaction, appointmentIds: readonly string[]): Promise<void> {
  await tx.updateMany(
    appointmentCollection,
    appointmentIds.map((id) => ({ id, status: 'booked' as const })),
  );
}

/** Gives each unmarked visit its status in `statusById`, or `done` if it has none. Returns their ids. */
export async function settleUnmarkedVisits(
  tx: BookTransaction,
  today: LocalDate,
  statusById: Readonly<Record<string, AppointmentStatus>>,
): Promise<string[]> {
  const ids = (await listUnmarkedVisits(tx, today)).map(({ id }) => id);
  await tx.updateMany(
    appointmentCollection,
    ids.map((id) => ({ id, status: statusById[id] ?? 'done' })),
  );
  return ids;
}

export async function deleteAppointment(
  tx: BookTransaction,
  appointmentId: string,
  scope: SeriesScope = 'single',
): Promise<void> {
  await tx.delete(appointmentCollection, await listIdsInScope(tx, appointmentId, scope));
}
