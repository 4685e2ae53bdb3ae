import type { WebsiteDraft } from '@regulars/book/website/tables.ts';
import { getWebsiteDraft } from '@regulars/book/website/website-draft.ts';
import { createWebsiteContactFormSchema } from '@regulars/core/website/website-form.ts';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useSaveDraft } from './use-save-draft.ts';

function ContactForm({ draft }: { draft: WebsiteDraft }): ReactElement {
  const { profile, formatter } = useProfile();
  const { form, save } = useEditForm({
    schema: createWebsiteContactFormSchema(profile.region),
    initialValues: {
      ...pick(draft, ['showsCallButton', 'showsTextButton', 'showsPostalAddress']),
      phone: draft.phone ? formatter.formatPhone(draft.phone) : '',
      email: draft.email ?? '',
      instagramHandle: draft.instagramHandle ?? '',
    },
    onSave: useSaveDraft(),
  });
  const { control } = form;
  const addressHint = profile.postalAddress || 'Add your address in Business profile.';
  return (
    <Screen title="Contact buttons" footer={<Button label="Save" onPress={save.run} />}>
      <Text color="softText">What you fill in here is public once you publish.</Text>
      <FormTextField control={control} name="phone" label="Phone" kind="phone" hasNextField />
      <FormTextField control={control} name="email" label="Email" kind="email" hasNextField />
      <FormTextField control={control} name="instagramHandle" label="Instagram" kind="email" placeholder="@yourname" />
      <ListCard>
        <FormField
          control={control}
          name="showsCallButton"
          render={(field) => <SwitchField {...field} label="Take calls on this number" />}
        />
        <FormField
          control={control}
          name="showsTextButton"
          render={(field) => <SwitchField {...field} label="Take texts on this number" />}
        />
        <FormField
          control={control}
          name="showsPostalAddress"
          render={(field) => <SwitchField {...field} label="Show address and directions" hint={addressHint} />}
        />
      </ListCard>
    </Screen>
  );
}

export function WebsiteContactScreen(): ReactElement {
  const draft = useBookQuery(getWebsiteDraft);
  return draft ? <ContactForm draft={draft} /> : <Screen />;
}
