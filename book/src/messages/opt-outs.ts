import type { Channel } from '@regulars/core/messages/message.ts';
import type { OptOut } from '@regulars/core/messages/opt-out-routes.ts';
import { sql, type SQL } from 'drizzle-orm';
import { clientCollection, clients } from '../clients/tables.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { optOuts } from './tables.ts';

const CLIENT_ADDRESSES = sql`(
  select email from clients where email is not null union all select phone from clients where phone is not null)`;

/** A condition on `clients`: the client's address on `channel` has unsubscribed or replied STOP. */
export function isOptedOutByClient(channel: Channel): SQL {
  const address = channel === 'email' ? clients.email : clients.phone;
  return sql`(${address} in (select address from opt_outs where channel = ${channel}))`;
}

/** Only addresses that are in the book are cached, so that the address of a deleted client never returns. */
function selectMatchedOptOuts(serverOptOuts: readonly OptOut[]): SQL {
  return sql`
    select value ->> 'channel', value ->> 'address' from jsonb_each(${JSON.stringify(serverOptOuts)})
    where value ->> 'address' in ${CLIENT_ADDRESSES}`;
}

export async function areOptOutsCurrent({ db }: BookReader, serverOptOuts: readonly OptOut[]): Promise<boolean> {
  const expected = await db.values(sql`${selectMatchedOptOuts(serverOptOuts)} order by 1, 2`);
  const cached = await db.values(sql`select channel, address from ${optOuts} order by 1, 2`);
  return JSON.stringify(cached) === JSON.stringify(expected);
}

export async function replaceOptOuts(tx: BookTransaction, serverOptOuts: readonly OptOut[]): Promise<void> {
  await tx.db.delete(optOuts);
  await tx.db.run(sql`insert or ignore into ${optOuts} (channel, address) ${selectMatchedOptOuts(serverOptOuts)}`);
}

export async function deleteUnmatchedOptOuts(tx: BookTransaction): Promise<void> {
  await tx.db.delete(optOuts).where(sql`${optOuts.address} not in ${CLIENT_ADDRESSES}`);
}

/** Sets the clients' opt-out fields from the cache, so that the opt-outs outlive the account. */
export async function copyOptOutsToClients(tx: BookTransaction): Promise<void> {
  for (const [channel, patch] of [
    ['email', { optOutEmail: true }],
    ['text', { optOutText: true }],
  ] as const) {
    const rows = await tx.db.select({ id: clients.id }).from(clients).where(isOptedOutByClient(channel));
    await tx.updateMany(
      clientCollection,
      rows.map(({ id }) => ({ id, ...patch })),
    );
  }
}
