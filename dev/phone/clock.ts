import type { Clock } from '@regulars/core/time/clock.ts';
import { CLOCK_OFFSET_KEY } from '../protocol.ts';

const offsetMs = Number(localStorage.getItem(CLOCK_OFFSET_KEY));

/** Unlike Playwright's clock, an offset leaves timers and animation frames as they are, which a benchmark needs. */
export const clock: Clock = { now: () => new Date(Date.now() + offsetMs) };
