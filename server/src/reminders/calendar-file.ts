import type { VisitMessage } from '@regulars/core/reminders/visit-message.ts';
import { addMinutes } from '@regulars/core/time/local-time.ts';
import { compact } from 'es-toolkit';
import createCalendar, { ICalCalendarMethod } from 'ical-generator';

interface CalendarEvent extends Pick<VisitMessage, 'service' | 'businessName' | 'startAt' | 'durationMin'> {
  id: string;
  postalAddress: string;
}

export function createCalendarFile(event: CalendarEvent, now: Date): string {
  return createCalendar({
    prodId: { company: 'Regulars', product: 'Visits' },
    method: ICalCalendarMethod.PUBLISH,
    events: [
      {
        id: event.id,
        stamp: now,
        start: new Date(event.startAt),
        end: new Date(addMinutes(event.startAt, event.durationMin)),
        summary: compact([event.service || 'Visit', event.businessName]).join(' at '),
        location: event.postalAddress || null,
      },
    ],
  }).toString();
}
