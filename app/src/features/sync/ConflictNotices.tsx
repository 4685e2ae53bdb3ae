import { listConflictNotes } from '@regulars/book/notes/note-queries.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Notice } from '../../ui/Notice.tsx';

/** Shows each text of a client that lost a sync conflict, until the owner deletes the note that holds it. */
export function ConflictNotices({ clientId }: { clientId: string }): ReactElement {
  const navigation = useAppNavigation();
  const conflictNotes = useBookQuery(listConflictNotes, clientId);
  return (
    <>
      {conflictNotes?.map(({ id, preview }) => (
        <Notice
          key={id}
          tone="neutral"
          icon="sync-alert"
          message={`Two phones changed the same text. The other one said: “${preview}”`}
          action={{ label: 'Review or delete', onPress: () => navigation.navigate('NoteForm', { noteId: id }) }}
        />
      ))}
    </>
  );
}
