import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Import: undefined;
  }
}

export const importScreens: ScreenDefinitions = {};
