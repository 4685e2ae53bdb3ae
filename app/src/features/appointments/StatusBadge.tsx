import type { Appointment } from '@regulars/book/appointments/tables.ts';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { PAYMENT_LABELS, STATUS_LABELS } from './visit-text.ts';

export function StatusBadge({ visit }: { visit: Pick<Appointment, 'status' | 'paymentMethod'> }): ReactElement {
  const { status, paymentMethod } = visit;
  if (status === 'done' && paymentMethod === 'unpaid') return <Badge tone="attention" label={PAYMENT_LABELS.unpaid} />;
  return <Badge tone={status === 'done' ? 'accent' : 'neutral'} label={STATUS_LABELS[status]} />;
}
