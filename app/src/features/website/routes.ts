import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Website: undefined;
    BookingRequests: undefined;
  }
}

export const websiteScreens: ScreenDefinitions = {};
