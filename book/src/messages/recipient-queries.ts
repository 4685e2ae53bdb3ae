import type { Recipient } from '@regulars/core/templates/audience.ts';
import { sql } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import { isOptedOutByClient } from './opt-outs.ts';

type RecipientRow = [
  id: string,
  firstName: string,
  lastName: string,
  email: string | null,
  phone: string | null,
  optOutEmail: number,
  optOutText: number,
  hasUnsubscribed: number | null,
  hasRepliedStop: number | null,
];

function toRecipient(row: RecipientRow): Recipient {
  const [id, firstName, lastName, email, phone, optOutEmail, optOutText, hasUnsubscribed, hasRepliedStop] = row;
  return {
    id,
    firstName,
    lastName,
    email: { address: email, isOptedOutByOwner: optOutEmail === 1, isOptedOutByClient: hasUnsubscribed === 1 },
    text: { address: phone, isOptedOutByOwner: optOutText === 1, isOptedOutByClient: hasRepliedStop === 1 },
  };
}

/** Returns the clients in the order of `clientIds`. Deleted clients are left out, as are archived ones of a group. */
export async function listRecipients({ db }: BookReader, clientIds: readonly string[]): Promise<Recipient[]> {
  const uniqueIds = [...new Set(clientIds)];
  // `cross join` fixes the join order, so each client is one primary key lookup.
  const rows = await db.values<RecipientRow>(sql`
    select clients.id, first_name, last_name, email, phone, opt_out_email, opt_out_text,
      ${isOptedOutByClient('email')}, ${isOptedOutByClient('text')}
    from json_each(${JSON.stringify(uniqueIds)}) as selected cross join clients on clients.id = selected.value
    where not deleted and (not archived or ${uniqueIds.length} = 1)
    order by selected.rowid`);
  return rows.map(toRecipient);
}
