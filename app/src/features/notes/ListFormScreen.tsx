import { addNote, updateNote } from '@regulars/book/notes/note-commands.ts';
import { listFormSchema } from '@regulars/core/notes/note-form.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';

export function ListFormScreen({ navigation, route: { params: list } }: ScreenProps<'ListForm'>): ReactElement {
  const book = useBook();
  const { form, save } = useEditForm({
    schema: listFormSchema,
    initialValues: { title: list?.title ?? '' },
    onSave: (values, changedValues) =>
      book.write(async (tx) => {
        if (!list) return addNote(tx, 'list', values);
        await updateNote(tx, list.noteId, changedValues);
        return list.noteId;
      }),
    onSaved: (noteId) => (list ? navigation.goBack() : navigation.replace('Checklist', { noteId })),
  });
  return (
    <Screen title={list ? 'Rename list' : 'New list'} footer={<Button label="Save" onPress={save.run} />}>
      <FormTextField control={form.control} name="title" label="Title" autoFocus onSubmitEditing={() => save.run()} />
    </Screen>
  );
}
