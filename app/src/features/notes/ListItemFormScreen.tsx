import { updateItem } from '@regulars/book/notes/note-commands.ts';
import { listItemFormSchema } from '@regulars/core/notes/note-form.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';

export function ListItemFormScreen({ route }: ScreenProps<'ListItemForm'>): ReactElement {
  const book = useBook();
  const { item } = route.params;
  const { form, save } = useEditForm({
    schema: listItemFormSchema,
    initialValues: { text: item.text, qty: String(item.qty) },
    onSave: (_values, changedValues) => book.write((tx) => updateItem(tx, item.id, changedValues)),
  });
  return (
    <Screen title="Edit item" footer={<Button label="Save" onPress={save.run} />}>
      <FormTextField control={form.control} name="text" label="Item" />
      <FormTextField control={form.control} name="qty" label="Quantity" kind="integer" autoFocus />
    </Screen>
  );
}
