import type { ReviewLinks } from '@regulars/core/messages/sender-profile.ts';
import { getProfile } from '../profile/profile.ts';
import type { Profile } from '../profile/tables.ts';
import type { SenderContext } from './message-sender.ts';

export function getReviewLinks(profile: Profile): ReviewLinks {
  return { facebook: profile.facebookReviewLink, google: profile.googleReviewLink, yelp: profile.yelpReviewLink };
}

/** Call this before every send: another phone may have replaced the stored profile, and the preview shows this one. */
export async function uploadSenderProfile({ book, sender, ownerId, locale }: SenderContext): Promise<void> {
  const profile = await getProfile(book);
  const { businessName, postalAddress, timezone, region } = profile;
  const reviewLinks = getReviewLinks(profile);
  await sender.saveProfile(ownerId, { businessName, postalAddress, reviewLinks, timezone, region, locale });
}
