import type { Page } from '@playwright/test';

/** A string must equal the accessible name. */
type ControlName = string | RegExp;

/** One action of the owner. A bare name taps the button with that name. */
export type Step =
  | ControlName
  | { role: 'tab' | 'radio' | 'checkbox'; name: ControlName }
  | { role: 'textbox'; name: ControlName; text: string };

/** Where several controls have the name, as the rows of a list do, the step acts on the first. */
export async function performStep(page: Page, step: Step): Promise<void> {
  const action = typeof step === 'string' || step instanceof RegExp ? { role: 'button' as const, name: step } : step;
  const control = page.getByRole(action.role, { name: action.name, exact: true }).first();
  await (action.role === 'textbox' ? control.fill(action.text) : control.click());
}

export async function performSteps(page: Page, steps: readonly Step[]): Promise<void> {
  for (const step of steps) await performStep(page, step);
}
