import { listNotes, type NoteSummary } from '@regulars/book/notes/note-queries.ts';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { Divider } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';

function NoteRow({ note }: { note: NoteSummary }): ReactElement {
  const navigation = useAppNavigation();
  if (note.kind === 'list') {
    const progress = note.itemCount === 0 ? 'No items yet' : `${note.checkedCount} of ${note.itemCount} checked`;
    return (
      <ListRow
        icon="format-list-checks"
        title={note.title}
        subtitle={progress}
        onPress={() => navigation.navigate('Checklist', { noteId: note.id })}
      />
    );
  }
  const preview = note.preview.replace(/\s+/g, ' ');
  return (
    <ListRow
      icon="note-text-outline"
      iconTone="neutral"
      title={note.title || preview}
      subtitle={note.title && preview}
      onPress={() => navigation.navigate('NoteForm', { noteId: note.id })}
    />
  );
}

export function NotesScreen({ navigation }: ScreenProps<'Notes'>): ReactElement {
  const notes = useBookQuery(listNotes);
  return (
    <Screen
      title="Notes & Lists"
      isScrollable={false}
      footer={
        <Row gap="sm">
          <Button fill variant="tonal" icon="plus" label="New note" onPress={() => navigation.navigate('NoteForm')} />
          <Button fill icon="plus" label="New list" onPress={() => navigation.navigate('ListForm')} />
        </Row>
      }
    >
      <ScreenList
        data={notes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NoteRow note={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="format-list-checks"
            title="Nothing here yet"
            message="Start a shopping list for supplies, or jot down an idea."
          />
        }
      />
    </Screen>
  );
}
