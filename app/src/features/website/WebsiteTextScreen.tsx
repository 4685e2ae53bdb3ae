import type { WebsiteDraft } from '@regulars/book/website/tables.ts';
import { getWebsiteDraft } from '@regulars/book/website/website-draft.ts';
import { websiteTextFormSchema } from '@regulars/core/website/website-form.ts';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { useSaveDraft } from './use-save-draft.ts';

function TextForm({ draft: { headline, about } }: { draft: WebsiteDraft }): ReactElement {
  const onSave = useSaveDraft();
  const { form, save } = useEditForm({ schema: websiteTextFormSchema, initialValues: { headline, about }, onSave });
  return (
    <Screen title="Headline and about" footer={<Button label="Save" onPress={save.run} />}>
      <FormTextField
        control={form.control}
        name="headline"
        label="Headline"
        hint="The first thing visitors read, like “Cuts that grow out beautifully”."
      />
      <FormTextField
        control={form.control}
        name="about"
        label="About"
        hint="Who you are, what you love doing, and what a first visit is like."
        kind="multiline"
        style={{ minHeight: 200 }}
      />
    </Screen>
  );
}

export function WebsiteTextScreen(): ReactElement {
  const draft = useBookQuery(getWebsiteDraft);
  return draft ? <TextForm draft={draft} /> : <Screen />;
}
