import { addItem } from '@regulars/book/notes/note-commands.ts';
import { MAX_LINE_LENGTH } from '@regulars/core/notes/note-form.ts';
import { useState, type ReactElement } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { Button } from '../../ui/Button.tsx';
import { TextBox } from '../../ui/fields/TextField.tsx';
import { Column, Row } from '../../ui/layout.tsx';

/** The keyboard stays open after each item, so a whole list can be typed in one go. */
export function AddItemBar({ noteId }: { noteId: string }): ReactElement {
  const book = useBook();
  const [draft, setDraft] = useState('');
  const add = useAction(async () => {
    if (draft.trim() === '') return;
    // Cleared before the write, so that typing during it starts the next item.
    setDraft('');
    try {
      await book.write((tx) => addItem(tx, noteId, draft.trim()));
    } catch (error) {
      setDraft((nextDraft) => `${draft} ${nextDraft}`.trim());
      throw error;
    }
  });
  return (
    <Row gap="sm">
      <Column fill>
        <TextBox
          label="New item"
          placeholder="New item"
          maxLength={MAX_LINE_LENGTH}
          value={draft}
          onChange={setDraft}
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => add.run()}
        />
      </Column>
      <Button isCompact label="Add" onPress={add.run} />
    </Row>
  );
}
