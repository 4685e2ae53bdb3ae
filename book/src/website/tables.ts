import { PALETTE_NAMES } from '@regulars/core/website/palettes.ts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { defineCollection, recordColumns, type FieldsOf } from '../store/collection.ts';

/** The draft of the owner's website. It has at most one row. The server stores the published version. */
export const website = sqliteTable('website', {
  ...recordColumns,
  slug: text().notNull().default(''),
  headline: text().notNull().default(''),
  about: text().notNull().default(''),
  /** In display order. It can contain the ids of deleted photos. */
  photoIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  hiddenServiceIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  palette: text({ enum: PALETTE_NAMES }).notNull().default('juniper'),
  phone: text(),
  showsCallButton: integer({ mode: 'boolean' }).notNull().default(true),
  showsTextButton: integer({ mode: 'boolean' }).notNull().default(true),
  email: text(),
  instagramHandle: text(),
  /** Off by default, because the postal address can be the owner's home. */
  showsPostalAddress: integer({ mode: 'boolean' }).notNull().default(false),
  isBookingEnabled: integer({ mode: 'boolean' }).notNull().default(true),
});

export const WEBSITE_ID = 'website';

export const websiteCollection = defineCollection({
  name: 'website',
  table: website,
  setFields: ['hiddenServiceIds'],
  freeTextFields: ['about'],
  schemas: { photoIds: z.array(z.string()) },
});

export type WebsiteDraft = FieldsOf<typeof websiteCollection>;
