import type { WebsiteContent } from '@regulars/core/website/website-content.ts';
import { index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns, owners } from '../accounts/tables.ts';

/** Every slug that was ever published. Rows are never deleted, so no other owner inherits a printed link. */
export const websiteSlugs = pgTable(
  'website_slugs',
  {
    slug: text().primaryKey(),
    /** Null after the account is deleted. */
    ownerId: uuid().references(() => owners.id, { onDelete: 'set null' }),
  },
  (table) => [index('website_slugs_by_owner').on(table.ownerId)],
);

const snapshotColumns = { ...ownerColumns, content: jsonb().$type<WebsiteContent>().notNull() };

/** The published snapshot. Unpublishing deletes the row. */
export const websites = pgTable(
  'websites',
  {
    ...snapshotColumns,
    slug: text().notNull(),
    /** Changes on every publish. */
    revision: uuid().notNull(),
    publishedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);

/** The latest preview of each owner. */
export const websitePreviews = pgTable(
  'website_previews',
  {
    ...snapshotColumns,
    tokenHash: text().notNull().unique('website_previews_by_token'),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);
