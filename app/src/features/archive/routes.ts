import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { ExportScreen } from './ExportScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Export: undefined;
  }
}

export const archiveScreens: ScreenDefinitions = { Export: { getComponent: () => ExportScreen } };
