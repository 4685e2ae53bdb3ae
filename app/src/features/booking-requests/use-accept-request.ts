import { findOverlaps } from '@regulars/book/appointments/schedule-queries.ts';
import { acceptBookingRequest } from '@regulars/book/booking/answer-requests.ts';
import type { ClientCandidate } from '@regulars/book/booking/client-candidates.ts';
import {
  deriveAppointmentId,
  type BookingRequest,
  type RequestedVisit,
} from '@regulars/core/booking/booking-request.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, type Action } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { formatEntryTitle, useVisitFormatter } from '../appointments/visit-text.ts';
import { useAnswerSender } from './use-booking-requests.ts';

/** `client` is `undefined` if the visitor is to be added as a new client. */
export function useAcceptRequest(
  request: BookingRequest,
  client: ClientCandidate | undefined,
): Action<[RequestedVisit]> {
  const book = useBook();
  const navigation = useAppNavigation();
  const { locale } = useServices().deviceLocale;
  const sendAnswer = useAnswerSender();
  const { confirm, showToast } = useFeedback();
  const { formatTimeRange } = useVisitFormatter();
  const appointmentId = deriveAppointmentId(request.id);

  async function confirmOverlap(visit: RequestedVisit): Promise<boolean> {
    const [overlap] = await findOverlaps(book, [visit], [appointmentId]);
    if (!overlap) return true;
    return confirm({
      title: 'This time is already taken',
      message: `It overlaps ${formatEntryTitle(overlap)}, ${formatTimeRange(overlap)}.`,
      confirmLabel: 'Accept anyway',
    });
  }

  return useAction(async (visit: RequestedVisit) => {
    if (!(await confirmOverlap(visit))) return;
    const { confirmationNotice } = await sendAnswer(request.id, (source) =>
      acceptBookingRequest(source, { request, visit, client, locale }),
    );
    showToast(`${request.firstName} is booked. ${confirmationNotice}`, {
      label: 'View',
      onPress: () => navigation.navigate('AppointmentDetail', { appointmentId }),
    });
  });
}
