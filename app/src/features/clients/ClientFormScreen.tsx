import { addClient, updateClient } from '@regulars/book/clients/client-commands.ts';
import { listClientTags } from '@regulars/book/clients/client-queries.ts';
import { clientCollection, type Client, type ClientFields } from '@regulars/book/clients/tables.ts';
import { writeWithAvatar } from '@regulars/book/photos/picture-commands.ts';
import { parseBirthday } from '@regulars/core/clients/birthday.ts';
import { createClientFormSchema, type ClientFormInput } from '@regulars/core/clients/client-form.ts';
import type { Formatter } from '@regulars/core/locale/formatter.ts';
import { pictureSchema } from '@regulars/core/photos/photo-form.ts';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { DateField } from '../../ui/fields/DateField.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { TagsField } from '../../ui/fields/TagsField.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { PictureField } from '../photos/PictureField.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { BirthdayField } from './BirthdayField.tsx';

function toFormInput(client: ClientFields, formatter: Formatter): ClientFormInput {
  const birthday = client.birthday ? parseBirthday(client.birthday) : undefined;
  return {
    ...client,
    phone: client.phone ? formatter.formatPhone(client.phone) : '',
    email: client.email ?? '',
    birthday: {
      month: String(birthday?.month ?? ''),
      day: String(birthday?.day ?? ''),
      year: String(birthday?.year ?? ''),
    },
    returnIntervalDays: String(client.returnIntervalDays),
  };
}

function ClientForm({ client }: { client?: Client }): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { profile, formatter, today } = useProfile();
  const knownTags = useBookQuery(listClientTags)?.map(({ tag }) => tag) ?? [];

  const { form, save } = useEditForm({
    schema: createClientFormSchema(profile.region, today).extend({ avatar: pictureSchema }),
    initialValues: {
      ...toFormInput(client ?? clientCollection.defaults, formatter),
      avatar: client?.avatarPhotoId ?? null,
    },
    onSave: (values, changedValues) =>
      writeWithAvatar(book, changedValues.avatar, async (tx) => {
        if (!client) return addClient(tx, values);
        await updateClient(tx, client.id, changedValues);
        return client.id;
      }),
    onSaved: (clientId) => (client ? navigation.goBack() : navigation.replace('ClientDetail', { clientId })),
  });
  const { control } = form;

  return (
    <Screen title={client ? 'Edit client' : 'New client'} footer={<Button label="Save" onPress={save.run} />}>
      <FormField control={control} name="avatar" render={(field) => <PictureField {...field} kind="avatar" />} />
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="firstName"
          label="First name"
          kind="name"
          hasNextField
          autoFocus={!client}
        />
        <FormTextField fill control={control} name="lastName" label="Last name" kind="name" hasNextField />
      </Row>
      <FormTextField control={control} name="phone" label="Phone" kind="phone" hasNextField />
      <FormTextField control={control} name="email" label="Email" kind="email" />
      <FormField control={control} name="birthday" render={(field) => <BirthdayField {...field} label="Birthday" />} />
      <FormField
        control={control}
        name="tags"
        render={(field) => <TagsField {...field} label="Tags" suggestions={knownTags} />}
      />
      <FormTextField
        control={control}
        name="returnIntervalDays"
        label="Return interval in days"
        kind="integer"
        hint="They are due to come back this long after a visit."
      />
      <FormField
        control={control}
        name="recordedLastVisitOn"
        render={(field) => (
          <DateField
            {...field}
            label="Last visit"
            hint="Only needed if that visit isn’t in your calendar."
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="alert"
        label="Alert"
        hint="An allergy, say. It shows wherever they are booked."
      />
      <FormTextField control={control} name="notes" label="Notes" kind="multiline" />
      <ListCard>
        <FormField
          control={control}
          name="optOutEmail"
          render={(field) => <SwitchField {...field} label="Opted out of emails" />}
        />
        <FormField
          control={control}
          name="optOutText"
          render={(field) => <SwitchField {...field} label="Opted out of texts" />}
        />
      </ListCard>
    </Screen>
  );
}

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>): ReactElement {
  if (!route.params) return <ClientForm />;
  return (
    <WithRecord isForm kind="client" id={route.params.clientId} render={(client) => <ClientForm client={client} />} />
  );
}
