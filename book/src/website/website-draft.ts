import { UserError } from '@regulars/core/errors/user-error.ts';
import { suggestSlug } from '@regulars/core/website/slug.ts';
import { MAX_WEBSITE_PHOTO_COUNT, type WebsiteContent } from '@regulars/core/website/website-content.ts';
import { and, desc, eq } from 'drizzle-orm';
import { intersection, union, without } from 'es-toolkit';
import { clients } from '../clients/tables.ts';
import { photos } from '../photos/tables.ts';
import { getProfile } from '../profile/profile.ts';
import { listServices } from '../services/service-menu.ts';
import { isInList, type BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { website, WEBSITE_ID, websiteCollection, type WebsiteDraft } from './tables.ts';

export interface WebsiteSnapshot {
  slug: string;
  content: WebsiteContent;
}

export interface PhotoChoice {
  id: string;
  firstName: string;
  lastName: string;
}

async function retainLivePhotoIds({ db }: BookReader, photoIds: readonly string[]): Promise<string[]> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isInList(photos.id, photoIds), eq(photos.deleted, false)));
  const liveIds = rows.map(({ id }) => id);
  return intersection(photoIds, liveIds);
}

/** Returns the defaults if the owner has edited nothing. `photoIds` excludes deleted photos. */
export async function getWebsiteDraft(reader: BookReader): Promise<WebsiteDraft> {
  const row = await reader.db.select().from(website).where(eq(website.id, WEBSITE_ID)).get();
  const draft = row ?? websiteCollection.defaults;
  return { ...draft, photoIds: await retainLivePhotoIds(reader, draft.photoIds) };
}

/** Combines the draft, the profile and the menu into what Publish sends. */
export async function buildWebsiteSnapshot(reader: BookReader, locale: string): Promise<WebsiteSnapshot> {
  const [draft, profile, menu] = await Promise.all([getWebsiteDraft(reader), getProfile(reader), listServices(reader)]);
  const [logoPhotoId = null] = await retainLivePhotoIds(reader, profile.logoPhotoId ? [profile.logoPhotoId] : []);
  return {
    slug: draft.slug || suggestSlug(profile.businessName),
    content: {
      businessName: profile.businessName,
      headline: draft.headline,
      about: draft.about,
      palette: draft.palette,
      logoPhotoId,
      photoIds: draft.photoIds,
      services: menu.filter(({ id }) => !draft.hiddenServiceIds.includes(id)),
      workingHours: profile.workingHours,
      postalAddress: draft.showsPostalAddress ? profile.postalAddress : '',
      callPhone: draft.showsCallButton ? draft.phone : null,
      textPhone: draft.showsTextButton ? draft.phone : null,
      email: draft.email,
      instagramHandle: draft.instagramHandle,
      isBookingEnabled: draft.isBookingEnabled,
      locale,
      region: profile.region,
      currency: profile.currency,
    },
  };
}

/** Returns the gallery photos of all clients: those in `chosenIds` first, and then the newest. */
export function listPhotoChoices({ db }: BookReader, chosenIds: string[], limit: number): Promise<PhotoChoice[]> {
  return db
    .select({ id: photos.id, firstName: clients.firstName, lastName: clients.lastName })
    .from(photos)
    .innerJoin(clients, eq(clients.id, photos.clientId))
    .where(eq(photos.kind, 'gallery'))
    .orderBy(desc(isInList(photos.id, chosenIds)), desc(photos.takenAt), desc(photos.stamp))
    .limit(limit);
}

export async function updateWebsiteDraft(tx: BookTransaction, patch: Partial<WebsiteDraft>): Promise<void> {
  await tx.insert(websiteCollection, { id: WEBSITE_ID });
  await tx.update(websiteCollection, WEBSITE_ID, patch);
}

export async function setWebsitePhotos(tx: BookTransaction, photoIds: string[]): Promise<void> {
  if (photoIds.length > MAX_WEBSITE_PHOTO_COUNT) {
    throw new UserError(`Your website can show up to ${MAX_WEBSITE_PHOTO_COUNT} photos. Take some off first.`);
  }
  await updateWebsiteDraft(tx, { photoIds });
}

export async function setPhotoShown(tx: BookTransaction, photoId: string, isShown: boolean): Promise<void> {
  const { photoIds } = await getWebsiteDraft(tx);
  await setWebsitePhotos(tx, isShown ? union(photoIds, [photoId]) : without(photoIds, photoId));
}

export async function setServiceShown(tx: BookTransaction, serviceId: string, isShown: boolean): Promise<void> {
  const hiddenIds = (await getWebsiteDraft(tx)).hiddenServiceIds;
  const hiddenServiceIds = isShown ? without(hiddenIds, serviceId) : union(hiddenIds, [serviceId]);
  await updateWebsiteDraft(tx, { hiddenServiceIds });
}
