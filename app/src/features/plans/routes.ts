import type { Channel } from '@regulars/core/messages/message.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { PlansScreen } from './PlansScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    /** `notice` explains why the owner was sent here. `channel` is the one whose quota is short. */
    Plans: { notice?: string; channel?: Channel } | undefined;
  }
}

export const planScreens: ScreenDefinitions = { Plans: { getComponent: () => PlansScreen } };
