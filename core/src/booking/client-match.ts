import type { ClientName } from '../clients/client-name.ts';
import { foldText } from '../text/normalize.ts';
import type { Visitor } from './booking-request.ts';

export function foldFullName({ firstName, lastName }: ClientName): string {
  return foldText(`${firstName} ${lastName}`.trim());
}

/** A blank last name on either side is compatible with any. */
function hasCompatibleName(visitor: ClientName, client: ClientName): boolean {
  const isLastNameBlank = visitor.lastName === '' || client.lastName === '';
  const hasSameFirstName = foldText(visitor.firstName) === foldText(client.firstName);
  return foldFullName(visitor) === foldFullName(client) || (hasSameFirstName && isLastNameBlank);
}

function hasSharedAddress({ phone, email }: Visitor, client: Visitor): boolean {
  return (phone !== null && phone === client.phone) || (email !== null && email === client.email);
}

/**
 * Returns the only client with both the visitor's name and one of their addresses. Neither suffices
 * alone: relatives share a phone, and strangers share a name.
 */
export function findMatchingClient<Client extends Visitor>(
  visitor: Visitor,
  candidates: readonly Client[],
): Client | undefined {
  const matches = candidates.filter(
    (client) => hasSharedAddress(visitor, client) && hasCompatibleName(visitor, client),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
