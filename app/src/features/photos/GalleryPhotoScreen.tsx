import { findClient } from '@regulars/book/clients/client-queries.ts';
import { deletePhoto } from '@regulars/book/photos/photo-commands.ts';
import { listClientPhotos } from '@regulars/book/photos/photo-queries.ts';
import type { Photo } from '@regulars/book/photos/tables.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { toLocalDate } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Screen } from '../../ui/screen/Screen.tsx';
import { WithRecord } from '../records/WithRecord.tsx';
import { useOriginalDownload } from '../sync/use-original-download.ts';
import { WebsitePhotoSwitch } from '../website/WebsitePhotoSwitch.tsx';
import { PhotoCaption } from './PhotoCaption.tsx';
import { PhotoPager } from './PhotoPager.tsx';
import { useSharePhoto } from './use-share-photo.ts';

function DeletePhotoButton({ photoId }: { photoId: string }): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();

  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It’s erased for good, and comes off your website if you showed it there.',
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await book.write((tx) => deletePhoto(tx, photoId));
    navigation.goBack();
  });
  return <IconButton icon="trash-can-outline" label="Delete" onPress={confirmDeletion.run} />;
}

function GalleryPhoto({ photo, onSelect }: { photo: Photo; onSelect: (photoId: string) => void }): ReactElement {
  const { profile, formatter, today } = useProfile();
  const client = useBookQuery(findClient, photo.clientId ?? '');
  const galleryIds = useBookQuery(listClientPhotos, photo.clientId ?? '')?.map(({ id }) => id);
  const sharePhoto = useSharePhoto(photo);
  useOriginalDownload(photo.id);
  if (!galleryIds) return <Screen />;

  const photoIds = galleryIds.includes(photo.id) ? galleryIds : [photo.id];
  const date = photo.takenAt && formatter.formatNearbyDate(toLocalDate(photo.takenAt, profile.timezone), today);
  const position = photoIds.length > 1 && `${photoIds.indexOf(photo.id) + 1} of ${photoIds.length}`;
  return (
    <Screen
      isScrollable={false}
      title={client ? formatClientName(client) : 'Photo'}
      subtitle={[date, position].filter(Boolean).join(' · ')}
      actions={<DeletePhotoButton photoId={photo.id} />}
      footer={
        <Button label="Share" icon="share-variant-outline" isPending={sharePhoto.isPending} onPress={sharePhoto.run} />
      }
    >
      <PhotoPager photoIds={photoIds} selectedId={photo.id} onSelect={onSelect} />
      <PhotoCaption photo={photo} />
      {client && <WebsitePhotoSwitch photoId={photo.id} clientName={formatClientName(client)} />}
    </Screen>
  );
}

export function GalleryPhotoScreen({ navigation, route }: ScreenProps<'GalleryPhoto'>): ReactElement {
  return (
    <WithRecord
      kind="photo"
      id={route.params.photoId}
      render={(photo) => <GalleryPhoto photo={photo} onSelect={(photoId) => navigation.setParams({ photoId })} />}
    />
  );
}
