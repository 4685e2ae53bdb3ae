import { foldText } from '@regulars/core/text/normalize.ts';
import { getMonthRange, type LocalDate } from '@regulars/core/time/local-time.ts';
import { and, asc, count, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { isInList, type BookReader } from '../store/database.ts';
import { isDue } from './due-queries.ts';
import { clients, type Client } from './tables.ts';

export type ClientFilter = { kind: 'all' | 'due' | 'newThisMonth' | 'archived' } | { kind: 'tag'; tag: string };

export interface ClientSearch {
  filter: ClientFilter;
  searchText: string;
  today: LocalDate;
}

export interface TagCount {
  tag: string;
  clientCount: number;
}

const listItemColumns = {
  id: clients.id,
  firstName: clients.firstName,
  lastName: clients.lastName,
  phone: clients.phone,
  email: clients.email,
  alert: clients.alert,
  avatarPhotoId: clients.avatarPhotoId,
  lastVisitOn: clients.lastVisitOn,
};

export type ClientListItem = Pick<Client, keyof typeof listItemColumns>;

export const isActiveClient = and(eq(clients.deleted, false), eq(clients.archived, false));

function buildFilterCondition(filter: ClientFilter, today: LocalDate): SQL | undefined {
  switch (filter.kind) {
    case 'all':
      return isActiveClient;
    case 'due':
      return isDue(today);
    case 'archived':
      return and(eq(clients.deleted, false), eq(clients.archived, true));
    case 'tag':
      return and(isActiveClient, sql`${filter.tag} in (select value from json_each(${clients.tags}))`);
    case 'newThisMonth': {
      const month = getMonthRange(today);
      return and(isActiveClient, gte(clients.clientSince, month.start), lt(clients.clientSince, month.end));
    }
  }
}

function buildSearchCondition(searchText: string): SQL | undefined {
  const isPhoneSearch = /\d/.test(searchText) && /^[\d\s()+./\u2010-\u2015\u202a-\u202e-]+$/.test(searchText);
  if (isPhoneSearch) {
    // E.164 has no trunk prefix, so the leading zeros of a national number are dropped.
    return sql`instr(${clients.phone}, ${searchText.replace(/\D/g, '').replace(/^0+(?=\d)/, '')}) > 0`;
  }
  const words = foldText(searchText)
    .split(/[\s,]+/)
    .filter(Boolean);
  return and(...words.map((word) => sql`instr(${clients.foldedName}, ${word}) > 0`));
}

function buildCondition({ filter, searchText, today }: ClientSearch): SQL | undefined {
  return and(buildFilterCondition(filter, today), buildSearchCondition(searchText));
}

export function searchClients({ db }: BookReader, search: ClientSearch, limit: number): Promise<ClientListItem[]> {
  return db
    .select(listItemColumns)
    .from(clients)
    .where(buildCondition(search))
    .orderBy(asc(clients.foldedName))
    .limit(limit);
}

export async function searchClientIds({ db }: BookReader, search: ClientSearch): Promise<string[]> {
  const rows = await db
    .select({ id: clients.id })
    .from(clients)
    .where(buildCondition(search))
    .orderBy(asc(clients.foldedName));
  return rows.map(({ id }) => id);
}

export async function countClients({ db }: BookReader, search: ClientSearch): Promise<number> {
  const row = await db.select({ clientCount: count() }).from(clients).where(buildCondition(search)).get();
  return row?.clientCount ?? 0;
}

/** Returns the clients in name order, without deleted ones. */
export function listClientsById({ db }: BookReader, clientIds: readonly string[]): Promise<ClientListItem[]> {
  return db
    .select(listItemColumns)
    .from(clients)
    .where(and(isInList(clients.id, clientIds), sql`not ${clients.deleted}`))
    .orderBy(asc(clients.foldedName));
}

/** Returns `null` if the client does not exist or is deleted. */
export async function findClient({ db }: BookReader, clientId: string): Promise<Client | null> {
  const client = await db.select().from(clients).where(eq(clients.id, clientId)).get();
  return client && !client.deleted ? client : null;
}

/** Returns the tags of active clients, most used first. */
export async function listClientTags({ db }: BookReader): Promise<TagCount[]> {
  const rows = await db.values<[string, number]>(sql`
    select tag.value, count(*) from ${clients}, json_each(${clients.tags}) as tag
    where ${clients.tags} <> '[]' and not ${clients.archived}
    group by tag.value order by count(*) desc, tag.value`);
  return rows.map(([tag, clientCount]) => ({ tag, clientCount }));
}
