import { formatStart } from '@regulars/core/booking/format-start.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import type { Instant } from '@regulars/core/time/local-time.ts';
import type { WebsiteService } from '@regulars/core/website/website-content.ts';
import { getSiteFormatter } from '../website/site-formatter.ts';
import type { Site } from '../website/sites.ts';

interface BookingSummary {
  title: string;
  details: string;
}

export function findService(site: Site, serviceId: string): WebsiteService | undefined {
  return site.content.services.find(({ id }) => id === serviceId);
}

/** Describes what the visitor has chosen so far. `startAt` is "" until they choose a time. */
export function createSummary(site: Site, service: WebsiteService, startAt: Instant, timezone: string): BookingSummary {
  const formatter = getSiteFormatter(site.content);
  const [title = '', ...details] = [
    startAt && formatStart(formatter, startAt, timezone),
    service.name,
    formatDuration(service.durationMin),
    service.price === null ? '' : formatter.formatMoney(service.price),
  ].filter(Boolean);
  return { title, details: details.join(' · ') };
}
