import type { ClientPhotoCount } from '@regulars/book/archive/export-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { sumBy } from 'es-toolkit';

export const MAX_LISTED_NAME_COUNT = 10;

/** By collection name. */
const RECORD_NOUNS = {
  clients: 'client',
  appointments: 'visit',
  photos: 'photo',
  notes: 'note',
  services: 'service',
};

/** "3 clients, 1 photo". Collections with a count of zero or without a noun are omitted. */
export function formatRecordCounts(countsByCollection: Record<string, number>): string {
  return Object.entries(RECORD_NOUNS)
    .flatMap(([name, noun]) => (countsByCollection[name] ? formatCount(countsByCollection[name], noun) : []))
    .join(', ');
}

/** Like `formatRecordCounts`, but also counts the records of collections without a noun. */
export function formatAllRecordCounts(countsByCollection: Record<string, number>): string {
  const otherCount = sumBy(Object.entries(countsByCollection), ([name, count]) => (name in RECORD_NOUNS ? 0 : count));
  const parts = [formatRecordCounts(countsByCollection), otherCount > 0 && formatCount(otherCount, 'smaller item')];
  return parts.filter(Boolean).join(', ');
}

/** "Ana Ruiz, Ben Cho and 12 more". */
export function formatNames(names: readonly string[], totalCount = names.length): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  const remainingCount = totalCount - listedNames.length;
  return listedNames.join(', ') + (remainingCount > 0 ? ` and ${formatCount(remainingCount, 'more', 'more')}` : '');
}

/** "Ana Ruiz (2), your logo (1)". */
export function formatPhotoCounts(rows: readonly ClientPhotoCount[]): string {
  return formatNames(
    rows.map(({ client, photoCount }) => `${client ? formatClientName(client) : 'your logo'} (${photoCount})`),
  );
}
