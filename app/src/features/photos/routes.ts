import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { GalleryPhotoScreen } from './GalleryPhotoScreen.tsx';
import { PhotoFormScreen } from './PhotoFormScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    GalleryPhoto: { photoId: string };
    PhotoForm: { photoId: string };
  }
}

export const photoScreens: ScreenDefinitions = {
  GalleryPhoto: { getComponent: () => GalleryPhotoScreen, hidesTabBar: true },
  PhotoForm: { getComponent: () => PhotoFormScreen, hidesTabBar: true },
};
