import { addTemplate, deleteTemplate, updateTemplate } from '@regulars/book/templates/templates.ts';
import type { MessageKind } from '@regulars/core/messages/message.ts';
import { findBuiltInTemplate, type Template } from '@regulars/core/templates/built-in-templates.ts';
import { TEMPLATE_FIELDS, templateFormSchema } from '@regulars/core/templates/message-form.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useBook } from '../../../state/BookProvider.tsx';
import { useAction, useBookAction } from '../../../state/use-action.ts';
import { Button, IconButton } from '../../../ui/Button.tsx';
import { useFeedback } from '../../../ui/feedback/feedback.ts';
import { SelectField, type SelectOption } from '../../../ui/fields/SelectField.tsx';
import { FormField, FormTextField } from '../../../ui/forms/FormField.tsx';
import { useEditForm } from '../../../ui/forms/use-edit-form.ts';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { MergeFieldInput } from '../MergeFieldInput.tsx';

const KIND_OPTIONS: SelectOption<MessageKind>[] = [
  { value: 'general', label: 'Any message' },
  { value: 'returnInvite', label: 'Inviting back', description: 'Counts as an invitation, and adds your booking link' },
  { value: 'reviewRequest', label: 'Review requests', description: 'Your review links are added at the end' },
];

export function TemplateFormScreen({ navigation, route }: ScreenProps<'TemplateForm'>): ReactElement {
  const { id, name = '', kind = 'general', subject = '', body = '' } = route.params ?? {};
  const initialValues = { name, kind, subject, body };
  const builtIn = id === undefined ? undefined : findBuiltInTemplate(id);
  const book = useBook();
  const { showToast } = useFeedback();
  const undoDeletion = useBookAction(addTemplate);

  const { form, save } = useEditForm({
    schema: templateFormSchema,
    initialValues,
    onSave: (values, changedValues) =>
      book.write<unknown>((tx) => (id ? updateTemplate(tx, id, changedValues) : addTemplate(tx, values))),
  });
  const { control } = form;

  const removeTemplate = useAction(async (templateId: string) => {
    form.reset();
    await book.write((tx) => deleteTemplate(tx, templateId));
    showToast('Template deleted', { label: 'Undo', onPress: () => undoDeletion.run(initialValues) });
    navigation.goBack();
  });

  function restoreWording(original: Template): void {
    for (const field of ['subject', 'body'] as const) form.setValue(field, original[field], { shouldDirty: true });
  }

  return (
    <Screen
      title={id ? 'Edit template' : 'New template'}
      actions={
        id && !builtIn ? (
          <IconButton icon="trash-can-outline" label="Delete" onPress={() => removeTemplate.run(id)} />
        ) : null
      }
      footer={<Button label="Save" onPress={save.run} />}
    >
      <FormTextField control={control} name="name" label="Name" hasNextField autoFocus={!id} />
      {!builtIn && (
        <FormField
          control={control}
          name="kind"
          render={(field) => <SelectField {...field} label="Use for" options={KIND_OPTIONS} />}
        />
      )}
      <FormTextField
        control={control}
        name="subject"
        label="Subject"
        hasNextField
        hint="Used when it goes as an email."
      />
      <FormField
        control={control}
        name="body"
        render={(field) => <MergeFieldInput {...field} label="Message" fields={TEMPLATE_FIELDS} />}
      />
      {builtIn && (
        <Button isCompact variant="text" label="Use the original wording" onPress={() => restoreWording(builtIn)} />
      )}
    </Screen>
  );
}
