const MAX_LINK_LENGTH = 2000;

const REVIEW_HOSTS = {
  google: /(^|\.)(google\.(com?\.)?[a-z]{2,3}|g\.page|g\.co|goo\.gl|share\.google)$/,
  facebook: /(^|\.)(facebook\.com|fb\.com|fb\.me)$/,
  yelp: /(^|\.)yelp\.(com?\.)?[a-z]{2,3}$/,
};

export type ReviewSite = keyof typeof REVIEW_HOSTS;

/**
 * Returns an https URL, or `undefined` if `text` is not a page on `site`. The scheme is optional,
 * because people paste links without it.
 */
export function normalizeReviewLink(text: string, site: ReviewSite): string | undefined {
  const [, host, path] = /^(?:https?:\/\/)?([a-z\d.-]+)(\/[^\s<>"]+)$/i.exec(text) ?? [];
  if (!host || !path || text.length > MAX_LINK_LENGTH - 'https://'.length) return undefined;
  return REVIEW_HOSTS[site].test(host.toLowerCase()) ? `https://${host.toLowerCase()}${path}` : undefined;
}
