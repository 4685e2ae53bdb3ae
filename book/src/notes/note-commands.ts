import { foldText } from '@regulars/core/text/normalize.ts';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import type { BookTransaction } from '../store/transaction.ts';
import { listItems, listNotes, type ListItem, type Note } from './note-queries.ts';
import { noteCollection, noteItemCollection } from './tables.ts';

const SHOPPING_LIST_TITLE = 'Shopping list';

type NoteTexts = Partial<Pick<Note, 'title' | 'body'>>;

export function addNote(tx: BookTransaction, kind: Note['kind'], texts: NoteTexts): Promise<string> {
  return tx.insert(noteCollection, { ...texts, kind });
}

export function updateNote(tx: BookTransaction, noteId: string, patch: NoteTexts): Promise<void> {
  return tx.update(noteCollection, noteId, patch);
}

export async function deleteNote(tx: BookTransaction, noteId: string): Promise<void> {
  await deleteItems(tx, await listItems(tx, noteId));
  await tx.delete(noteCollection, [noteId]);
}

/** Undoes `deleteNote`. A tombstone is final, so the copy has a new id. */
export async function recreateNote(tx: BookTransaction, { kind, title, body, items }: Note): Promise<void> {
  const noteId = await addNote(tx, kind, { title, body });
  await recreateItems(
    tx,
    items.map((item) => ({ ...item, noteId })),
  );
}

export async function addItem(tx: BookTransaction, noteId: string, text: string): Promise<void> {
  const lastItem = (await listItems(tx, noteId)).at(-1);
  await tx.insert(noteItemCollection, { noteId, text, order: generateKeyBetween(lastItem?.order, null) });
}

export function updateItem(
  tx: BookTransaction,
  itemId: string,
  patch: Partial<Pick<ListItem, 'text' | 'qty' | 'checked'>>,
): Promise<void> {
  return tx.update(noteItemCollection, itemId, patch);
}

export async function moveItem(
  tx: BookTransaction,
  item: Pick<ListItem, 'id' | 'noteId'>,
  targetIndex: number,
): Promise<void> {
  const otherItems = (await listItems(tx, item.noteId)).filter(({ id }) => id !== item.id);
  const previousOrder = otherItems.slice(0, targetIndex).at(-1)?.order;
  const followingItems = otherItems.slice(targetIndex);
  // No key fits between two equal keys, so following items that tie with the previous one move too.
  const movedItems = [item, ...followingItems.filter(({ order }) => order === previousOrder)];
  const nextOrder = followingItems.find(({ order }) => order !== previousOrder)?.order;
  const orders = generateNKeysBetween(previousOrder, nextOrder, movedItems.length);
  await tx.updateMany(
    noteItemCollection,
    movedItems.map(({ id }, index) => ({ id, order: orders[index] })),
  );
}

export function deleteItems(tx: BookTransaction, items: readonly ListItem[]): Promise<void> {
  return tx.delete(
    noteItemCollection,
    items.map(({ id }) => id),
  );
}

/** Undoes `deleteItems`, with new ids. */
export async function recreateItems(tx: BookTransaction, items: readonly ListItem[]): Promise<void> {
  await tx.insertMany(
    noteItemCollection,
    items.map((item) => ({ ...item, id: undefined })),
  );
}

/** Creates the list if there is none. A supply that is already on it is unchecked instead of repeated. */
export async function addToShoppingList(tx: BookTransaction, text: string): Promise<void> {
  const shoppingList = (await listNotes(tx)).find(
    ({ kind, title }) => kind === 'list' && foldText(title) === foldText(SHOPPING_LIST_TITLE),
  );
  const listId = shoppingList?.id ?? (await addNote(tx, 'list', { title: SHOPPING_LIST_TITLE }));
  const existingItem = (await listItems(tx, listId)).find((item) => foldText(item.text) === foldText(text));
  if (existingItem) await updateItem(tx, existingItem.id, { checked: false });
  else await addItem(tx, listId, text);
}
