import type { Visitor } from '@regulars/core/booking/booking-request.ts';
import { foldFullName } from '@regulars/core/booking/client-match.ts';
import { and, eq, or } from 'drizzle-orm';
import { clients, type Client } from '../clients/tables.ts';
import type { BookReader } from '../store/database.ts';

const candidateColumns = {
  id: clients.id,
  firstName: clients.firstName,
  lastName: clients.lastName,
  phone: clients.phone,
  email: clients.email,
  optOutEmail: clients.optOutEmail,
  optOutText: clients.optOutText,
};

export type ClientCandidate = Pick<Client, keyof typeof candidateColumns>;

/** Returns the clients, archived ones included, who share the visitor's phone, email or full name. */
export function listClientCandidates({ db }: BookReader, visitor: Visitor): Promise<ClientCandidate[]> {
  const sharesDetail = or(
    eq(clients.foldedName, foldFullName(visitor)),
    visitor.phone === null ? undefined : eq(clients.phone, visitor.phone),
    visitor.email === null ? undefined : eq(clients.email, visitor.email),
  );
  return db
    .select(candidateColumns)
    .from(clients)
    .where(and(eq(clients.deleted, false), sharesDetail))
    .orderBy(clients.foldedName);
}
