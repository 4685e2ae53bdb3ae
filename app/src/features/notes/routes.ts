import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Notes: undefined;
  }
}

export const noteScreens: ScreenDefinitions = {};
