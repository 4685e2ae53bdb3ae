import { z } from 'zod';
import { MAX_DURATION_MIN, MIN_DURATION_MIN, processingGapSchema } from '../appointments/appointment.ts';
import { normalizeEmail } from '../clients/email.ts';
import { createTextSchema } from '../forms/input-schemas.ts';
import { senderProfileSchema } from '../messages/sender-profile.ts';
import { workingHoursSchema } from '../profile/working-hours.ts';
import { syncRecordSchema } from '../sync/record.ts';
import { PALETTE_NAMES } from './palettes.ts';

export const MAX_WEBSITE_PHOTO_COUNT = 24;
const MAX_SERVICE_COUNT = 200;
const MAX_HEADLINE_LENGTH = 100;
const MAX_ABOUT_LENGTH = 2000;
const MAX_LABEL_LENGTH = 500;

export const INSTAGRAM_HANDLE_PATTERN = /^[\w.]{1,30}$/;

const recordIdSchema = syncRecordSchema.shape.id;

export const websiteServiceSchema = z.object({
  id: recordIdSchema,
  name: createTextSchema(MAX_LABEL_LENGTH),
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
  price: z.int().min(0).nullable(),
  processingGap: processingGapSchema.nullable(),
});

/** Everything that a public page shows. Photo captions and tags are excluded, because they can name a client. */
export const websiteContentSchema = z.object({
  businessName: createTextSchema(MAX_LABEL_LENGTH).min(1, 'Add your business name in Business profile first.'),
  headline: createTextSchema(MAX_HEADLINE_LENGTH),
  about: createTextSchema(MAX_ABOUT_LENGTH),
  palette: z.enum(PALETTE_NAMES),
  logoPhotoId: recordIdSchema.nullable(),
  photoIds: z.array(recordIdSchema).max(MAX_WEBSITE_PHOTO_COUNT),
  services: z.array(websiteServiceSchema).max(MAX_SERVICE_COUNT, `Show ${MAX_SERVICE_COUNT} services or fewer.`),
  workingHours: workingHoursSchema,
  postalAddress: createTextSchema(MAX_LABEL_LENGTH),
  callPhone: z.e164().nullable(),
  textPhone: z.e164().nullable(),
  email: z
    .string()
    .refine((email) => normalizeEmail(email) === email)
    .nullable(),
  instagramHandle: z.string().regex(INSTAGRAM_HANDLE_PATTERN).nullable(),
  isBookingEnabled: z.boolean(),
  locale: senderProfileSchema.shape.locale.unwrap(),
  region: senderProfileSchema.shape.region.unwrap(),
  currency: z.string().regex(/^[A-Z]{3}$/),
});

export type WebsiteService = z.infer<typeof websiteServiceSchema>;
export type WebsiteContent = z.infer<typeof websiteContentSchema>;

/** Returns the ids of the chosen photos and the logo. */
export function listImageIds({ photoIds, logoPhotoId }: WebsiteContent): string[] {
  return logoPhotoId ? [...photoIds, logoPhotoId] : photoIds;
}

/** Returns `content` without the photos and the logo whose ids are not in `retainedIds`. */
export function retainImages(content: WebsiteContent, retainedIds: readonly string[]): WebsiteContent {
  return {
    ...content,
    photoIds: content.photoIds.filter((photoId) => retainedIds.includes(photoId)),
    logoPhotoId: retainedIds.find((photoId) => photoId === content.logoPhotoId) ?? null,
  };
}
