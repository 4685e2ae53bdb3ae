import { findOverlaps } from '@regulars/book/appointments/schedule-queries.ts';
import { acceptBookingRequest, type AcceptOptions } from '@regulars/book/booking/answer-requests.ts';
import { deriveAppointmentId } from '@regulars/core/booking/booking-request.ts';
import { delay } from 'es-toolkit';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { formatEntryTitle, useVisitFormatter } from '../appointments/visit-text.ts';
import { useAnswerSender } from './use-booking-requests.ts';

const DOUBLE_TAP_WINDOW_MS = 400;

type Decision = Omit<AcceptOptions, 'locale'>;

export interface AcceptAction {
  run: (decision: Decision) => void;
  /** The request that is being accepted, or null. */
  pendingRequestId: string | null;
}

/** All cards share one action, so the overlap check always sees the visit of the previous acceptance. */
export function useAcceptRequest(): AcceptAction {
  const book = useBook();
  const navigation = useAppNavigation();
  const { locale } = useServices().deviceLocale;
  const sendAnswer = useAnswerSender();
  const { confirm, showToast } = useFeedback();
  const { formatTimeRange } = useVisitFormatter();
  const [requestId, setRequestId] = useState<string | null>(null);

  async function confirmOverlap({ request, visit }: Decision): Promise<boolean> {
    const [overlap] = await findOverlaps(book, [visit], [deriveAppointmentId(request.id)]);
    if (!overlap) return true;
    return confirm({
      title: 'This time is already taken',
      message: `It overlaps ${formatEntryTitle(overlap)}, ${formatTimeRange(overlap)}.`,
      confirmLabel: 'Accept anyway',
    });
  }

  const { run, isPending } = useAction(async (decision: Decision) => {
    const { id, firstName } = decision.request;
    setRequestId(id);
    if (!(await confirmOverlap(decision))) return;
    const { confirmationNotice } = await sendAnswer(id, (source) =>
      acceptBookingRequest(source, { ...decision, locale }),
    );
    showToast(`${firstName} is booked. ${confirmationNotice}`, {
      label: 'View',
      onPress: () => navigation.navigate('AppointmentDetail', { appointmentId: deriveAppointmentId(id) }),
    });
    // The next card moves into the same position, and must not receive the second tap of a double tap.
    await delay(DOUBLE_TAP_WINDOW_MS);
  });

  return { run, pendingRequestId: isPending ? requestId : null };
}
