import { asc, desc, eq, sql } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import { noteItems, notes } from './tables.ts';

const PREVIEW_LENGTH = 120;
const bodyPreview = sql<string>`substr(${notes.body}, 1, ${PREVIEW_LENGTH})`;

export type ListItem = Pick<typeof noteItems.$inferSelect, 'id' | 'noteId' | 'text' | 'qty' | 'checked' | 'order'>;

export interface Note extends Pick<typeof notes.$inferSelect, 'id' | 'title' | 'kind' | 'body'> {
  items: ListItem[];
}

export interface NoteSummary extends Pick<Note, 'id' | 'title' | 'kind'> {
  preview: string;
  itemCount: number;
  checkedCount: number;
}

/** Returns lists before notes, each most recently edited first. */
export function listNotes({ db }: BookReader): Promise<NoteSummary[]> {
  return db
    .select({
      id: notes.id,
      title: notes.title,
      kind: notes.kind,
      preview: bodyPreview,
      itemCount: sql<number>`(select count(*) from note_items where note_id = notes.id)`,
      checkedCount: sql<number>`(select count(*) from note_items where note_id = notes.id and checked)`,
    })
    .from(notes)
    .where(eq(notes.deleted, false))
    .orderBy(asc(notes.kind), desc(notes.updatedAt));
}

/** Returns the notes that hold a text of this client that lost a sync conflict, newest first. */
export function listConflictNotes(
  { db }: BookReader,
  clientId: string,
): Promise<Pick<NoteSummary, 'id' | 'preview'>[]> {
  return db
    .select({ id: notes.id, preview: bodyPreview })
    .from(notes)
    .where(eq(notes.clientId, clientId))
    .orderBy(desc(notes.updatedAt));
}

/** The id breaks ties between items that two phones appended at the same position. */
export function listItems({ db }: BookReader, listId: string): Promise<ListItem[]> {
  const { id, noteId, text, qty, checked, order } = noteItems;
  return db
    .select({ id, noteId, text, qty, checked, order })
    .from(noteItems)
    .where(eq(noteId, listId))
    .orderBy(asc(order), asc(id));
}

export async function findNote(reader: BookReader, noteId: string): Promise<Note | null> {
  const note = await reader.db.select().from(notes).where(eq(notes.id, noteId)).get();
  if (!note || note.deleted) return null;
  return { id: note.id, title: note.title, kind: note.kind, body: note.body, items: await listItems(reader, noteId) };
}
