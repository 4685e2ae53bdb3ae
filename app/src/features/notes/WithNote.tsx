import { findNote, type Note } from '@regulars/book/notes/note-queries.ts';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';

/** Renders a screen once its note or list has loaded. */
export function WithNote({ noteId, render }: { noteId: string; render: (note: Note) => ReactElement }): ReactElement {
  const note = useBookQuery(findNote, noteId);
  if (note) return render(note);
  return (
    <Screen>
      {note === null && (
        <EmptyState icon="note-off-outline" title="Deleted" message="This is no longer in your notes and lists." />
      )}
    </Screen>
  );
}
