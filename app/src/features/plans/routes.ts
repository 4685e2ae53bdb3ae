import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { PlansScreen } from './PlansScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    /** `notice` explains why the owner was sent here. */
    Plans: { notice?: string; showsPacksFirst?: boolean } | undefined;
  }
}

export const planScreens: ScreenDefinitions = { Plans: { component: PlansScreen } };
