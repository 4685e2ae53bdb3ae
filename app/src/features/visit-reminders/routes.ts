import type { VisitMessageKind } from '@regulars/core/reminders/visit-message.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { VisitRemindersScreen } from './VisitRemindersScreen.tsx';
import { WordingFormScreen } from './WordingFormScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    VisitReminders: undefined;
    VisitMessageWording: { kind: VisitMessageKind };
  }
}

export const visitReminderScreens: ScreenDefinitions = {
  VisitReminders: { getComponent: () => VisitRemindersScreen },
  VisitMessageWording: { getComponent: () => WordingFormScreen, hidesTabBar: true },
};
