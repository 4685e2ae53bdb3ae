import { findPhoto } from '@regulars/book/photos/photo-queries.ts';
import type { Photo } from '@regulars/book/photos/tables.ts';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';

interface WithPhotoProps {
  photoId: string;
  render: (photo: Photo) => ReactElement;
}

/** Renders a screen once its photo has loaded. */
export function WithPhoto({ photoId, render }: WithPhotoProps): ReactElement {
  const photo = useBookQuery(findPhoto, photoId);
  if (photo) return render(photo);
  return (
    <Screen>
      {photo === null && (
        <EmptyState icon="image-off-outline" title="Photo deleted" message="This photo is no longer in your book." />
      )}
    </Screen>
  );
}
