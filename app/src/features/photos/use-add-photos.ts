import { addGalleryPhoto, type GalleryTarget } from '@regulars/book/photos/photo-commands.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { usePhotoPicker, type PhotoPickerControl } from './use-photo-picker.tsx';

function ignoreUnreadableImage(error: unknown): undefined {
  if (error instanceof UserError) return undefined;
  throw error;
}

/** Adds photos to a client's gallery, one at a time to bound memory. An unreadable file does not stop the others. */
export function useAddPhotos(target: GalleryTarget): PhotoPickerControl {
  const book = useBook();
  const { showToast } = useFeedback();

  return usePhotoPicker('gallery', async (pickedPhotos) => {
    let unreadableCount = 0;
    for (const pickedPhoto of pickedPhotos) {
      const photo = await pickedPhoto.encode().catch(ignoreUnreadableImage);
      if (photo) await addGalleryPhoto(book, target, photo);
      else unreadableCount += 1;
    }
    if (unreadableCount === 0) return;
    const addedCount = pickedPhotos.length - unreadableCount;
    showToast(`${formatCount(addedCount, 'photo')} added. ${formatCount(unreadableCount, 'file')} couldn’t be read.`);
  });
}
