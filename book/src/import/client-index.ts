import { foldText } from '@regulars/core/text/normalize.ts';
import { eq } from 'drizzle-orm';
import { clients } from '../clients/tables.ts';
import type { BookReader } from '../store/database.ts';
import type { Person } from './rows/read-person.ts';

export interface IndexedClient extends Person {
  id: string;
}

/** Finds clients by any of the keys that `getKeys` returns for them. A `null` key matches nothing. */
export class ClientIndex {
  private readonly clientsByKey = new Map<string, IndexedClient[]>();
  private readonly getKeys: (person: Person) => (string | null)[];

  constructor(initialClients: readonly IndexedClient[], getKeys: (person: Person) => (string | null)[]) {
    this.getKeys = getKeys;
    for (const client of initialClients) this.addClient(client);
  }

  addClient(client: IndexedClient): void {
    for (const key of this.getKeys(client)) {
      if (key === null) continue;
      const matches = this.clientsByKey.get(key);
      if (!matches) this.clientsByKey.set(key, [client]);
      else if (!matches.includes(client)) matches.push(client);
    }
  }

  findMatches(person: Person): IndexedClient[] {
    let matches: IndexedClient[] = [];
    for (const key of this.getKeys(person)) {
      const keyMatches = key !== null && this.clientsByKey.get(key);
      if (keyMatches) matches = matches.concat(keyMatches);
    }
    return matches;
  }
}

export function getAddressKeys({ phone, email }: Person): (string | null)[] {
  return [phone, email];
}

/** Ignores case and accents, and whether "Mary Ann Lee" was split after "Mary" or after "Ann". */
export function hasSameFirstName(first: Person, second: Person): boolean {
  if (first.firstName === second.firstName) return true;
  const startsWithFirstName = (person: Person, other: Person): boolean =>
    foldText(`${person.firstName} ${person.lastName} `).startsWith(foldText(`${other.firstName} `));
  return startsWithFirstName(first, second) && startsWithFirstName(second, first);
}

/** Includes archived clients, but not deleted ones. */
export function listIndexedClients({ db }: BookReader): Promise<IndexedClient[]> {
  const { id, firstName, lastName, phone, email } = clients;
  return db.select({ id, firstName, lastName, phone, email }).from(clients).where(eq(clients.deleted, false));
}
