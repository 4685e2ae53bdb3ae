import { getWording, setWording } from '@regulars/book/reminders/reminder-settings.ts';
import { fillMergeFields, type MergeField } from '@regulars/core/messages/merge-fields.ts';
import { VISIT_MESSAGE_TEMPLATES } from '@regulars/core/reminders/visit-message.ts';
import { createWordingFormSchema } from '@regulars/core/reminders/wording-form.ts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { FormField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { MergeFieldInput } from '../messages/MergeFieldInput.tsx';
import { KIND_LABELS } from '../messages/message-labels.ts';
import { useSampleValues } from './use-sample-values.ts';

const VISIT_FIELDS: MergeField[] = ['first_name', 'date', 'time', 'service', 'business_name'];

export function WordingFormScreen({ route }: ScreenProps<'VisitMessageWording'>): ReactElement {
  const { kind } = route.params;
  const book = useBook();
  const { profile } = useProfile();
  const sampleValues = useSampleValues();
  const fields: MergeField[] = sampleValues.booking_link ? [...VISIT_FIELDS, 'booking_link'] : VISIT_FIELDS;

  const { form, save } = useEditForm({
    schema: createWordingFormSchema(fields, sampleValues),
    initialValues: { body: getWording(profile, kind) },
    async onSave(_values, { body }) {
      if (body !== undefined) await book.write((tx) => setWording(tx, kind, body));
    },
  });
  const body = useWatch({ control: form.control, name: 'body' });
  const builtInBody = VISIT_MESSAGE_TEMPLATES[kind].body;

  return (
    <Screen title={KIND_LABELS[kind]} footer={<Button label="Save" onPress={save.run} />}>
      <FormField
        control={form.control}
        name="body"
        render={(field) => <MergeFieldInput {...field} label="Message" fields={fields} />}
      />
      <Section title="Preview">
        <Card>
          <Text>{fillMergeFields(body, sampleValues)}</Text>
        </Card>
      </Section>
      {body !== builtInBody && (
        <Button
          isCompact
          variant="text"
          label="Use the original wording"
          onPress={() => form.setValue('body', builtInBody, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </Screen>
  );
}
