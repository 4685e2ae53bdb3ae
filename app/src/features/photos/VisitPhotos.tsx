import { listVisitPhotos } from '@regulars/book/photos/photo-queries.ts';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Row } from '../../ui/layout.tsx';
import { AddPhotosTile, PhotoTile } from './PhotoTile.tsx';
import { useAddPhotos } from './use-add-photos.ts';

const TILE_STYLE = { width: 80 };

interface VisitPhotosProps {
  clientId: string;
  appointmentId: string;
  /** Added photos are saved at once, independently of any form around them. */
  canAdd?: boolean;
}

/** Renders nothing for a visit without photos, unless `canAdd` is set. */
export function VisitPhotos({ clientId, appointmentId, canAdd }: VisitPhotosProps): ReactElement | null {
  const photos = useBookQuery(listVisitPhotos, appointmentId) ?? [];
  const picker = useAddPhotos({ clientId, appointmentId });
  if (photos.length === 0 && !canAdd) return null;
  return (
    <Row gap="sm" wrap>
      {photos.map((photo, index) => (
        <PhotoTile key={photo.id} photo={photo} index={index} style={TILE_STYLE} />
      ))}
      {canAdd && <AddPhotosTile picker={picker} style={TILE_STYLE} />}
      {picker.sheet}
    </Row>
  );
}
