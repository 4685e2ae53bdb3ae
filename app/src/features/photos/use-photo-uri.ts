import { findPhotoUri, subscribeToPhotoFiles } from '@regulars/book/photos/photo-files.ts';
import type { PhotoVariant } from '@regulars/book/photos/photo-paths.ts';
import { useEffect, useState } from 'react';
import { useServices } from '../../state/use-services.ts';

/** Returns `undefined` during the lookup, and `null` while the photo has no file on this phone. */
export function usePhotoUri(photoId: string, variant: PhotoVariant): string | null | undefined {
  const { files } = useServices();
  const [result, setResult] = useState<{ photoId: string; uri: string | null }>();

  useEffect(() => {
    let latestLookup: Promise<string | null> | undefined;

    async function loadUri(): Promise<void> {
      // The lookup rejects if the file is deleted while it runs.
      const lookup = findPhotoUri(files, photoId, variant).catch(() => null);
      latestLookup = lookup;
      const uri = await lookup;
      if (lookup === latestLookup) setResult({ photoId, uri });
    }

    const unsubscribe = subscribeToPhotoFiles(files, (writtenId) => {
      if (writtenId === photoId) void loadUri();
    });
    void loadUri();
    return () => {
      latestLookup = undefined;
      unsubscribe();
    };
  }, [files, photoId, variant]);

  // A recycled list cell still holds the result for its previous photo.
  return result?.photoId === photoId ? result.uri : undefined;
}
