import { findBuiltInTemplate } from '@regulars/core/templates/built-in-templates.ts';
import { partition } from 'es-toolkit';
import { COLLECTIONS } from '../collections.ts';
import { messageRecipients, messages, replies } from '../messages/tables.ts';
import type { Collection, Row } from '../store/collection.ts';
import { changeLog } from '../store/tables.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { templateCollection } from '../templates/tables.ts';
import { websiteCollection } from '../website/tables.ts';

/** Leaves no tombstones, which would delete the same records in the cloud if the book were tied later. */
export async function dropAllRecords(tx: BookTransaction): Promise<void> {
  for (const table of [changeLog, messages, messageRecipients, replies]) await tx.db.delete(table);
  for (const { name, table } of COLLECTIONS) {
    await tx.db.delete(table);
    tx.changedCollections.add(name);
  }
}

/** Returns the unedited values of a record whose id is a constant, or `undefined` for any other record. */
function findInitialValues(collection: Collection, id: string): Row | undefined {
  if (collection === websiteCollection) return collection.defaults;
  const builtInTemplate = collection === templateCollection ? findBuiltInTemplate(id) : undefined;
  return builtInTemplate && { ...builtInTemplate };
}

/** Deletes records. One with a constant id is reset instead, because its tombstone would block every later edit. */
export async function removeRecords(
  tx: BookTransaction,
  collection: Collection,
  ids: readonly string[],
): Promise<void> {
  const [constantIds, otherIds] = partition(ids, (id) => findInitialValues(collection, id) !== undefined);
  await tx.delete(collection, otherIds);
  await tx.updateMany(
    collection,
    constantIds.map((id) => ({ ...findInitialValues(collection, id), id })),
  );
}
