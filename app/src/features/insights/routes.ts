import type { LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Insights: undefined;
    FillGap: { localStart: LocalDateTime; durationMin: number; excludedClientId?: string };
  }
}

export const insightScreens: ScreenDefinitions = {};
