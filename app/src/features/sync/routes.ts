import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    CloudSync: undefined;
  }
}

export const syncScreens: ScreenDefinitions = {};
