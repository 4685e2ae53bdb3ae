import { updateClient } from '@regulars/book/clients/client-commands.ts';
import type { Client } from '@regulars/book/clients/tables.ts';
import { createClientFormSchema } from '@regulars/core/clients/client-form.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { WithRecord } from '../records/WithRecord.tsx';

function ClientNotesForm({ client }: { client: Client }): ReactElement {
  const book = useBook();
  const { profile, today } = useProfile();
  const { form, save } = useEditForm({
    schema: createClientFormSchema(profile.region, today).pick({ notes: true }),
    initialValues: { notes: client.notes },
    onSave: (_values, changedValues) => book.write((tx) => updateClient(tx, client.id, changedValues)),
  });
  return (
    <Screen title={formatClientName(client)} footer={<Button label="Save" onPress={save.run} />}>
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        kind="multiline"
        autoFocus
        style={{ minHeight: 240 }}
      />
    </Screen>
  );
}

export function ClientNotesFormScreen({ route }: ScreenProps<'ClientNotesForm'>): ReactElement {
  return (
    <WithRecord
      isForm
      kind="client"
      id={route.params.clientId}
      render={(client) => <ClientNotesForm client={client} />}
    />
  );
}
