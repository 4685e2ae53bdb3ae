import twilio from 'twilio';
import type { Settings } from '../settings.ts';

const REQUEST_TIMEOUT_MS = 15_000;

export interface TextCarrier {
  sharedPhone: string;
  sendText(text: { from: string; to: string; body: string; statusCallback: string }): Promise<void>;
  /** `url` is the public URL that Twilio requested, and `params` is the request's form. */
  isValidSignature(signature: string, url: string, params: Record<string, unknown>): boolean;
}

/** Returns `null` without the Twilio settings. */
export function createTextCarrier(settings: Settings): TextCarrier | null {
  const { TWILIO_ACCOUNT_SID: accountSid, TWILIO_AUTH_TOKEN: authToken, TWILIO_FROM: sharedPhone } = settings;
  if (!accountSid || !authToken || !sharedPhone) return null;

  const client = twilio(accountSid, authToken, { timeout: REQUEST_TIMEOUT_MS });
  client.api.baseUrl = settings.TWILIO_API_URL;
  return {
    sharedPhone,
    async sendText(text) {
      await client.messages.create(text);
    },
    isValidSignature: (signature, url, params) => twilio.validateRequest(authToken, signature, url, params),
  };
}
