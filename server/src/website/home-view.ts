import { formatDuration } from '@regulars/core/locale/formatter.ts';
import { addDays, getWeekday } from '@regulars/core/time/local-time.ts';
import type { WebsiteContent } from '@regulars/core/website/website-content.ts';
import { range } from 'es-toolkit';
import { getBookingPath } from '../booking/booking-paths.ts';
import { listContactLinks } from './contact-links.ts';
import { getImagePath, PHOTO_WIDTHS } from './images.ts';
import { createMetadata } from './metadata.ts';
import type { PageView } from './page-renderer.ts';
import { getSiteFormatter } from './site-formatter.ts';
import type { Site } from './sites.ts';

const REFERENCE_MONDAY = '2024-01-01';
const SUMMARY_SERVICE_COUNT = 3;

interface MenuItem {
  name: string;
  duration: string;
  price: string;
  bookingPath: string | null;
}

export function listMenuItems(site: Site): MenuItem[] {
  const formatter = getSiteFormatter(site.content);
  return site.content.services.map(({ id, name, durationMin, price }) => ({
    name,
    duration: formatDuration(durationMin),
    price: price === null ? '' : formatter.formatMoney(price),
    bookingPath: site.content.isBookingEnabled ? getBookingPath(site, 'time', { service: id }) : null,
  }));
}

function listOpeningHours(content: WebsiteContent): { weekday: string; hours: string | undefined }[] {
  if (content.workingHours.length === 0) return [];
  const formatter = getSiteFormatter(content);
  return range(7).map((dayOffset) => {
    const date = addDays(REFERENCE_MONDAY, dayOffset);
    const hours = content.workingHours.find(({ weekday }) => weekday === getWeekday(date));
    return {
      weekday: formatter.formatDate(date, 'weekday'),
      hours: hours && `${formatter.formatTime(hours.start)} – ${formatter.formatTime(hours.end)}`,
    };
  });
}

function listPhotos(site: Site): { src: string; srcset: string; alt: string }[] {
  return site.content.photoIds.map((photoId, index) => ({
    src: getImagePath(site, photoId, '800.webp'),
    srcset: PHOTO_WIDTHS.map((width) => `${getImagePath(site, photoId, `${width}.webp`)} ${width}w`).join(', '),
    alt: `Work by ${site.content.businessName}, ${index + 1} of ${site.content.photoIds.length}`,
  }));
}

export function createHomeView(site: Site): PageView {
  const { businessName, headline, about, postalAddress, services, isBookingEnabled } = site.content;
  const [coverPhoto, ...galleryPhotos] = listPhotos(site);
  return {
    template: 'home',
    title: headline,
    metadata: createMetadata(site),
    headline,
    about,
    coverPhoto,
    monogram: /[\p{L}\d]/u.exec(businessName.replace(/^the /i, ''))?.[0].toUpperCase() ?? '',
    galleryPhotos,
    services: listMenuItems(site),
    serviceSummary: services
      .slice(0, SUMMARY_SERVICE_COUNT)
      .map(({ name }) => name)
      .join(' · '),
    contactLinks: listContactLinks(site.content),
    openingHours: listOpeningHours(site.content),
    postalAddress,
    directionsUrl: `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(postalAddress)}`,
    bookingPath: isBookingEnabled ? getBookingPath(site, 'service') : null,
  };
}
