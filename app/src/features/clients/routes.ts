import type { ClientFilter } from '@regulars/book/clients/client-queries.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { ClientDetailScreen, type ClientTab } from './ClientDetailScreen.tsx';
import { ClientFormScreen } from './ClientFormScreen.tsx';
import { ClientNotesFormScreen } from './ClientNotesFormScreen.tsx';
import { ClientsScreen } from './ClientsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Clients: { filter: ClientFilter } | undefined;
    ClientDetail: { clientId: string; initialTab?: ClientTab };
    ClientForm: { clientId: string } | undefined;
    ClientNotesForm: { clientId: string };
  }
}

export const clientScreens: ScreenDefinitions = {
  Clients: { getComponent: () => ClientsScreen },
  ClientDetail: { getComponent: () => ClientDetailScreen },
  ClientForm: { getComponent: () => ClientFormScreen, hidesTabBar: true },
  ClientNotesForm: { getComponent: () => ClientNotesFormScreen, hidesTabBar: true },
};
