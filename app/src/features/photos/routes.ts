import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    GalleryPhoto: { photoId: string };
  }
}

export const photoScreens: ScreenDefinitions = {};
