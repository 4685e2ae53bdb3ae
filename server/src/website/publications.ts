import { randomUUID } from 'node:crypto';
import { ApiError } from '@regulars/core/api/api-error.ts';
import type { WebsiteContent } from '@regulars/core/website/website-content.ts';
import type { Publication } from '@regulars/core/website/website-routes.ts';
import { eq } from 'drizzle-orm';
import { getActiveTier, lockOwner } from '../accounts/owners.ts';
import { owners, type Owner } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { retainUploadedImages } from './snapshot-photos.ts';
import { websites, websiteSlugs } from './tables.ts';

const MAX_SLUGS_PER_OWNER = 10;

type PublicationContext = Pick<ServerContext, 'db' | 'clock' | 'settings'>;
type OwnerPlan = Pick<Owner, 'tier' | 'tierExpiresAt'>;

export const ownerPlanColumns = { tier: owners.tier, tierExpiresAt: owners.tierExpiresAt };

export function hasWebsiteTier(plan: OwnerPlan, now: Date): boolean {
  return getActiveTier(plan, now) === 'website';
}

export function getSiteUrl({ settings }: PublicationContext, slug: string): string {
  return `${settings.PUBLIC_URL}/s/${slug}`;
}

function toPublication(context: PublicationContext, site: typeof websites.$inferSelect, plan: OwnerPlan): Publication {
  return {
    slug: site.slug,
    url: getSiteUrl(context, site.slug),
    publishedAt: site.publishedAt.toISOString(),
    isOnline: hasWebsiteTier(plan, context.clock.now()),
    content: site.content,
  };
}

export async function findPublication(context: PublicationContext, ownerId: string): Promise<Publication | null> {
  const [row] = await context.db
    .select({ site: websites, plan: ownerPlanColumns })
    .from(websites)
    .innerJoin(owners, eq(owners.id, websites.ownerId))
    .where(eq(websites.ownerId, ownerId));
  return row ? toPublication(context, row.site, row.plan) : null;
}

/** Returns the value of `{booking_link}`, or `null` if the owner has no website online. */
export async function findBookingLink(context: PublicationContext, ownerId: string): Promise<string | null> {
  const publication = await findPublication(context, ownerId);
  return publication?.isOnline ? publication.url : null;
}

async function reserveSlug(tx: Transaction, ownerId: string, slug: string): Promise<void> {
  const ownedRows = await tx.select().from(websiteSlugs).where(eq(websiteSlugs.ownerId, ownerId));
  const ownedSlugs = ownedRows.map((row) => row.slug);
  if (ownedSlugs.includes(slug)) return;
  if (ownedSlugs.length >= MAX_SLUGS_PER_OWNER) {
    throw new ApiError('conflict', `You can’t add more web addresses. Use one of yours: ${ownedSlugs.join(', ')}.`);
  }
  const insertedRows = await tx.insert(websiteSlugs).values({ slug, ownerId }).onConflictDoNothing().returning();
  if (insertedRows.length === 0) throw new ApiError('conflict', `“${slug}” is taken. Choose another web address.`);
}

export function publishWebsite(
  context: PublicationContext,
  ownerId: string,
  { slug, content: draftContent }: { slug: string; content: WebsiteContent },
): Promise<Publication> {
  return context.db.transaction(async (tx) => {
    const owner = await lockOwner(tx, ownerId);
    const now = context.clock.now();
    if (!hasWebsiteTier(owner, now)) throw new ApiError('plan_required', 'Publishing needs the Website plan.');
    await reserveSlug(tx, ownerId, slug);
    const content = await retainUploadedImages(tx, ownerId, draftContent);
    const site = { ownerId, slug, content, revision: randomUUID(), publishedAt: now };
    await tx.insert(websites).values(site).onConflictDoUpdate({ target: websites.ownerId, set: site });
    return toPublication(context, site, owner);
  });
}

export async function unpublishWebsite({ db }: PublicationContext, ownerId: string): Promise<void> {
  await db.delete(websites).where(eq(websites.ownerId, ownerId));
}
