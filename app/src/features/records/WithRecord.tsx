import { findTimeBlock, type TimeBlockDetails } from '@regulars/book/appointments/time-blocks.ts';
import { findVisitDetails, type VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import type { Book } from '@regulars/book/book.ts';
import { findClient } from '@regulars/book/clients/client-queries.ts';
import type { Client } from '@regulars/book/clients/tables.ts';
import { findNote, type Note } from '@regulars/book/notes/note-queries.ts';
import { findPhoto } from '@regulars/book/photos/photo-queries.ts';
import type { Photo } from '@regulars/book/photos/tables.ts';
import { useState, type ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import type { IconName } from '../../ui/Icon.tsx';
import { ScreenWarningContext } from '../../ui/screen/screen-frame.ts';
import { Screen } from '../../ui/screen/Screen.tsx';

interface RecordTypes {
  client: Client;
  visit: VisitDetails;
  timeBlock: TimeBlockDetails;
  note: Note;
  list: Note;
  photo: Photo;
}

type RecordKind = keyof RecordTypes;

interface RecordSource<Value> {
  findRecord: (book: Book, id: string) => Promise<Value | null>;
  icon: IconName;
  deletionMessage: string;
}

const SOURCES: { [Kind in RecordKind]: RecordSource<RecordTypes[Kind]> } = {
  client: {
    findRecord: findClient,
    icon: 'account-off-outline',
    deletionMessage: 'This client has been deleted or merged with another.',
  },
  visit: {
    findRecord: findVisitDetails,
    icon: 'calendar-remove-outline',
    deletionMessage: 'This visit has been deleted.',
  },
  timeBlock: {
    findRecord: findTimeBlock,
    icon: 'calendar-remove-outline',
    deletionMessage: 'This blocked time has been deleted.',
  },
  note: { findRecord: findNote, icon: 'note-off-outline', deletionMessage: 'This note has been deleted.' },
  list: { findRecord: findNote, icon: 'note-off-outline', deletionMessage: 'This list has been deleted.' },
  photo: { findRecord: findPhoto, icon: 'image-off-outline', deletionMessage: 'This photo has been deleted.' },
};

interface WithRecordProps<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  /** A form stays mounted, under a warning, if sync deletes its record. Unmounting it would discard typed text. */
  isForm?: boolean;
  render: (record: RecordTypes[Kind]) => ReactElement;
}

/** Renders a screen once its record has loaded, and an explanation if the record is deleted. */
export function WithRecord<Kind extends RecordKind>({ kind, id, isForm, render }: WithRecordProps<Kind>): ReactElement {
  const { findRecord, icon, deletionMessage } = SOURCES[kind];
  const storedRecord = useBookQuery(findRecord, id);
  const [initialRecord, setInitialRecord] = useState<RecordTypes[Kind]>();
  if (isForm && storedRecord && !initialRecord) setInitialRecord(storedRecord);

  const record = storedRecord ?? initialRecord;
  if (record) {
    const warning = storedRecord ? null : `${deletionMessage} Copy any text you want to keep before you leave.`;
    return <ScreenWarningContext value={warning}>{render(record)}</ScreenWarningContext>;
  }
  return (
    <Screen>
      {storedRecord === null && <EmptyState icon={icon} title="Not in your book" message={deletionMessage} />}
    </Screen>
  );
}
