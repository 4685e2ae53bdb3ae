import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { deriveId } from '@regulars/core/ids/derive-id.ts';
import { recordIdSchema, type SyncRecord } from '@regulars/core/sync/record.ts';
import type { Database } from '../database/connection.ts';
import { createWrite, findRecord, type RecordWrite } from './record-storage.ts';
import type { LosingText } from './text-conflicts.ts';

const MAX_SUBJECT_LENGTH = 50;
const FIELD_LABELS = new Map([
  ['clients.notes', 'notes'],
  ['clients.alert', 'alert'],
  ['appointments.note', 'visit note'],
  ['appointments.formula', 'formula'],
  ['templates.body', 'template'],
  ['website.about', 'Website “About” text'],
]);

function getText(record: SyncRecord | undefined, field: string): string {
  const value = record?.fields[field];
  return typeof value === 'string' ? value : '';
}

function getClientId({ collection, record }: LosingText): string | undefined {
  return collection === 'clients' ? record.id : recordIdSchema.safeParse(record.fields.clientId).data;
}

async function createTitle(db: Database, ownerId: string, losingText: LosingText): Promise<string> {
  const { collection, record, field } = losingText;
  const clientId = getClientId(losingText);
  const client = clientId === undefined ? undefined : await findRecord(db, ownerId, 'clients', clientId);
  const subject = client
    ? formatClientName({ firstName: getText(client, 'firstName'), lastName: getText(client, 'lastName') })
    : getText(record, 'title') || getText(record, 'name');
  const parts = [Array.from(subject).slice(0, MAX_SUBJECT_LENGTH).join(''), FIELD_LABELS.get(`${collection}.${field}`)];
  return `${parts.filter(Boolean).join(': ') || 'Note'} (other version)`;
}

/** Returns a note for each text that has none yet. Its `clientId` makes deleting the client delete the note. */
export async function createConflictNotes(
  db: Database,
  ownerId: string,
  losingTexts: readonly LosingText[],
): Promise<RecordWrite[]> {
  const writes: RecordWrite[] = [];
  for (const losingText of losingTexts) {
    const { collection, record, field, stamp, text } = losingText;
    const id = deriveId('conflict', collection, record.id, field, stamp);
    if (await findRecord(db, ownerId, 'notes', id)) continue;
    const fields = { title: await createTitle(db, ownerId, losingText), body: text, clientId: getClientId(losingText) };
    writes.push(createWrite('notes', { id, stamp, fieldStamps: {}, fields }));
  }
  return writes;
}
