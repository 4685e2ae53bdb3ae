import type { Page } from '@playwright/test';
import { owners } from '@regulars/server/accounts/tables.ts';
import { eq } from 'drizzle-orm';
import type { Backend } from '../host/backend.ts';
import { CLOCK_OFFSET_KEY, PHONE_PATH, type PhoneCommand } from '../protocol.ts';
import type { SampleSize } from '../sample/sample-book.ts';
import { performSteps } from './steps.ts';
import { PASSWORD_STEP } from './stops.ts';

/** Thursday 7 January 2027, 10:00 in New York: a working day that has a gap left to fill. */
export const TOUR_START = new Date('2027-01-07T15:00:00Z');

const BOOK_LOAD_TIMEOUT_MS = 240_000;

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor({ timeout: BOOK_LOAD_TIMEOUT_MS });
}

/** Installs the app on `page` with the tour's book and a clock that runs from `TOUR_START`. Ends on Home. */
export async function installTourBook(page: Page, webHostUrl: string, size: SampleSize): Promise<void> {
  const preferences = { [CLOCK_OFFSET_KEY]: TOUR_START.getTime() - Date.now(), 'permission:notifications': 'granted' };
  await page.goto(webHostUrl + PHONE_PATH);
  await waitForText(page, 'Add your first client');

  await page.evaluate((items) => void Object.assign(localStorage, items), preferences);
  const command: PhoneCommand = { type: 'loadSampleBook', size, hasTourRecords: true };
  await page.evaluate((message) => postMessage(message), command);
  await waitForText(page, 'Juniper Hair Studio');
}

/** Signs up and sends one email, because some screens need an account or a message. Starts and ends on Home. */
export async function createTourAccount(page: Page, backend: Backend): Promise<void> {
  const email = `owner-${crypto.randomUUID().slice(0, 8)}@example.com`;
  await performSteps(page, [
    { role: 'tab', name: 'More' },
    /^Sign up/,
    { role: 'textbox', name: 'Email', text: email },
    PASSWORD_STEP,
    'Create account',
    { role: 'tab', name: 'Home' },
  ]);
  await backend.server.context.db.update(owners).set({ emailConfirmedAt: TOUR_START }).where(eq(owners.email, email));

  await performSteps(page, [/Ana Ruiz/, /^Ana Ruiz/, 'Email']);
  await performSteps(page, [
    { role: 'textbox', name: 'Subject', text: 'See you today' },
    { role: 'textbox', name: 'Message', text: 'Hi {first_name}, your color is mixed and ready.' },
    'Send',
  ]);
  await waitForText(page, /^Sent to \d|^\d+ sent$|^(Sent|Delivered)$/);
  await page.reload();
  await waitForText(page, /due to come back/);
}
