import { foldText } from '@regulars/core/text/normalize.ts';
import { sql } from 'drizzle-orm';
import { groupBy, memoize } from 'es-toolkit';
import type { Client } from '../clients/tables.ts';
import { isInList, type BookReader } from '../store/database.ts';

/** Bounds the comparisons per client and key, so the search stays linear when many clients share a key. */
const MAX_COMPARISON_COUNT = 3;
/** A short form has at least this many letters, and omits at least as many: "Sam" for "Samantha". */
const SHORT_FORM_LENGTH = 3;

const MATCH_REASONS = ['phone', 'email', 'name'] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

type Identity = Pick<Client, 'id' | 'firstName' | 'foldedName' | 'phone' | 'email' | 'birthday' | 'distinctFromIds'>;

export interface DuplicatePair {
  /** The client who was seen more recently is first. */
  clientIds: [string, string];
  reason: MatchReason;
}

/** Makes common spelling variants equal: "Anna" and "Ana", "Sarah" and "Sara". */
function normalizeSpelling(firstName: string): string {
  return foldText(firstName)
    .replace(/([aeiou])h/g, '$1')
    .replace(/(.)\1/g, '$1');
}

function isShortForm(shortName: string, fullName: string): boolean {
  return fullName.startsWith(shortName) && fullName.length - shortName.length >= SHORT_FORM_LENGTH;
}

function areSimilarNames(first: string, second: string): boolean {
  return first === second || isShortForm(first, second) || isShortForm(second, first);
}

function areKnownToDiffer(first: Identity, second: Identity): boolean {
  if (first.distinctFromIds.includes(second.id) || second.distinctFromIds.includes(first.id)) return true;
  if (!first.birthday || !second.birthday) return false;
  // A birthday without a year is "--MM-DD", so without its first character it is a suffix of the full date.
  return !first.birthday.endsWith(second.birthday.slice(1)) && !second.birthday.endsWith(first.birthday.slice(1));
}

/** Sorted, so that "Ruiz, Ana" equals "Ana Ruiz". */
function listNameWords(foldedName: string): string[] {
  return foldedName.split(/[\s,-]+/).sort();
}

/** Only clients with the same key are compared. A first name alone is a key only without a phone or email. */
function getMatchKey(client: Identity, reason: MatchReason, spelling: string): string | null {
  if (reason !== 'name') return client[reason] && `${client[reason]} ${spelling.slice(0, SHORT_FORM_LENGTH)}`;
  const words = listNameWords(client.foldedName);
  return words.length > 1 || !(client.phone ?? client.email) ? words.join(' ') : null;
}

async function listSharedNames({ db }: BookReader): Promise<string[]> {
  const [row] = await db.values<[string]>(sql`select json_group_array(folded_name) from clients where not deleted`);
  const namesByWords = groupBy(JSON.parse(row?.[0] ?? '[]') as string[], (name) => JSON.stringify(listNameWords(name)));
  return Object.values(namesByWords).flatMap((names) => (names.length > 1 ? names : []));
}

/** Returns the clients who share a name, a phone or an email with another. */
async function listIdentities({ db }: BookReader): Promise<Identity[]> {
  const hasSharedName = isInList(sql`folded_name`, await listSharedNames({ db }));
  // One JSON value crosses the driver faster than thousands of rows.
  const [row] = await db.values<[string]>(sql`
    select json_group_array(json_object('id', id, 'firstName', first_name, 'foldedName', folded_name,
      'phone', phone, 'email', email, 'birthday', birthday, 'distinctFromIds', json(distinct_from_ids))
      order by last_visit_on desc)
    from clients where not deleted and (${hasSharedName}
      or phone in (select phone from clients group by phone having count(*) > 1)
      or email in (select email from clients group by email having count(*) > 1))`);
  return JSON.parse(row?.[0] ?? '[]') as Identity[];
}

/** Returns each likely pair once. Clients who share an address under different first names are taken for relatives. */
export async function listDuplicatePairs(reader: BookReader): Promise<DuplicatePair[]> {
  const identities = await listIdentities(reader);
  const getSpelling = memoize(normalizeSpelling);
  const pairsByIds = new Map<string, DuplicatePair>();

  function addPairIfLikely(first: Identity, second: Identity, reason: MatchReason): void {
    const clientIds: [string, string] = [first.id, second.id];
    const isNameMatch =
      reason === 'name' || areSimilarNames(getSpelling(first.firstName), getSpelling(second.firstName));
    if (isNameMatch && !areKnownToDiffer(first, second) && !pairsByIds.has(clientIds.join()))
      pairsByIds.set(clientIds.join(), { clientIds, reason });
  }

  for (const reason of MATCH_REASONS) {
    const clientsByKey = new Map<string, Identity[]>();
    for (const client of identities) {
      const key = getMatchKey(client, reason, getSpelling(client.firstName));
      if (!key) continue;
      const earlierClients = clientsByKey.get(key) ?? [];
      for (const earlierClient of earlierClients) addPairIfLikely(earlierClient, client, reason);
      clientsByKey.set(key, [...earlierClients, client].slice(-MAX_COMPARISON_COUNT));
    }
  }
  return [...pairsByIds.values()];
}
