import type { Offer } from '@regulars/core/plans/products.ts';

/** Invented prices. Real ones are set in App Store Connect and the Play Console. */
export const SAMPLE_OFFERS: Offer[] = [
  { productId: 'cloud_email_monthly', price: '$7.99' },
  { productId: 'cloud_text_monthly', price: '$14.99' },
  { productId: 'website_monthly', price: '$19.99' },
  { productId: 'texts_100', price: '$3.99' },
  { productId: 'texts_200', price: '$6.99' },
  { productId: 'texts_300', price: '$9.99' },
  { productId: 'texts_400', price: '$11.99' },
];
