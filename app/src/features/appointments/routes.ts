import type { MenuService } from '@regulars/core/appointments/service-selection.ts';
import type { LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ScreenDefinitions } from '../../navigation/routes.ts';
import { ServiceFormScreen } from '../services/ServiceFormScreen.tsx';
import { ServiceMenuScreen } from '../services/ServiceMenuScreen.tsx';
import { AppointmentDetailScreen } from './AppointmentDetailScreen.tsx';
import { AppointmentFormScreen } from './AppointmentFormScreen.tsx';
import { FinishVisitScreen } from './FinishVisitScreen.tsx';
import { RescheduleScreen } from './RescheduleScreen.tsx';
import { UnmarkedVisitsScreen } from './UnmarkedVisitsScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    AppointmentForm:
      { appointmentId?: string; clientId?: string; localStart?: LocalDateTime; durationMin?: number } | undefined;
    AppointmentDetail: { appointmentId: string };
    Reschedule: { appointmentId: string };
    FinishVisit: { appointmentId: string };
    UnmarkedVisits: undefined;
    ServiceMenu: undefined;
    ServiceForm: { service: MenuService } | undefined;
  }
}

export const appointmentScreens: ScreenDefinitions = {
  AppointmentForm: { getComponent: () => AppointmentFormScreen, hidesTabBar: true },
  AppointmentDetail: { getComponent: () => AppointmentDetailScreen },
  Reschedule: { getComponent: () => RescheduleScreen, hidesTabBar: true },
  FinishVisit: { getComponent: () => FinishVisitScreen, hidesTabBar: true },
  UnmarkedVisits: { getComponent: () => UnmarkedVisitsScreen, hidesTabBar: true },
  ServiceMenu: { getComponent: () => ServiceMenuScreen, hidesTabBar: true },
  ServiceForm: { getComponent: () => ServiceFormScreen, hidesTabBar: true },
};
