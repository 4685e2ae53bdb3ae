import { updatePhoto } from '@regulars/book/photos/photo-commands.ts';
import { listPhotoTags } from '@regulars/book/photos/photo-queries.ts';
import type { Photo } from '@regulars/book/photos/tables.ts';
import { photoFormSchema } from '@regulars/core/photos/photo-form.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { TagsField } from '../../ui/fields/TagsField.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { radius } from '../../ui/theme/tokens.ts';
import { WithRecord } from '../records/WithRecord.tsx';
import { PhotoImage } from './PhotoImage.tsx';

const PREVIEW_STYLE = { width: 120, height: 120, alignSelf: 'center', borderRadius: radius.card } as const;

function PhotoForm({ photo: { id, caption, tags } }: { photo: Photo }): ReactElement {
  const book = useBook();
  const knownTags = useBookQuery(listPhotoTags) ?? [];
  const { form, save } = useEditForm({
    schema: photoFormSchema,
    initialValues: { caption, tags },
    onSave: (_values, changedValues) => book.write((tx) => updatePhoto(tx, id, changedValues)),
  });
  return (
    <Screen title="Caption and tags" footer={<Button label="Save" onPress={save.run} />}>
      <PhotoImage photoId={id} variant="thumbnail" style={PREVIEW_STYLE} />
      <FormTextField control={form.control} name="caption" label="Caption" kind="multiline" />
      <FormField
        control={form.control}
        name="tags"
        render={(field) => (
          <TagsField
            {...field}
            label="Tags"
            hint="Each tag becomes a hashtag when you share."
            suggestions={knownTags}
          />
        )}
      />
    </Screen>
  );
}

export function PhotoFormScreen({ route }: ScreenProps<'PhotoForm'>): ReactElement {
  return <WithRecord isForm kind="photo" id={route.params.photoId} render={(photo) => <PhotoForm photo={photo} />} />;
}
