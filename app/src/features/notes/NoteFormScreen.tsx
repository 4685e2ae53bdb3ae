import { addNote, updateNote } from '@regulars/book/notes/note-commands.ts';
import type { Note } from '@regulars/book/notes/note-queries.ts';
import { noteFormSchema } from '@regulars/core/notes/note-form.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { Button, IconButton } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { useDeleteNote } from './use-delete-note.ts';

function NoteForm({ note }: { note?: Note }): ReactElement {
  const book = useBook();
  const deleteNote = useDeleteNote();
  const { form, save } = useEditForm({
    schema: noteFormSchema,
    initialValues: { title: note?.title ?? '', body: note?.body ?? '' },
    onSave: (values, changedValues) =>
      book.write<unknown>((tx) => (note ? updateNote(tx, note.id, changedValues) : addNote(tx, 'note', values))),
  });

  function deleteWithUndo(savedNote: Note): void {
    // Undo brings back the typed text too, so the form need not ask about discarding it.
    form.reset(form.getValues());
    deleteNote.run({ ...savedNote, ...form.getValues() });
  }

  return (
    <Screen
      title={note ? 'Note' : 'New note'}
      actions={note && <IconButton icon="trash-can-outline" label="Delete note" onPress={() => deleteWithUndo(note)} />}
      footer={<Button label="Save" onPress={save.run} />}
    >
      <FormTextField control={form.control} name="title" label="Title" hasNextField autoFocus={!note} />
      <FormTextField control={form.control} name="body" label="Note" kind="multiline" style={{ minHeight: 280 }} />
    </Screen>
  );
}

export function NoteFormScreen({ route }: ScreenProps<'NoteForm'>): ReactElement {
  if (!route.params) return <NoteForm />;
  return <WithRecord isForm kind="note" id={route.params.noteId} render={(note) => <NoteForm note={note} />} />;
}
