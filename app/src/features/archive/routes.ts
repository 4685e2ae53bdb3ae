import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Export: undefined;
  }
}

export const archiveScreens: ScreenDefinitions = {};
