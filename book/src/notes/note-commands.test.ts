import { openTestBook } from '../../../test/support/book.ts';
import {
  addItem,
  addNote,
  addToShoppingList,
  deleteNote,
  moveItem,
  recreateNote,
  updateItem,
} from './note-commands.ts';
import { findNote, listItems, listNotes } from './note-queries.ts';
import { noteItemCollection } from './tables.ts';

let book;
let listId;
let items;
const listTexts = async (noteId = listId) => (await listItems(book, noteId)).map(({ text }) => text);

beforeEach(async () => {
  book = await openTestBook();
  await book.write(async (tx) => {
    listId = await addNote(tx, 'list', { title: 'Shopping list' });
    for (const text of ['Foils', 'Gloves', 'Toner']) await addItem(tx, listId, text);
  });
  items = await listItems(book, listId);
});

test.each([
  [2, 0, ['Toner', 'Foils', 'Gloves']],
  [0, 1, ['Gloves', 'Foils', 'Toner']],
  [0, 2, ['Gloves', 'Toner', 'Foils']],
])('moving item %i to index %i gives %j', async (sourceIndex, targetIndex, expected) => {
  await book.write((tx) => moveItem(tx, items[sourceIndex], targetIndex));
  expect(await listTexts()).toEqual(expected);
});

test('an item can move between two items with the same order key', async () => {
  await book.write((tx) => tx.update(noteItemCollection, items[1].id, { order: items[0].order }));
  await book.write((tx) => moveItem(tx, items[2], 1));
  expect((await listTexts())[1]).toBe('Toner');
});

test('undoing the deletion of a list restores its items in order', async () => {
  const note = await findNote(book, listId);
  await book.write((tx) => deleteNote(tx, listId));
  await book.write((tx) => recreateNote(tx, note));
  const [restoredNote] = await listNotes(book);
  expect(await listTexts(restoredNote.id)).toEqual(['Foils', 'Gloves', 'Toner']);
});

test('adding a supply that is already listed unchecks it', async () => {
  await book.write((tx) => updateItem(tx, items[0].id, { checked: true }));
  await book.write((tx) => addToShoppingList(tx, 'foils'));
  expect(await listNotes(book)).toMatchObject([{ itemCount: 3, checkedCount: 0 }]);
});

test('adding a supply creates the shopping list if it was deleted', async () => {
  await book.write((tx) => deleteNote(tx, listId));
  await book.write((tx) => addToShoppingList(tx, 'Foils'));
  expect(await listNotes(book)).toMatchObject([{ title: 'Shopping list', itemCount: 1 }]);
});
