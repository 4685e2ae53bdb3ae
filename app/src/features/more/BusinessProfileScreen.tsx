import { writeWithLogo } from '@regulars/book/photos/picture-commands.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { profileFormSchema, REVIEW_LINK_EXAMPLES } from '@regulars/core/profile/profile-form.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { Button } from '../../ui/Button.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { FormField, FormTextField } from '../../ui/forms/FormField.tsx';
import { useEditForm } from '../../ui/forms/use-edit-form.ts';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { PictureField } from '../photos/PictureField.tsx';

export function BusinessProfileScreen({ navigation }: ScreenProps<'BusinessProfile'>): ReactElement {
  const book = useBook();
  const { profile } = useProfile();
  const { form, save } = useEditForm({
    schema: profileFormSchema,
    initialValues: {
      logo: profile.logoPhotoId,
      businessName: profile.businessName,
      postalAddress: profile.postalAddress,
      googleReviewLink: profile.googleReviewLink ?? '',
      facebookReviewLink: profile.facebookReviewLink ?? '',
      yelpReviewLink: profile.yelpReviewLink ?? '',
    },
    onSave: (_values, changedValues) =>
      writeWithLogo(book, changedValues.logo, (tx) => updateProfile(tx, changedValues)),
  });
  const { control } = form;

  return (
    <Screen title="Business profile" footer={<Button label="Save" onPress={save.run} />}>
      <FormField control={control} name="logo" render={(field) => <PictureField {...field} kind="logo" />} />
      <FormTextField
        control={control}
        name="businessName"
        label="Business name"
        kind="name"
        hasNextField
        hint="Clients see this on every email and text."
      />
      <FormTextField
        control={control}
        name="postalAddress"
        label="Postal address"
        kind="name"
        hint="Shown at the foot of your emails."
      />
      <ListCard>
        <ListRow
          icon="content-cut"
          title="Services"
          subtitle="Lengths and prices"
          onPress={() => navigation.navigate('ServiceMenu')}
        />
        <ListRow icon="clock-outline" title="Working hours" onPress={() => navigation.navigate('WorkingHours')} />
      </ListCard>
      <Section title="Review links">
        <Column gap="lg">
          <FormTextField
            control={control}
            name="googleReviewLink"
            label="Google review link"
            kind="url"
            hasNextField
            placeholder={REVIEW_LINK_EXAMPLES.google}
          />
          <FormTextField
            control={control}
            name="facebookReviewLink"
            label="Facebook review link"
            kind="url"
            hasNextField
            placeholder={REVIEW_LINK_EXAMPLES.facebook}
          />
          <FormTextField
            control={control}
            name="yelpReviewLink"
            label="Yelp review link"
            kind="url"
            placeholder={REVIEW_LINK_EXAMPLES.yelp}
            hint="Yelp penalizes asking for reviews, so this button reads “Find us on Yelp”."
          />
        </Column>
      </Section>
    </Screen>
  );
}
