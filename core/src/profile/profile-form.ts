import { z } from 'zod';
import { createOptionalSchema, createTextSchema, MAX_NAME_LENGTH } from '../forms/input-schemas.ts';
import { pictureSchema } from '../photos/photo-form.ts';
import { normalizeReviewLink, type ReviewSite } from './review-links.ts';

const MAX_ADDRESS_LENGTH = 300;

export const REVIEW_LINK_EXAMPLES: Record<ReviewSite, string> = {
  google: 'g.page/r/your-id/review',
  facebook: 'facebook.com/your-page/reviews',
  yelp: 'yelp.com/biz/your-business',
};

function createReviewLinkSchema(site: ReviewSite): z.ZodType<string | null, string> {
  return createOptionalSchema(
    (text) => normalizeReviewLink(text, site),
    `Paste a link like ${REVIEW_LINK_EXAMPLES[site]}.`,
  );
}

export const profileFormSchema = z.object({
  logo: pictureSchema,
  businessName: createTextSchema(MAX_NAME_LENGTH),
  postalAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  googleReviewLink: createReviewLinkSchema('google'),
  facebookReviewLink: createReviewLinkSchema('facebook'),
  yelpReviewLink: createReviewLinkSchema('yelp'),
});
