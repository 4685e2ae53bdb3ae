import { getPhotoPath } from '@regulars/book/photos/photo-paths.ts';
import type { Photo } from '@regulars/book/photos/tables.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { formatShareCaption } from '@regulars/core/photos/share-caption.ts';
import { useAction, type Action } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { useSync } from '../sync/SyncProvider.tsx';

export function useSharePhoto(photo: Photo): Action<[]> {
  const { files, sharer } = useServices();
  const { downloadOriginals } = useSync();
  const { showToast } = useFeedback();

  return useAction(async () => {
    const path = getPhotoPath(photo.id, 'original');
    const missingIds = (await files.hasFile(path)) ? [] : await downloadOriginals([photo.id]);
    if (missingIds.length > 0)
      throw new UserError('The full-size photo isn’t on this phone yet. Try again once it has synced.');
    const text = formatShareCaption(photo);
    // Instagram and Facebook ignore shared text.
    if (text) {
      await sharer.copyText(text);
      showToast('Caption copied, ready to paste.');
    }
    await sharer.share({ file: { path, mimeType: 'image/jpeg' }, text });
  });
}
