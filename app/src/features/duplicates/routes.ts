import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { DuplicatesScreen } from './DuplicatesScreen.tsx';
import { MergeClientsScreen } from './MergeClientsScreen.tsx';
import { MergeWithScreen } from './MergeWithScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Duplicates: undefined;
    MergeWith: { clientId: string };
    /** The first client's details are preselected. `returnTo` is the screen that shows after the merge. */
    MergeClients: { clientIds: [string, string]; returnTo: 'Duplicates' | 'ClientDetail' };
  }
}

export const duplicateScreens: ScreenDefinitions = {
  Duplicates: { getComponent: () => DuplicatesScreen },
  MergeWith: { getComponent: () => MergeWithScreen, hidesTabBar: true },
  MergeClients: { getComponent: () => MergeClientsScreen, hidesTabBar: true },
};
