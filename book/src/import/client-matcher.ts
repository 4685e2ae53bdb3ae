import { foldText } from '@regulars/core/text/normalize.ts';
import { memoize } from 'es-toolkit';
import { ClientIndex, getAddressKeys, hasSameFirstName, type IndexedClient } from './client-index.ts';
import type { Person } from './rows/read-person.ts';

type ClientMatch = { clientId: string } | { skipMessage: string };

export interface ClientMatcher {
  /** Returns the client that `person` is, creating one if nobody matches. */
  matchClient(person: Person): ClientMatch;
  /** The clients created by `matchClient`. The caller saves them. */
  newClients: ReadonlySet<IndexedClient>;
}

/** Namesakes are different people if they have different phones or emails. */
function hasConflictingAddress(first: Person, second: Person): boolean {
  return (['phone', 'email'] as const).some((field) => first[field] && second[field] && first[field] !== second[field]);
}

/** Matches by phone or email together with the first name, and otherwise by the full name. */
export function createClientMatcher(existingClients: readonly IndexedClient[], createId: () => string): ClientMatcher {
  const foldName = memoize(foldText);
  const addressIndex = new ClientIndex(existingClients, getAddressKeys);
  const nameIndex = new ClientIndex(existingClients, ({ firstName, lastName }) => [
    foldName(`${firstName} ${lastName}`.trim()),
  ]);
  const newClients = new Set<IndexedClient>();

  function createClient(person: Person): IndexedClient {
    const client = { ...person, id: createId() };
    newClients.add(client);
    nameIndex.addClient(client);
    return client;
  }

  function matchClient(person: Person): ClientMatch {
    const addressMatches = addressIndex
      .findMatches(person)
      .filter((match) => !person.firstName || hasSameFirstName(match, person));
    const addressMatch = addressMatches.find(({ lastName }) => lastName === person.lastName) ?? addressMatches[0];
    if (!addressMatch && !person.firstName) return { skipMessage: 'No client name' };

    const matches = addressMatch
      ? [addressMatch]
      : nameIndex.findMatches(person).filter((match) => !hasConflictingAddress(match, person));
    if (matches.length > 1)
      return { skipMessage: `${matches.length} clients have this name. Add a phone or email to the row.` };

    const client = matches[0] ?? createClient(person);
    if (newClients.has(client)) {
      client.phone ??= person.phone;
      client.email ??= person.email;
      addressIndex.addClient(client);
    }
    return { clientId: client.id };
  }

  return { matchClient, newClients };
}
