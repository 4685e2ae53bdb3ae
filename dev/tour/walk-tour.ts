import type { Page } from '@playwright/test';
import { measurePaintMs } from './paint-timer.ts';
import { performStep, performSteps } from './steps.ts';
import { STOPS, type StopName } from './stops.ts';

/** Called while the stop is on screen. `paintMs` is the time from its tap or keystroke to its content. */
type StopVisitor = (name: StopName, paintMs: number) => unknown;

export const STOP_NAMES = Object.keys(STOPS) as StopName[];

/** The stop's `from` must be on screen. Returns the milliseconds until its content was painted. */
export async function openStop(page: Page, name: StopName): Promise<number> {
  const { before = [], control, content } = STOPS[name];
  try {
    await performSteps(page, before);
    return await measurePaintMs(page, content, () => performStep(page, control));
  } catch (error) {
    throw new Error(`Tour stop "${name}" did not open`, { cause: error });
  }
}

/** Opens every stop under `parent`, depth first. A whole tour ends on Home with the book unchanged. */
export async function walkTour(page: Page, visitStop: StopVisitor, parent?: StopName): Promise<void> {
  for (const name of STOP_NAMES.filter((stopName) => STOPS[stopName].from === parent)) {
    await visitStop(name, await openStop(page, name));
    await walkTour(page, visitStop, name);
    await performSteps(page, STOPS[name].exit ?? ['Back']);
  }
}
