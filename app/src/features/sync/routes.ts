import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { CloudSyncScreen } from './CloudSyncScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    CloudSync: undefined;
  }
}

export const syncScreens: ScreenDefinitions = { CloudSync: { getComponent: () => CloudSyncScreen } };
