import { describeClientOptOut } from '@regulars/core/messages/recipients.ts';
import twilio from 'twilio';
import { UNKNOWN_OUTCOME, type DeliveryOutcome } from '../messages/delivery-outcome.ts';

export const OPTED_OUT_ERROR_CODE = 21610;

const ERROR_DESCRIPTIONS: Record<number, string> = {
  21211: 'Not a valid phone number',
  21408: 'Texts can’t be sent to this country',
  [OPTED_OUT_ERROR_CODE]: describeClientOptOut('text'),
  21614: 'This number can’t receive texts',
  30003: 'The phone is off or out of reach',
  30004: 'This number blocks texts',
  30005: 'This number is no longer in use',
  30006: 'This number can’t receive texts',
  30007: 'The carrier filtered this as spam',
  30032: 'The sending number isn’t registered with carriers yet',
  30034: 'The sending number isn’t registered with carriers yet',
};

/** System errors that occur before a request is written. */
const CONNECT_ERROR_CODES = new Set(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN']);

export function describeTwilioError(errorCode = 0): string {
  return ERROR_DESCRIPTIONS[errorCode] ?? 'The carrier couldn’t deliver this';
}

/** Twilio has no idempotency key, so a timeout or a 5xx response must not be retried. */
export function classifyTwilioError(error: unknown): DeliveryOutcome {
  if (!(error instanceof twilio.RestException)) {
    const isConnectError = CONNECT_ERROR_CODES.has((error as NodeJS.ErrnoException).code ?? '');
    return isConnectError ? { status: 'deferred', error: 'The text service couldn’t be reached' } : UNKNOWN_OUTCOME;
  }
  if (error.status === 429) return { status: 'deferred', error: 'The text service was too busy' };
  if (error.status >= 500) return UNKNOWN_OUTCOME;
  return { status: error.code === OPTED_OUT_ERROR_CODE ? 'skipped' : 'failed', error: describeTwilioError(error.code) };
}
