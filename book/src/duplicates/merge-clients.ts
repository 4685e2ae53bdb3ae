import { UserError } from '@regulars/core/errors/user-error.ts';
import type { Channel } from '@regulars/core/messages/message.ts';
import { sql } from 'drizzle-orm';
import { updateClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { clientCollection, type Client, type ClientFields } from '../clients/tables.ts';
import { listRecipients } from '../messages/recipient-queries.ts';
import { photoCollection } from '../photos/tables.ts';
import { getProfile } from '../profile/profile.ts';
import { isInList, type BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { combineClients, findMergeProblem } from './combine-clients.ts';

export interface MergePreview {
  secondary: Client;
  fields: ClientFields;
  /** Visits of any status. */
  visitCount: number;
  photoCount: number;
  /** Why the merge would be refused, in the owner's words. */
  problem: string | null;
}

/** A client's own opt-out is tied to an address. If that address is displaced, the opt-out moves to the record. */
async function keepOwnOptOuts(reader: BookReader, clientIds: string[], fields: ClientFields): Promise<ClientFields> {
  // A list of several recipients would leave out an archived client.
  const recipients = (await Promise.all(clientIds.map((id) => listRecipients(reader, [id])))).flat();
  const hasDisplacedOptOut = (channel: Channel, keptAddress: string | null): boolean =>
    recipients.some((recipient) => recipient[channel].isOptedOutByClient && recipient[channel].address !== keptAddress);
  return {
    ...fields,
    optOutEmail: fields.optOutEmail || hasDisplacedOptOut('email', fields.email),
    optOutText: fields.optOutText || hasDisplacedOptOut('text', fields.phone),
  };
}

/** Returns `null` unless the ids name two different live clients. */
export async function previewMerge(
  reader: BookReader,
  primaryId: string,
  secondaryId: string,
): Promise<MergePreview | null> {
  const [primary, secondary] = await Promise.all([findClient(reader, primaryId), findClient(reader, secondaryId)]);
  if (!primary || !secondary || primaryId === secondaryId) return null;

  const clientIds = [primaryId, secondaryId];
  const { region } = await getProfile(reader);
  const fields = await keepOwnOptOuts(reader, clientIds, combineClients(primary, secondary, region));
  const belongsToPair = isInList(sql`client_id`, clientIds);
  const [counts] = await reader.db.values<[number, number]>(sql`
    select (select count(*) from appointments where ${belongsToPair}), (select count(*) from photos where ${belongsToPair})`);
  const [visitCount = 0, photoCount = 0] = counts ?? [];
  return { secondary, fields, visitCount, photoCount, problem: findMergeProblem(fields) };
}

/**
 * Returns the surviving id. It is the lower one whichever client is primary, so two phones that merge
 * the same pair delete the same record. The commit moves that record's visits, photos and messages.
 */
export async function mergeClients(tx: BookTransaction, primaryId: string, secondaryId: string): Promise<string> {
  const preview = await previewMerge(tx, primaryId, secondaryId);
  if (!preview) throw new UserError('One of these clients has been deleted or merged, perhaps on another phone.');
  const { fields, secondary, problem } = preview;
  if (problem) throw new UserError(problem);

  const [survivingId, deletedId] = primaryId < secondaryId ? [primaryId, secondaryId] : [secondaryId, primaryId];
  await updateClient(tx, survivingId, fields);
  if (secondary.avatarPhotoId && secondary.avatarPhotoId !== fields.avatarPhotoId)
    await tx.updateMany(photoCollection, [{ id: secondary.avatarPhotoId, kind: 'gallery' }]);
  await tx.delete(clientCollection, [deletedId], { mergedInto: survivingId });
  return survivingId;
}

/** Records, or withdraws, the owner's answer that two clients are different people. */
export async function setClientsDistinct(
  tx: BookTransaction,
  [clientId, otherId]: [string, string],
  areDistinct: boolean,
): Promise<void> {
  const remainingIds = (await findClient(tx, clientId))?.distinctFromIds.filter((id) => id !== otherId) ?? [];
  await updateClient(tx, clientId, { distinctFromIds: areDistinct ? [...remainingIds, otherId] : remainingIds });
}
