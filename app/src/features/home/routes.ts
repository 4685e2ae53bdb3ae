import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { HomeScreen } from './HomeScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Home: undefined;
  }
}

export const homeScreens: ScreenDefinitions = { Home: { getComponent: () => HomeScreen } };
