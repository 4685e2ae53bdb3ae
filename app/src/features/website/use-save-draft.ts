import type { WebsiteDraft } from '@regulars/book/website/tables.ts';
import { updateWebsiteDraft } from '@regulars/book/website/website-draft.ts';
import { useBook } from '../../state/BookProvider.tsx';

/** Returns the `onSave` of a form whose fields are fields of the draft. */
export function useSaveDraft(): (values: unknown, changedValues: Partial<WebsiteDraft>) => Promise<void> {
  const book = useBook();
  return (_values, changedValues) => book.write((tx) => updateWebsiteDraft(tx, changedValues));
}
