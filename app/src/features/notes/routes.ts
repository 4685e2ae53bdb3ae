import type { ListItem } from '@regulars/book/notes/note-queries.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { ChecklistScreen } from './ChecklistScreen.tsx';
import { ListFormScreen } from './ListFormScreen.tsx';
import { ListItemFormScreen } from './ListItemFormScreen.tsx';
import { NoteFormScreen } from './NoteFormScreen.tsx';
import { NotesScreen } from './NotesScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Notes: undefined;
    NoteForm: { noteId: string } | undefined;
    Checklist: { noteId: string };
    ListForm: { noteId: string; title: string } | undefined;
    ListItemForm: { item: ListItem };
  }
}

export const noteScreens: ScreenDefinitions = {
  Notes: { getComponent: () => NotesScreen },
  NoteForm: { getComponent: () => NoteFormScreen, hidesTabBar: true },
  Checklist: { getComponent: () => ChecklistScreen, hidesTabBar: true },
  ListForm: { getComponent: () => ListFormScreen, hidesTabBar: true },
  ListItemForm: { getComponent: () => ListItemFormScreen, hidesTabBar: true },
};
