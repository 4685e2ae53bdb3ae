import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { ImportScreen } from './ImportScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importScreens: ScreenDefinitions = { Import: { getComponent: () => ImportScreen, hidesTabBar: true } };
