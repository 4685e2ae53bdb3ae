/** What the dev host, the dev page and the phone frames send each other. */
import type { NetworkType } from '@regulars/app/services.ts';
import type { SampleSize } from './sample/sample-book.ts';

export const PHONE_PATH = '/phone';
export const DEV_CONFIG_PATH = '/dev/config';
export const LOCAL_DELIVERIES_PATH = '/dev/local-deliveries';

/** The `localStorage` key of the milliseconds by which a phone's clock is ahead of the browser's. */
export const CLOCK_OFFSET_KEY = 'clockOffsetMs';

export interface DevConfig {
  /** Null if PostgreSQL is unavailable. The app then runs on local stand-ins. */
  serverUrl: string | null;
  /** One origin per phone, because browser storage is separate per origin. */
  phoneOrigins: string[];
}

export interface ReceivedMail {
  id: number;
  to: string;
  from: string;
  replyTo: string | undefined;
  subject: string;
  text: string;
  html: string | undefined;
  /** Raw header lines by lowercase name. */
  headers: Record<string, string>;
  attachments: { filename: string | undefined; contentType: string; text: string }[];
}

/** A text that the Twilio stand-in delivered to a client. */
export interface CarrierText {
  sid: string;
  from: string;
  to: string;
  body: string;
  statusCallback?: string | undefined;
}

export type SetupTask = { type: 'reinstall' } | { type: 'loadSampleBook'; size: SampleSize; hasTourRecords?: boolean };

/** Sent from the dev page to a phone frame. */
export type PhoneCommand = SetupTask | { type: 'setNetwork'; network: NetworkType };
