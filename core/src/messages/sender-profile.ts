import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { createTextSchema } from '../forms/input-schemas.ts';
import { isValidTimezone } from '../time/local-time.ts';

const MAX_LINK_LENGTH = 2000;

const reviewLinkSchema = z
  .url({ protocol: /^https?$/, normalize: true })
  .max(MAX_LINK_LENGTH)
  .nullable()
  .default(null);

function isValidLocale(locale: string): boolean {
  try {
    return Intl.getCanonicalLocales(locale).length === 1;
  } catch {
    return false;
  }
}

export const businessNameSchema = createTextSchema(200);

/** The part of the business profile that the server needs for sending, on every plan. */
export const senderProfileSchema = z.object({
  businessName: businessNameSchema.default(''),
  postalAddress: createTextSchema(1000).default(''),
  reviewLinks: z.object({ facebook: reviewLinkSchema, google: reviewLinkSchema, yelp: reviewLinkSchema }).prefault({}),
  timezone: z.string().max(100).refine(isValidTimezone, 'expected an IANA time zone').default('UTC'),
  locale: z.string().max(100).refine(isValidLocale, 'expected a BCP 47 language tag').default('en-US'),
  /** The country of phone numbers that are given without a calling code. */
  region: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .default('US'),
});

export type SenderProfile = z.output<typeof senderProfileSchema>;
export type ReviewLinks = SenderProfile['reviewLinks'];

export const putSenderProfileRoute = defineRoute({
  method: 'PUT',
  path: '/owners/:ownerId/profile',
  summary: 'Replace the business details that messages carry',
  body: senderProfileSchema,
  response: z.object({}),
});
