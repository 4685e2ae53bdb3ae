import { useEffect } from 'react';
import { useNetwork, useServices } from '../../state/use-services.ts';
import { useSync } from './SyncProvider.tsx';

/** Downloads the original of a photo that is shown full size, if this device lacks it. */
export function useOriginalDownload(photoId: string): void {
  const { crashReporter } = useServices();
  const { downloadOriginals } = useSync();
  const isOnline = useNetwork() !== 'offline';

  useEffect(() => {
    if (isOnline) downloadOriginals([photoId]).catch((error: unknown) => crashReporter.reportError(error, 'sync'));
  }, [photoId, isOnline, downloadOriginals, crashReporter]);
}
