import { findVisitDetails, type VisitDetails } from '@regulars/book/appointments/visit-details.ts';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';

interface WithVisitProps {
  appointmentId: string;
  render: (details: VisitDetails) => ReactElement;
}

/** Renders a screen once its visit has loaded. */
export function WithVisit({ appointmentId, render }: WithVisitProps): ReactElement {
  const details = useBookQuery(findVisitDetails, appointmentId);
  if (details) return render(details);
  return (
    <Screen>
      {details === null && (
        <EmptyState
          icon="calendar-remove-outline"
          title="Not in your calendar"
          message="This visit has been deleted."
        />
      )}
    </Screen>
  );
}
