import { ArchiveError } from '@regulars/book/archive/archive-error.ts';
import { openArchive, type Archive } from '@regulars/book/archive/open-archive.ts';
import { previewReplace, type ReplacePreview } from '@regulars/book/archive/replace-plan.ts';
import { restoreArchive, type RestoreMode } from '@regulars/book/archive/restore-archive.ts';
import { useState } from 'react';
import type { PickedDocument } from '../../services.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, type Action } from '../../state/use-action.ts';
import type { IconName } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme/tokens.ts';
import type { ArchiveTask } from './use-archive-task.ts';
import { useFetchOriginals } from './use-fetch-originals.ts';

const SUCCESS_MESSAGES = { merge: 'The archive is merged into your book.', replace: 'Your book is restored.' };

export interface RestorePrompt {
  archive: Archive;
  preview: ReplacePreview;
  /** `null` cancels the restore. */
  resolve: (mode: RestoreMode | null) => void;
}

export interface Restore extends Action<[openDocument: () => Promise<PickedDocument | null>]> {
  /** Set while the owner chooses between merge and replace. */
  prompt: RestorePrompt | null;
  outcome: { tone: Tone; icon?: IconName; message: string } | null;
}

export function useRestore(task: ArchiveTask): Restore {
  const book = useBook();
  const fetchOriginals = useFetchOriginals(task);
  const [prompt, setPrompt] = useState<Restore['prompt']>(null);
  const [outcome, setOutcome] = useState<Restore['outcome']>(null);

  async function restoreDocument({ reader }: PickedDocument): Promise<void> {
    const { archive, preview } = await task.runTask('verify', async (onProgress) => {
      const archive = await openArchive(reader, onProgress);
      return { archive, preview: await previewReplace(book, archive) };
    });
    const mode = await new Promise<RestoreMode | null>((resolve) => setPrompt({ archive, preview, resolve }));
    setPrompt(null);
    if (!mode) return;
    // Sync deletes removed photos from the cloud, so the safety copy needs their originals.
    if (mode === 'replace' && !(await fetchOriginals('replace', preview.removedIds.photos ?? []))) return;
    await task.runTask('restorePhotos', (onProgress) => restoreArchive(book, archive, mode, onProgress));
    setOutcome({ tone: 'accent', icon: 'check-circle-outline', message: SUCCESS_MESSAGES[mode] });
  }

  const action = useAction(async (openDocument: () => Promise<PickedDocument | null>) => {
    const pickedDocument = await openDocument();
    if (!pickedDocument) return;
    setOutcome(null);
    try {
      await restoreDocument(pickedDocument);
    } catch (error) {
      if (!(error instanceof ArchiveError)) throw error;
      setOutcome({ tone: 'attention', message: `Can’t restore “${pickedDocument.name}”. ${error.message}` });
    } finally {
      await pickedDocument.reader.close();
    }
  });

  return { ...action, prompt, outcome };
}
