import { DateTime } from 'luxon';
import type { Channel } from '../messages/message.ts';
import { formatCount } from '../text/format-count.ts';
import { includesTier, type Entitlements, type Tier } from './entitlements.ts';

export const FREE_EMAILS_PER_MONTH = 30;

/** `allowance` is the monthly allowance of the tier, and `pack` is `textBalance`. */
export const CHARGE_SOURCES = ['allowance', 'pack'] as const;
export type ChargeSource = (typeof CHARGE_SOURCES)[number];

/** The monthly text allowance is either zero or unlimited, so one source pays for a whole send. */
export function getChargeSource(tier: Tier, channel: Channel): ChargeSource {
  return channel === 'text' && !includesTier(tier, 'cloudText') ? 'pack' : 'allowance';
}

/** Returns `Infinity` if the tier is unlimited on `channel`. */
export function getMessagesLeft(entitlements: Entitlements, channel: Channel): number {
  const { tier, textBalance, emailsUsedThisMonth } = entitlements;
  if (getChargeSource(tier, channel) === 'pack') return Math.max(0, textBalance);
  return tier === 'none' ? Math.max(0, FREE_EMAILS_PER_MONTH - emailsUsedThisMonth) : Infinity;
}

/** Returns the message for the owner if the quota does not cover `cost` recipients. */
export function findQuotaShortfall(entitlements: Entitlements, channel: Channel, cost: number): string | undefined {
  const messagesLeft = getMessagesLeft(entitlements, channel);
  if (cost <= messagesLeft) return undefined;
  return `This needs ${formatCount(cost, channel)}, and you have ${messagesLeft || 'none'} left.`;
}

/** Months are counted from `anchor` in UTC, so they do not drift: 31 January, 28 February, 31 March. */
export function getQuotaPeriodStart(anchor: Date, now: Date): Date {
  const start = DateTime.fromJSDate(anchor, { zone: 'utc' });
  const monthCount = (now.getUTCFullYear() - start.year) * 12 + now.getUTCMonth() + 1 - start.month;
  const hasPassedAnchorDay = start.plus({ months: monthCount }).toMillis() <= now.getTime();
  return start.plus({ months: Math.max(0, hasPassedAnchorDay ? monthCount : monthCount - 1) }).toJSDate();
}

/** Returns the time by which a period has ended. One that starts on a month's last day may have a later anchor day. */
export function getLatestPeriodEnd(periodStart: Date): Date {
  const start = DateTime.fromJSDate(periodStart, { zone: 'utc' });
  const end = start.plus({ months: 1 });
  return (start.day === start.daysInMonth ? end.set({ day: end.daysInMonth }) : end).toJSDate();
}
