import { partition, sumBy } from 'es-toolkit';
import type { AppointmentStatus, PaymentMethod } from './appointment.ts';

interface VisitPayment {
  status: AppointmentStatus;
  price: number | null;
  tip: number | null;
  paymentMethod: PaymentMethod | null;
}

/** Amounts in minor units. `paid` excludes tips. */
export interface Takings {
  paid: number;
  unpaid: number;
  tips: number;
}

/** Counts done visits only. One without a payment method counts as paid. */
export function sumTakings(visits: readonly VisitPayment[]): Takings {
  const doneVisits = visits.filter(({ status }) => status === 'done');
  const [unpaidVisits, paidVisits] = partition(doneVisits, ({ paymentMethod }) => paymentMethod === 'unpaid');
  return {
    paid: sumBy(paidVisits, ({ price }) => price ?? 0),
    unpaid: sumBy(unpaidVisits, ({ price }) => price ?? 0),
    tips: sumBy(doneVisits, ({ tip }) => tip ?? 0),
  };
}
