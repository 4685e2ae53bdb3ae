import { appointmentCollection, type AppointmentFields } from '@regulars/book/appointments/tables.ts';
import type { Book } from '@regulars/book/book.ts';
import { clientCollection, type ClientFields } from '@regulars/book/clients/tables.ts';
import { invitationCollection } from '@regulars/book/invitations/tables.ts';
import { noteCollection, noteItemCollection } from '@regulars/book/notes/tables.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { serviceCollection } from '@regulars/book/services/tables.ts';
import type { BookTransaction, Patch } from '@regulars/book/store/transaction.ts';
import { createBirthday } from '@regulars/core/clients/birthday.ts';
import { DEFAULT_RETURN_INTERVAL_DAYS } from '@regulars/core/clients/due.ts';
import { deriveId } from '@regulars/core/ids/derive-id.ts';
import {
  addDays,
  addMinutes,
  getDatePart,
  MINUTES_PER_DAY,
  toInstant,
  toLocalDate,
} from '@regulars/core/time/local-time.ts';
import { chunk } from 'es-toolkit';
import { createRandom, type Random } from './random.ts';
import { SAMPLE_SERVICES } from './sample-menu.ts';
import { getSamplePerson } from './sample-people.ts';
import { generateSchedules, MAX_NOTICE_DAYS, TODAY_VISITS, type ClientSchedule } from './sample-schedule.ts';
import { addStudioDetails } from './sample-studio.ts';

export const SAMPLE_SIZES = {
  studio: { clientCount: 410, visitCount: 4000 },
  usual: { clientCount: 500, visitCount: 5000 },
  large: { clientCount: 5000, visitCount: 50_000 },
};

export type SampleSize = keyof typeof SAMPLE_SIZES;

const ALLERGY_ALERT = 'Allergic to PPD. Patch test first.';
const ALERTS = [ALLERGY_ALERT, 'Sensitive scalp: no heat at the root.', 'Latex allergy.'];
const NOTES = [
  'Likes a quiet appointment.',
  'Growing out a fringe.',
  'Oat latte. Ask about the new puppy.',
  'Prefers mornings, parks on Elm.',
];
const SUPPLIES = ['6N color tubes', '20 vol developer', 'Foils', 'Neck strips'];

export function deriveSampleClientId(clientIndex: number): string {
  return deriveId('sample-client', String(clientIndex));
}

/** A client's visits are numbered from the latest. */
export function deriveSampleVisitId(clientId: string, visitIndex: number): string {
  return deriveId(clientId, String(visitIndex));
}

/** Of today's clients, only the first has an alert. */
function pickAlert(clientIndex: number, random: Random): string {
  if (clientIndex === 0) return ALLERGY_ALERT;
  return clientIndex >= TODAY_VISITS.length && random.pickBoolean(6) ? random.pickItem(ALERTS) : '';
}

function createClient(
  index: number,
  schedule: ClientSchedule,
  tx: BookTransaction,
  random: Random,
): Patch<ClientFields> {
  const person = getSamplePerson(index);
  const today = toLocalDate(tx.now, tx.timezone);
  const firstVisitOn = getDatePart(schedule.visitStarts.at(-1) ?? today);
  const clientSince = firstVisitOn < today ? firstVisitOn : addDays(today, -random.pickInteger(0, MAX_NOTICE_DAYS));
  const birthYear = random.pickBoolean(50) ? random.pickInteger(1955, 2004) : null;
  return {
    ...person,
    id: deriveSampleClientId(index),
    email: random.pickBoolean(92) ? person.email : null,
    birthday: random.pickBoolean(40)
      ? createBirthday({ year: birthYear, month: random.pickInteger(1, 12), day: random.pickInteger(1, 28) })
      : null,
    tags: [schedule.treatment.tag ?? [], random.pickBoolean(8) ? 'VIP' : []].flat(),
    returnIntervalDays: random.pickBoolean(88) ? schedule.intervalDays : DEFAULT_RETURN_INTERVAL_DAYS,
    alert: pickAlert(index, random),
    notes: random.pickBoolean(25) ? random.pickItem(NOTES) : '',
    clientSince,
    createdAt: toInstant(clientSince, tx.timezone),
  };
}

