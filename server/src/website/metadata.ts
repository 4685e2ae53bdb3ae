import type { WebsiteContent } from '@regulars/core/website/website-content.ts';
import { formatMoneyInput } from '@regulars/core/money/money.ts';
import { truncate } from 'es-toolkit/compat';
import { getInstagramUrl } from './contact-links.ts';
import { getImagePath } from './images.ts';
import type { Site } from './sites.ts';

const MAX_DESCRIPTION_LENGTH = 160;
const SCHEMA_WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

interface SiteSummary {
  name: string;
  description: string;
  url: string;
  imageUrl: string | undefined;
}

function createLocalBusiness(content: WebsiteContent, { imageUrl, ...summary }: SiteSummary): object {
  return {
    '@context': 'https://schema.org',
    '@type': 'LocalBusiness',
    ...summary,
    image: imageUrl,
    telephone: content.callPhone ?? undefined,
    email: content.email ?? undefined,
    address: content.postalAddress || undefined,
    sameAs: getInstagramUrl(content) ?? undefined,
    currenciesAccepted: content.currency,
    openingHoursSpecification: content.workingHours.map(({ weekday, start, end }) => ({
      '@type': 'OpeningHoursSpecification',
      dayOfWeek: SCHEMA_WEEKDAYS[weekday - 1],
      opens: start,
      closes: end,
    })),
    makesOffer: content.services.map(({ name, price }) => ({
      '@type': 'Offer',
      name,
      ...(price !== null && { price: formatMoneyInput(price, content.currency), priceCurrency: content.currency }),
    })),
  };
}

/** Returns the Open Graph values and the schema.org JSON-LD of the home page. */
export function createMetadata(site: Site): SiteSummary & { localBusinessJson: string } {
  const { businessName, headline, about, photoIds } = site.content;
  const description = (headline || about || `Services and hours at ${businessName}`).replace(/\s+/g, ' ');
  const summary = {
    name: businessName,
    description: truncate(description, { length: MAX_DESCRIPTION_LENGTH }),
    url: site.url,
    imageUrl: photoIds[0] && new URL(getImagePath(site, photoIds[0], 'social.jpeg'), site.url).href,
  };
  // An unescaped "<" could close the script element.
  const localBusinessJson = JSON.stringify(createLocalBusiness(site.content, summary)).replaceAll('<', '\\u003c');
  return { ...summary, localBusinessJson };
}
