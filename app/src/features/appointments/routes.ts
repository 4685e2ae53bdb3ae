import type { LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { AppointmentDetailScreen } from './AppointmentDetailScreen.tsx';
import { AppointmentFormScreen } from './AppointmentFormScreen.tsx';
import { RescheduleScreen } from './RescheduleScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    AppointmentForm: { appointmentId?: string; clientId?: string; localStart?: LocalDateTime } | undefined;
    AppointmentDetail: { appointmentId: string };
    Reschedule: { appointmentId: string };
    FinishVisit: { appointmentId: string };
    UnmarkedVisits: undefined;
    ServiceMenu: undefined;
    WorkingHours: undefined;
  }
}

export const appointmentScreens: ScreenDefinitions = {
  AppointmentForm: { component: AppointmentFormScreen, hidesTabBar: true },
  AppointmentDetail: { component: AppointmentDetailScreen },
  Reschedule: { component: RescheduleScreen, hidesTabBar: true },
};
