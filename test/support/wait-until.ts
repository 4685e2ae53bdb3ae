import { retry } from 'es-toolkit';

const POLL_INTERVAL_MS = 50;

/** Repeats `assertion` until it stops throwing, and returns its result. After `timeoutMs`, its error is thrown. */
export function waitUntil(assertion, timeoutMs = 20_000) {
  return retry(async () => assertion(), { retries: timeoutMs / POLL_INTERVAL_MS, delay: POLL_INTERVAL_MS });
}
