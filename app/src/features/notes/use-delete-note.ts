import { deleteNote, recreateNote } from '@regulars/book/notes/note-commands.ts';
import type { Note } from '@regulars/book/notes/note-queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, useBookAction, type Action } from '../../state/use-action.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';

/** Deletes a note or list, leaves its screen and offers Undo. */
export function useDeleteNote(): Action<[Note]> {
  const book = useBook();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const recreate = useBookAction(recreateNote);

  return useAction(async (note: Note) => {
    await book.write((tx) => deleteNote(tx, note.id));
    navigation.goBack();
    showToast(note.kind === 'list' ? 'List deleted' : 'Note deleted', {
      label: 'Undo',
      onPress: () => recreate.run(note),
    });
  });
}
