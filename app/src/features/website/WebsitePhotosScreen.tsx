import {
  getWebsiteDraft,
  listPhotoChoices,
  setWebsitePhotos,
  type PhotoChoice,
} from '@regulars/book/website/website-draft.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { MAX_WEBSITE_PHOTO_COUNT } from '@regulars/core/website/website-content.ts';
import { difference, isEqual, uniq, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery, usePagedBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { useLeaveGuard } from '../../ui/forms/use-leave-guard.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { createConsentConfirmation } from './photo-consent.ts';
import { PhotoChoiceTile } from './PhotoChoiceTile.tsx';

function listClientNames(photos: readonly PhotoChoice[], photoIds: readonly string[]): string[] {
  return uniq(photos.filter(({ id }) => photoIds.includes(id)).map(formatClientName));
}

function PhotosForm({ savedIds }: { savedIds: string[] }): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const { items: photos, loadMore } = usePagedBookQuery(listPhotoChoices, savedIds);
  const [photoIds, setPhotoIds] = useState(savedIds);
  const disableLeaveGuard = useLeaveGuard(!isEqual(photoIds, savedIds));

  const save = useAction(async () => {
    const clientNames = listClientNames(photos ?? [], difference(photoIds, savedIds));
    if (clientNames.length > 0 && !(await confirm(createConsentConfirmation(clientNames)))) return;
    await book.write((tx) => setWebsitePhotos(tx, photoIds));
    disableLeaveGuard();
    navigation.popTo('Website');
  });

  return (
    <Screen
      title="Photos"
      subtitle={`${photoIds.length} of ${MAX_WEBSITE_PHOTO_COUNT} chosen, in the order you tap`}
      isScrollable={false}
      footer={photos?.length ? <Button label="Save" onPress={save.run} /> : null}
    >
      <ScreenList
        data={photos}
        extraData={photoIds}
        numColumns={3}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        contentContainerStyle={{ paddingHorizontal: spacing.md }}
        renderItem={({ item }) => (
          <PhotoChoiceTile
            photo={item}
            selectionIndex={photoIds.indexOf(item.id)}
            onPress={() => setPhotoIds((currentIds) => xor(currentIds, [item.id]))}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="image-multiple-outline"
            title="No photos yet"
            message="Add photos of your work to a client’s Gallery, then choose them here."
          />
        }
      />
    </Screen>
  );
}

export function WebsitePhotosScreen(): ReactElement {
  const draft = useBookQuery(getWebsiteDraft);
  return draft ? <PhotosForm savedIds={draft.photoIds} /> : <Screen />;
}
