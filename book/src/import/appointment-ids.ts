import { deriveId } from '@regulars/core/ids/derive-id.ts';
import { and, eq, ne, or } from 'drizzle-orm';
import { appointments, type AppointmentFields } from '../appointments/tables.ts';
import { isInList, type BookReader } from '../store/database.ts';

type Visit = Pick<AppointmentFields, 'clientId' | 'startAt' | 'service' | 'status'>;

/** Returns a new id for each of `visits` that the book does not hold yet. Duplicates are absent from the map. */
export type IdAllocator = (visits: readonly Visit[]) => Promise<Map<Visit, string>>;

function getSlotKey({ clientId, startAt }: Pick<Visit, 'clientId' | 'startAt'>): string {
  return `${clientId} ${startAt}`;
}

/**
 * An id derives from the visit's key, so a visit that was imported and then moved is still a duplicate.
 * A tombstone cannot be revived, so after an Undo the same key takes the id of the next `generation`.
 */
async function deriveUnusedIds(
  reader: BookReader,
  keys: Map<Visit, string>,
  generation = 0,
): Promise<Map<Visit, string>> {
  if (keys.size === 0) return new Map();
  const candidates = Array.from(keys, ([visit, key]) => ({
    visit,
    key,
    id: deriveId('import', key, String(generation)),
  }));
  const storedRows = await reader.db
    .select({ id: appointments.id, deleted: appointments.deleted })
    .from(appointments)
    .where(
      isInList(
        appointments.id,
        candidates.map(({ id }) => id),
      ),
    );
  const isDeletedById = new Map(storedRows.map(({ id, deleted }) => [id, deleted]));

  const deletedKeys = new Map(
    candidates.filter(({ id }) => isDeletedById.get(id)).map(({ visit, key }) => [visit, key]),
  );
  const ids = await deriveUnusedIds(reader, deletedKeys, generation + 1);
  for (const { visit, id } of candidates) if (!isDeletedById.has(id)) ids.set(visit, id);
  return ids;
}

/**
 * A visit is a duplicate if its client already had one at that time before the import, or if an
 * earlier row has the same client, time, service and status.
 */
export async function createIdAllocator(reader: BookReader): Promise<IdAllocator> {
  const existingVisits = await reader.db
    .select({ clientId: appointments.clientId, startAt: appointments.startAt })
    .from(appointments)
    // A cancelled import leaves its time free for a rebooking; its own row is recognized by id.
    .where(
      and(eq(appointments.deleted, false), or(ne(appointments.status, 'cancelled'), ne(appointments.source, 'import'))),
    );
  const occupiedSlots = new Set(existingVisits.map(getSlotKey));
  const statusesByKey = new Map<string, string[]>();

  return (visits) => {
    const keys = new Map<Visit, string>();
    for (const visit of visits) {
      const slotKey = getSlotKey(visit);
      const key = `${slotKey} ${visit.service.toLowerCase()}`;
      const earlierStatuses = statusesByKey.get(key) ?? [];
      if (occupiedSlots.has(slotKey) || earlierStatuses.includes(visit.status)) continue;
      statusesByKey.set(key, [...earlierStatuses, visit.status]);
      keys.set(visit, `${key} ${earlierStatuses.length}`);
    }
    return deriveUnusedIds(reader, keys);
  };
}
