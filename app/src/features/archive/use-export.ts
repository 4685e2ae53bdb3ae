import { lastExportState } from '@regulars/book/archive/archive-state.ts';
import { exportArchive } from '@regulars/book/archive/export-archive.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, type Action } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import type { ArchiveTask } from './use-archive-task.ts';
import { useFetchOriginals } from './use-fetch-originals.ts';

export function useExport(task: ArchiveTask): Action<[]> {
  const book = useBook();
  const { sharer } = useServices();
  const fetchOriginals = useFetchOriginals(task);

  return useAction(async () => {
    if (!(await fetchOriginals('export', 'all'))) return;
    const { path } = await task.runTask('exportRecords', (onProgress) => exportArchive(book, onProgress));
    const isShared = await sharer.share({ file: { path, mimeType: 'application/zip' } });
    if (isShared) await book.write((tx) => lastExportState.write(tx, tx.now.toISOString()));
  });
}
