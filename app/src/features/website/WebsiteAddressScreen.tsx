import { websiteAddressFormSchema } from '@regulars/core/website/website-form.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { useSaveDraft } from './use-save-draft.ts';

export function WebsiteAddressScreen({ route }: ScreenProps<'WebsiteAddress'>): ReactElement {
  const { slug, error } = route.params;
  const onSave = useSaveDraft();
  const { form, save } = useEditForm({ schema: websiteAddressFormSchema, initialValues: { slug }, onSave });
  return (
    <Screen title="Web address" footer={<Button label="Save" onPress={save.run} />}>
      {error ? <Notice message={error} /> : null}
      <FormTextField
        control={form.control}
        name="slug"
        label="Name in your link"
        hint="3 to 30 letters, digits or hyphens. If you change it, links you’ve already shared keep working."
        placeholder="ana-cuts"
        kind="url"
        autoFocus
        onSubmitEditing={() => save.run()}
      />
    </Screen>
  );
}
