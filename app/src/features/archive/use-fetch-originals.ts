import { countPhotosByClient } from '@regulars/book/archive/export-queries.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { useSync } from '../sync/SyncProvider.tsx';
import { formatPhotoCounts } from './archive-text.ts';
import type { ArchiveTask } from './use-archive-task.ts';

const PROMPTS = {
  export: { consequence: 'The archive won’t have them.', confirmLabel: 'Export anyway', isDestructive: false },
  replace: { consequence: 'Replacing erases them for good.', confirmLabel: 'Replace anyway', isDestructive: true },
};

type FetchOriginals = (purpose: keyof typeof PROMPTS, photoIds: readonly string[] | 'all') => Promise<boolean>;

/** The returned function downloads missing originals and names any that remain. It resolves to whether to go on. */
export function useFetchOriginals({ runTask }: ArchiveTask): FetchOriginals {
  const book = useBook();
  const { downloadOriginals } = useSync();
  const { confirm } = useFeedback();

  return async (purpose, photoIds) => {
    const missingIds = await runTask('downloadPhotos', (onProgress) =>
      downloadOriginals(photoIds, (fraction) => void onProgress({ phase: 'downloadPhotos', fraction })),
    );
    if (missingIds.length === 0) return true;

    const { consequence, ...confirmation } = PROMPTS[purpose];
    const clientList = formatPhotoCounts(await countPhotosByClient(book, missingIds));
    return confirm({
      ...confirmation,
      title: `${formatCount(missingIds.length, 'photo isn’t', 'photos aren’t')} on this phone`,
      message: `Full-size photos couldn’t be downloaded for ${clientList}. ${consequence} To get them, be online and signed in, and let the phone they were added on upload them.`,
    });
  };
}
