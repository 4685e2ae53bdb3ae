import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { BookingRequestsScreen } from '../booking-requests/BookingRequestsScreen.tsx';
import { WebsiteAddressScreen } from './WebsiteAddressScreen.tsx';
import { WebsiteContactScreen } from './WebsiteContactScreen.tsx';
import { WebsitePhotosScreen } from './WebsitePhotosScreen.tsx';
import { WebsiteScreen } from './WebsiteScreen.tsx';
import { WebsiteServicesScreen } from './WebsiteServicesScreen.tsx';
import { WebsiteTextScreen } from './WebsiteTextScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Website: undefined;
    /** `error` is the reason that the server refused the current slug. */
    WebsiteAddress: { slug: string; error?: string };
    WebsiteText: undefined;
    WebsiteServices: undefined;
    WebsitePhotos: undefined;
    WebsiteContact: undefined;
    BookingRequests: undefined;
  }
}

export const websiteScreens: ScreenDefinitions = {
  Website: { getComponent: () => WebsiteScreen },
  WebsiteAddress: { getComponent: () => WebsiteAddressScreen, hidesTabBar: true },
  WebsiteText: { getComponent: () => WebsiteTextScreen, hidesTabBar: true },
  WebsiteServices: { getComponent: () => WebsiteServicesScreen },
  WebsitePhotos: { getComponent: () => WebsitePhotosScreen, hidesTabBar: true },
  WebsiteContact: { getComponent: () => WebsiteContactScreen, hidesTabBar: true },
  BookingRequests: { getComponent: () => BookingRequestsScreen },
};
