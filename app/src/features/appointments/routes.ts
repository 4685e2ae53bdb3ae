import type { LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    AppointmentForm: { appointmentId?: string; clientId?: string; localStart?: LocalDateTime } | undefined;
    AppointmentDetail: { appointmentId: string };
    FinishVisit: { appointmentId: string };
    UnmarkedVisits: undefined;
    ServiceMenu: undefined;
    WorkingHours: undefined;
  }
}

export const appointmentScreens: ScreenDefinitions = {};
