import { CHANNELS } from '@regulars/core/messages/message.ts';
import { DEFAULT_WORKING_HOURS, workingHoursSchema, type WorkingHours } from '@regulars/core/profile/working-hours.ts';
import { isValidTimezone } from '@regulars/core/time/local-time.ts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { defineCollection, recordColumns, type FieldsOf } from '../store/collection.ts';

/** The business profile and the settings that all of the owner's phones share. It has one row. */
export const profile = sqliteTable('profile', {
  ...recordColumns,
  businessName: text().notNull().default(''),
  logoPhotoId: text(),
  postalAddress: text().notNull().default(''),
  facebookReviewLink: text(),
  googleReviewLink: text(),
  yelpReviewLink: text(),
  timezone: text().notNull().default('UTC'),
  region: text().notNull().default('US'),
  currency: text().notNull().default('USD'),
  workingHours: text({ mode: 'json' }).$type<WorkingHours>().notNull().default(DEFAULT_WORKING_HOURS),
  sendsConfirmations: integer({ mode: 'boolean' }).notNull().default(false),
  sendsReminders: integer({ mode: 'boolean' }).notNull().default(false),
  visitMessageChannel: text({ enum: CHANNELS }).notNull().default('email'),
  /** Null selects the built-in wording, as it does for `reminderBody`. */
  confirmationBody: text(),
  reminderBody: text(),
});

export const PROFILE_ID = 'profile';

export const profileCollection = defineCollection({
  name: 'profile',
  table: profile,
  schemas: {
    timezone: z.string().refine(isValidTimezone),
    region: z.string().regex(/^[A-Z]{2}$/),
    currency: z.string().regex(/^[A-Z]{3}$/),
    workingHours: workingHoursSchema,
  },
});

export type Profile = typeof profile.$inferSelect;
export type ProfileFields = FieldsOf<typeof profileCollection>;
