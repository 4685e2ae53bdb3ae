import { DAY_MS, MINUTE_MS } from '@regulars/core/time/local-time.ts';
import type { RateLimitRule } from '../throttling/rate-limit.ts';

const HOUR_MS = 60 * MINUTE_MS;

/** Limits per IP address are high, because a mobile carrier puts thousands of phones behind one address. */
export const ACCOUNT_LIMITS = {
  signUpsPerIp: { name: 'sign-ups-per-ip', maxCount: 500, windowMs: HOUR_MS },
  /** Bounds the mail that repeated sign-up and deletion can send to one address. */
  signUpsPerEmail: { name: 'sign-ups-per-email', maxCount: 30, windowMs: DAY_MS },
  signInsPerIp: { name: 'sign-ins-per-ip', maxCount: 1000, windowMs: HOUR_MS },
  resetRequestsPerIp: { name: 'reset-requests-per-ip', maxCount: 100, windowMs: HOUR_MS },
  /** Keyed by IP address too, so that one stranger cannot lock an owner out. */
  passwordFailuresPerEmailAndIp: { name: 'password-failures-per-email-and-ip', maxCount: 10, windowMs: 15 * MINUTE_MS },
  passwordFailuresPerEmail: { name: 'password-failures-per-email', maxCount: 50, windowMs: HOUR_MS },
  confirmationCodesPerEmail: { name: 'confirmation-codes-per-email', maxCount: 5, windowMs: HOUR_MS },
  resetCodesPerEmail: { name: 'reset-codes-per-email', maxCount: 8, windowMs: DAY_MS },
} satisfies Record<string, RateLimitRule>;
