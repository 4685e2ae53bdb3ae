import { lastExportState } from '@regulars/book/archive/archive-state.ts';
import { exportArchive } from '@regulars/book/archive/export-archive.ts';
import { listMissingOriginals } from '@regulars/book/archive/export-queries.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, type Action } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { formatMissingOriginals } from './archive-text.ts';
import type { ArchiveTask } from './use-archive-task.ts';

export function useExport({ runTask }: ArchiveTask): Action<[]> {
  const book = useBook();
  const { sharer } = useServices();
  const { confirm } = useFeedback();

  async function confirmMissingOriginals(): Promise<boolean> {
    const originals = await listMissingOriginals(book);
    if (originals.length === 0) return true;
    return confirm({
      title: `${formatCount(originals.length, 'photo isn’t', 'photos aren’t')} on this phone`,
      message: `These couldn’t be downloaded at full size: ${formatMissingOriginals(originals)}. Try again when you’re online and signed in, or export without them.`,
      confirmLabel: 'Export without them',
    });
  }

  return useAction(async () => {
    if (!(await confirmMissingOriginals())) return;
    const { path } = await runTask('exportRecords', (onProgress) => exportArchive(book, onProgress));
    const isShared = await sharer.share({ file: { path, mimeType: 'application/zip' } });
    if (isShared) await book.write((tx) => lastExportState.write(tx, tx.now.toISOString()));
  });
}
