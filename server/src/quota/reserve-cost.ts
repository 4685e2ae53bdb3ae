import { ApiError } from '@regulars/core/api/api-error.ts';
import type { Channel } from '@regulars/core/messages/message.ts';
import {
  findQuotaShortfall,
  getChargeSource,
  getQuotaPeriodStart,
  type ChargeSource,
} from '@regulars/core/plans/quota.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { gt } from 'drizzle-orm';
import { getActiveTier } from '../accounts/owners.ts';
import type { Owner } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { appendLedgerEntry, getEntitlements, getUsage } from './ledger.ts';
import { ledgerEntries } from './tables.ts';

const MAX_EMAILS_BEFORE_CONFIRMATION = 5;

/** Stored with each recipient, so that a refund returns to the source and the month that paid. */
export interface Charge {
  chargeSource: ChargeSource;
  chargePeriodStart: Date;
}

interface Reservation extends Charge {
  owner: Owner;
  messageId: string;
  channel: Channel;
  cost: number;
}

export function getCharge(owner: Owner, channel: Channel, now: Date): Charge {
  return {
    chargeSource: getChargeSource(getActiveTier(owner, now), channel),
    chargePeriodStart: getQuotaPeriodStart(owner.createdAt, now),
  };
}

async function checkAddressConfirmation(tx: Transaction, { owner, channel, cost }: Reservation): Promise<void> {
  if (channel !== 'email' || owner.emailConfirmedAt !== null) return;
  const usage = await getUsage(tx, owner.id);
  if (usage.email + cost <= MAX_EMAILS_BEFORE_CONFIRMATION) return;
  throw new ApiError(
    'confirmation_required',
    `Confirm your email address to send more than ${MAX_EMAILS_BEFORE_CONFIRMATION} emails.`,
  );
}

async function checkDailyLimit(
  { settings, clock }: ServerContext,
  tx: Transaction,
  { owner, channel, cost }: Reservation,
): Promise<void> {
  const limit = channel === 'email' ? settings.DAILY_EMAIL_LIMIT : settings.DAILY_TEXT_LIMIT;
  const windowStart = new Date(clock.now().getTime() - DAY_MS);
  const usage = await getUsage(tx, owner.id, gt(ledgerEntries.createdAt, windowStart));
  if (usage[channel] + cost <= limit) return;
  throw new ApiError(
    'rate_limited',
    `You can send up to ${formatCount(limit, channel)} in 24 hours. Choose fewer clients, or try again tomorrow.`,
  );
}

/** Charges `cost`, or throws an `ApiError` without having written anything. Requires the owner's lock. */
export async function reserveCost(context: ServerContext, tx: Transaction, reservation: Reservation): Promise<void> {
  const { owner, channel, cost } = reservation;
  if (cost === 0) return;
  const now = context.clock.now();

  const shortfall = findQuotaShortfall(await getEntitlements(tx, owner, now), channel, cost);
  if (shortfall) throw new ApiError('quota_exceeded', shortfall);
  if (channel === 'text' && context.textCarrier === null) {
    throw new ApiError('not_configured', 'Texts aren’t set up on this server yet. You can still send email.');
  }
  await checkAddressConfirmation(tx, reservation);
  await checkDailyLimit(context, tx, reservation);

  await appendLedgerEntry(tx, {
    ownerId: owner.id,
    channel,
    source: reservation.chargeSource,
    amount: -cost,
    periodStart: reservation.chargePeriodStart,
    reference: reservation.messageId,
    createdAt: now,
  });
}
