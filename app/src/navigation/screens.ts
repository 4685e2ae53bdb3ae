import { accountScreens } from '../features/account/routes.ts';
import { appointmentScreens } from '../features/appointments/routes.ts';
import { archiveScreens } from '../features/archive/routes.ts';
import { calendarScreens } from '../features/calendar/routes.ts';
import { clientScreens } from '../features/clients/routes.ts';
import { duplicateScreens } from '../features/duplicates/routes.ts';
import { homeScreens } from '../features/home/routes.ts';
import { importScreens } from '../features/import/routes.ts';
import { insightScreens } from '../features/insights/routes.ts';
import { messageScreens } from '../features/messages/routes.ts';
import { moreScreens } from '../features/more/routes.ts';
import { noteScreens } from '../features/notes/routes.ts';
import { photoScreens } from '../features/photos/routes.ts';
import { planScreens } from '../features/plans/routes.ts';
import { returnReminderScreens } from '../features/return-reminders/routes.ts';
import { syncScreens } from '../features/sync/routes.ts';
import { visitReminderScreens } from '../features/visit-reminders/routes.ts';
import { websiteScreens } from '../features/website/routes.ts';
import type { ScreenDefinitions } from './routes.ts';

/** Every tab's stack has all screens, so any screen can open any other and Back returns to it. */
export const SCREENS: ScreenDefinitions = {
  ...accountScreens,
  ...appointmentScreens,
  ...archiveScreens,
  ...calendarScreens,
  ...clientScreens,
  ...duplicateScreens,
  ...homeScreens,
  ...importScreens,
  ...insightScreens,
  ...messageScreens,
  ...moreScreens,
  ...noteScreens,
  ...photoScreens,
  ...planScreens,
  ...returnReminderScreens,
  ...syncScreens,
  ...visitReminderScreens,
  ...websiteScreens,
};
