import { hash, randomBytes } from 'node:crypto';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { slugSchema } from '@regulars/core/website/slug.ts';
import type { WebsiteContent } from '@regulars/core/website/website-content.ts';
import { and, eq, gt, sql } from 'drizzle-orm';
import { owners } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import { getSiteUrl, hasWebsiteTier, ownerPlanColumns } from './publications.ts';
import { websitePreviews, websites, websiteSlugs } from './tables.ts';

const PREVIEW_LIFETIME_MS = 15 * MINUTE_MS;

/** A snapshot that can be served now: a published website or a preview. */
export interface Site {
  ownerId: string;
  content: WebsiteContent;
  /** Identifies `content` and `url`. It is the cache key of the home page. */
  revision: string;
  url: string;
  /** The path of `url`. */
  path: string;
  isPreview: boolean;
}

/** `key` is a slug or a preview token. Every call reads the database, so no server has a stale result. */
export type SiteFinder = (key: string) => Promise<Site | undefined>;

/** Calls with one key in one turn of the event loop share a query. It starts after them all, so it is never stale. */
function batchByKey(findSite: SiteFinder): SiteFinder {
  const batches = new Map<string, ReturnType<SiteFinder>>();
  const runBatch: SiteFinder = async (key) => {
    await waitForImmediate();
    batches.delete(key);
    return findSite(key);
  };
  return (key) => {
    const batch = batches.get(key) ?? runBatch(key);
    batches.set(key, batch);
    return batch;
  };
}

/** The finder also resolves the owner's earlier slugs. */
export function createPublishedSiteFinder(context: ServerContext): SiteFinder {
  const { ownerId, slug, content, revision } = websites;
  const query = context.db
    .select({ ownerId, slug, content, revision, ...ownerPlanColumns })
    .from(websiteSlugs)
    .innerJoin(websites, eq(ownerId, websiteSlugs.ownerId))
    .innerJoin(owners, eq(owners.id, ownerId))
    .where(eq(websiteSlugs.slug, sql.placeholder('slug')))
    .prepare('find_published_site');

  return batchByKey(async (key) => {
    const requestedSlug = slugSchema.safeParse(key).data;
    const [row] = requestedSlug ? await query.execute({ slug: requestedSlug }) : [];
    if (!row || !hasWebsiteTier(row, context.clock.now())) return undefined;
    const url = getSiteUrl(context, row.slug);
    return { ...row, url, path: new URL(url).pathname, isPreview: false };
  });
}

function getPreviewUrl({ settings }: ServerContext, token: string): string {
  return `${settings.PUBLIC_URL}/preview/${token}`;
}

export function createPreviewFinder(context: ServerContext): SiteFinder {
  return async (token) => {
    const tokenHash = hash('sha256', token);
    const [row] = await context.db
      .select()
      .from(websitePreviews)
      .where(and(eq(websitePreviews.tokenHash, tokenHash), gt(websitePreviews.expiresAt, context.clock.now())));
    const url = getPreviewUrl(context, token);
    return row && { ...row, revision: tokenHash, url, path: new URL(url).pathname, isPreview: true };
  };
}

/** Returns the secret URL of the preview. It invalidates the owner's previous one. */
export async function createPreview(context: ServerContext, ownerId: string, content: WebsiteContent): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  const expiresAt = new Date(context.clock.now().getTime() + PREVIEW_LIFETIME_MS);
  const preview = { ownerId, content, tokenHash: hash('sha256', token), expiresAt };
  await context.db
    .insert(websitePreviews)
    .values(preview)
    .onConflictDoUpdate({ target: websitePreviews.ownerId, set: preview });
  return getPreviewUrl(context, token);
}
