import type { ReviewLinks } from './sender-profile.ts';

export interface LinkButton {
  label: string;
  url: string;
}

/** Yelp penalizes businesses that ask for reviews, so its label does not ask. */
const REVIEW_LABELS = [
  ['google', 'Review us on Google'],
  ['facebook', 'Review us on Facebook'],
  ['yelp', 'Find us on Yelp'],
] as const;

/** Returns the links that follow the body of a review request. */
export function getReviewButtons(reviewLinks: ReviewLinks): LinkButton[] {
  return REVIEW_LABELS.flatMap(([site, label]) => {
    const url = reviewLinks[site];
    return url ? [{ label, url }] : [];
  });
}
