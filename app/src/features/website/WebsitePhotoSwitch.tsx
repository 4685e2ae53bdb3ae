import { getWebsiteDraft, setPhotoShown } from '@regulars/book/website/website-draft.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { createConsentConfirmation } from './photo-consent.ts';

/** Shows and changes whether the website draft includes a gallery photo. */
export function WebsitePhotoSwitch({ photoId, clientName }: { photoId: string; clientName: string }): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { confirm, showToast } = useFeedback();
  const isShown = useBookQuery(getWebsiteDraft)?.photoIds.includes(photoId) ?? false;

  const togglePhoto = useAction(async (shouldShow: boolean) => {
    if (shouldShow && !(await confirm(createConsentConfirmation([clientName])))) return;
    await book.write((tx) => setPhotoShown(tx, photoId, shouldShow));
    showToast('Your website changes when you publish.', {
      label: 'Open',
      onPress: () => navigation.navigate('Website'),
    });
  });
  return (
    <View style={{ paddingHorizontal: spacing.xxl }}>
      <SwitchField label="Show on website" value={isShown} onChange={togglePhoto.run} />
    </View>
  );
}
