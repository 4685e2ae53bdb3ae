import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { ReturnRemindersScreen } from './ReturnRemindersScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    ReturnReminders: undefined;
  }
}

export const returnReminderScreens: ScreenDefinitions = {
  ReturnReminders: { getComponent: () => ReturnRemindersScreen },
};
