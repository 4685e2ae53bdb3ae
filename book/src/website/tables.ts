import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { defineCollection, recordColumns } from '../store/collection.ts';

/** The draft of the owner's website. It has at most one row. The server stores the published version. */
export const website = sqliteTable('website', {
  ...recordColumns,
  slug: text().notNull().default(''),
  headline: text().notNull().default(''),
  about: text().notNull().default(''),
  photoIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
});

export const websiteCollection = defineCollection({
  name: 'website',
  table: website,
  freeTextFields: ['about'],
  schemas: { photoIds: z.array(z.string()) },
});
