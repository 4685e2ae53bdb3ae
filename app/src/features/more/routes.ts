import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { BusinessProfileScreen } from './BusinessProfileScreen.tsx';
import { MoreScreen } from './MoreScreen.tsx';
import { SettingsScreen } from './SettingsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    More: undefined;
    BusinessProfile: undefined;
    Settings: undefined;
  }
}

export const moreScreens: ScreenDefinitions = {
  More: { getComponent: () => MoreScreen },
  BusinessProfile: { getComponent: () => BusinessProfileScreen, hidesTabBar: true },
  Settings: { getComponent: () => SettingsScreen },
};
