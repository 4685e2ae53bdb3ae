import { appointments } from '@regulars/book/appointments/tables.ts';
import { clients } from '@regulars/book/clients/tables.ts';
import { COLLECTIONS } from '@regulars/book/collections.ts';
import { notes } from '@regulars/book/notes/tables.ts';
import { profile } from '@regulars/book/profile/tables.ts';
import { omit, pick } from 'es-toolkit';

export const TRACKED_FIELDS = {
  profile: { table: profile, fields: ['businessName', 'postalAddress'] },
  clients: { table: clients, fields: ['firstName', 'lastName', 'notes'] },
  appointments: { table: appointments, fields: ['service', 'formula'] },
  notes: { table: notes, fields: ['title', 'body'] },
};

/** The simulation's own notes have ids such as `notes-id-12`. */
function isConflictNote(collection, id) {
  return collection === 'notes' && !id.startsWith('notes-');
}

/** Returns, by id, the tracked values of each record that the simulation created. */
export async function takeSnapshot(book) {
  const snapshot = new Map();
  for (const [collection, { table, fields }] of Object.entries(TRACKED_FIELDS)) {
    for (const row of await book.db.select().from(table).orderBy(table.id)) {
      const { id, deleted, clientId, updatedAt } = row;
      if (!isConflictNote(collection, id))
        snapshot.set(id, { collection, deleted, clientId, updatedAt, values: pick(row, fields) });
    }
  }
  return snapshot;
}

export async function listConflictTexts(book) {
  const rows = await book.db.select().from(notes);
  return rows.filter(({ id, deleted }) => isConflictNote('notes', id) && !deleted).map(({ body }) => body);
}

/** Returns every synced row with its derived columns, without what may differ between equal books. */
export async function dumpBook(book) {
  const dump = {};
  for (const { name, table } of COLLECTIONS) {
    const rows = await book.db.select().from(table).orderBy(table.id);
    dump[name] = rows.map((row) => ({
      ...omit(row, ['stamp', 'fieldStamps', 'updatedAt']),
      tags: row.tags?.toSorted(),
    }));
  }
  return dump;
}
