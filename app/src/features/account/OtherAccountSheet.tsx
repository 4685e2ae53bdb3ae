import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';

export type OtherAccountChoice = 'export' | 'clear' | 'cancel';

export interface OtherAccountPrompt {
  linkedEmail: string;
  onChoose: (choice: OtherAccountChoice) => void;
}

export function OtherAccountSheet({ linkedEmail, onChoose }: OtherAccountPrompt): ReactElement {
  return (
    <Sheet title="This book has another account" onClose={() => onChoose('cancel')}>
      <Text color="softText">
        The book on this phone belongs to {linkedEmail}. To use a different account here, export the book to keep a
        copy, then clear it.
      </Text>
      <Column gap="sm">
        <Button label="Export the book" onPress={() => onChoose('export')} />
        <Button label="Clear it and continue" variant="danger" onPress={() => onChoose('clear')} />
        <Button label="Cancel" variant="outline" onPress={() => onChoose('cancel')} />
      </Column>
    </Sheet>
  );
}
