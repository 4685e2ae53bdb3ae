import { listPendingUploads } from '@regulars/book/sync/photo-uploads.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { intersection } from 'es-toolkit';
import { useState } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useNetwork } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { useSync } from '../sync/SyncProvider.tsx';

interface ImageUpload {
  /** Also syncs the calendar, from which free times are computed. Resolves to `false` if the owner cancels. */
  uploadImages: (imageIds: string[]) => Promise<boolean>;
  /** From 0 to 1 while photos upload, and otherwise null. */
  uploadFraction: number | null;
}

export function useImageUpload(): ImageUpload {
  const book = useBook();
  const sync = useSync();
  const network = useNetwork();
  const { confirm } = useFeedback();
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);

  async function confirmMobileData(imageIds: string[]): Promise<boolean> {
    const pendingIds = (await listPendingUploads(book)).map(({ photoId }) => photoId);
    const pendingCount = intersection(imageIds, pendingIds).length;
    if (pendingCount === 0) return true;
    return confirm({
      title: 'Upload on mobile data?',
      message: `Your website needs ${formatCount(pendingCount, 'photo')} that you haven’t uploaded yet.`,
      confirmLabel: 'Use mobile data',
      cancelLabel: 'Not now',
    });
  }

  async function uploadImages(imageIds: string[]): Promise<boolean> {
    if (network === 'mobile' && !(await confirmMobileData(imageIds))) return false;
    await sync.uploadPhotos(imageIds, setUploadFraction).finally(() => setUploadFraction(null));
    return true;
  }

  return { uploadImages, uploadFraction };
}