function createOutcome(price: number | null, formula: string, random: Random): Partial<AppointmentFields> {
  const tip = Math.round(((price ?? 0) * random.pickItem([0, 0.15, 0.2, 0.2])) / 100) * 100;
  return { status: 'done', formula, tip: tip || null, paymentMethod: random.pickBoolean(75) ? 'card' : 'cash' };
}

function createVisits(
  clientId: string,
  schedule: ClientSchedule,
  tx: BookTransaction,
  random: Random,
): Patch<AppointmentFields>[] {
  const { selection, formulas = [''] } = schedule.treatment;
  const { durationMin, price } = selection;
  const todayStartAt = toInstant(toLocalDate(tx.now, tx.timezone), tx.timezone);
  const now = tx.now.toISOString();
  const formula = random.pickItem(formulas);
  const starts = schedule.visitStarts.map((localStart) => toInstant(localStart, tx.timezone));

  return starts.map((startAt, index) => {
    const previousStartAt = schedule.isRebooker ? starts[index + 1] : undefined;
    const createdAt = previousStartAt
      ? addMinutes(previousStartAt, durationMin)
      : addMinutes(startAt, -random.pickInteger(2, MAX_NOTICE_DAYS) * MINUTES_PER_DAY);
    const isMissed = startAt < todayStartAt && random.pickBoolean(6);
    const outcome = isMissed
      ? { status: random.pickItem(['cancelled', 'noShow'] as const) }
      : createOutcome(price, formula, random);
    return {
      id: deriveSampleVisitId(clientId, index),
      clientId,
      startAt,
      ...selection,
      createdAt: createdAt < now ? createdAt : now,
      ...(addMinutes(startAt, durationMin) < now && outcome),
    };
  });
}

async function addBusinessDetails(tx: BookTransaction): Promise<void> {
  await updateProfile(tx, {
    businessName: 'Juniper Hair Studio',
    postalAddress: '12 Juniper Lane, Washington, DC 20001',
  });
  await tx.insertMany(serviceCollection, SAMPLE_SERVICES);
  const noteId = await tx.insert(noteCollection, { id: deriveId('sample-list'), kind: 'list', title: 'Shopping list' });
  await tx.insertMany(
    noteItemCollection,
    SUPPLIES.map((text, index) => ({ id: deriveId(noteId, text), noteId, text, qty: 4 - index, order: `a${index}` })),
  );
}

/** Adds an invented studio, dated around the book's clock. Ids are fixed, so loading twice adds nothing. */
export async function loadSampleBook(book: Book, size: SampleSize, seed = 1): Promise<void> {
  const { clientCount, visitCount } = SAMPLE_SIZES[size];
  const random = createRandom(seed);

  const clientIds = await book.write(async (tx) => {
    await addBusinessDetails(tx);
    const schedules = generateSchedules(clientCount, visitCount, toLocalDate(tx.now, tx.timezone), random);
    const clients = schedules.map((schedule, index) => ({
      schedule,
      fields: createClient(index, schedule, tx, random),
    }));
    await tx.insertMany(
      clientCollection,
      clients.map(({ fields }) => fields),
    );

    const visits = clients.flatMap(({ schedule, fields }) => createVisits(fields.id, schedule, tx, random));
    for (const batch of chunk(visits, 5000)) await tx.insertMany(appointmentCollection, batch);

    const invitedClientIds = new Set(
      clients.filter(({ schedule }) => !schedule.isRebooker).map(({ fields }) => fields.id),
    );
    const invitations = visits
      .filter(({ clientId = '' }) => invitedClientIds.has(clientId) && random.pickBoolean(20))
      .map(({ id, clientId, createdAt }) => ({
        id: deriveId('sample-invitation', id),
        clientId,
        invitedAt: addMinutes(createdAt ?? '', -random.pickInteger(1, 30) * MINUTES_PER_DAY),
      }));
    await tx.insertMany(invitationCollection, invitations);
    return clients.map(({ fields }) => fields.id);
  });
  if (size === 'studio') await addStudioDetails(book, clientIds);
}
