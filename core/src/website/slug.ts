import { z } from 'zod';
import { foldText } from '../text/normalize.ts';

const MIN_SLUG_LENGTH = 3;
const MAX_SLUG_LENGTH = 30;
const LENGTH_ERROR = `Use ${MIN_SLUG_LENGTH} to ${MAX_SLUG_LENGTH} characters.`;

/** Uppercase input is lowercased, because keyboards capitalize the first letter. */
export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z\d-]*$/, 'Use only letters from a to z, digits and hyphens, like ana-cuts.')
  .min(MIN_SLUG_LENGTH, LENGTH_ERROR)
  .max(MAX_SLUG_LENGTH, LENGTH_ERROR);

/** Returns "" if `businessName` has too few Latin letters or digits. */
export function suggestSlug(businessName: string): string {
  const words = foldText(businessName).match(/[a-z\d]+/g) ?? [];
  return slugSchema.safeParse(words.join('-').slice(0, MAX_SLUG_LENGTH).replace(/-$/, '')).data ?? '';
}
