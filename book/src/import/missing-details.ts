import { DEFAULT_RETURN_INTERVAL_DAYS } from '@regulars/core/clients/due.ts';
import { MAX_ALERT_LENGTH, MAX_TAG_COUNT } from '@regulars/core/clients/client-form.ts';
import { MAX_FREE_TEXT_LENGTH } from '@regulars/core/forms/input-schemas.ts';
import { isEqual, pickBy, union } from 'es-toolkit';
import { clientCollection, clients, type Client } from '../clients/tables.ts';
import { isInList, type BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import type { ImportResult, SkippedRow } from './import-result.ts';
import type { ImportedClient } from './rows/read-client.ts';

function appendText(text: string, addition: string, maxLength: number): string {
  const joinedText = `${text}\n${addition}`.trim();
  return text.includes(addition) || joinedText.length > maxLength ? text : joinedText;
}

/** Adds what `client` lacks. It overwrites no detail, never moves a last visit back and never clears an opt-out. */
function addMissingDetails(client: Client, imported: ImportedClient): Client {
  const importedVisitOn = imported.recordedLastVisitOn ?? '';
  const isLaterVisit = [client.lastVisitOn, client.recordedLastVisitOn].every((date) => importedVisitOn > (date ?? ''));
  const hasOwnInterval = client.returnIntervalDays !== DEFAULT_RETURN_INTERVAL_DAYS;
  return {
    ...client,
    lastName: client.lastName || imported.lastName,
    phone: client.phone ?? imported.phone,
    email: client.email ?? imported.email,
    birthday: client.birthday ?? imported.birthday,
    clientSince: client.clientSince ?? imported.clientSince,
    recordedLastVisitOn: isLaterVisit ? importedVisitOn : client.recordedLastVisitOn,
    returnIntervalDays: hasOwnInterval ? client.returnIntervalDays : imported.returnIntervalDays,
    optOutEmail: client.optOutEmail || imported.optOutEmail,
    optOutText: client.optOutText || imported.optOutText,
    tags: union(client.tags, imported.tags).slice(0, Math.max(MAX_TAG_COUNT, client.tags.length)),
    alert: appendText(client.alert, imported.alert, MAX_ALERT_LENGTH),
    notes: appendText(client.notes, imported.notes, MAX_FREE_TEXT_LENGTH),
  };
}

async function loadFillableClients({ db }: BookReader, rows: readonly SkippedRow[]): Promise<Map<string, Client>> {
  const clientIds = rows.flatMap(({ fillableClientId }) => fillableClientId ?? []);
  const matches = await db.select().from(clients).where(isInList(clients.id, clientIds));
  return new Map(matches.map((client) => [client.id, client]));
}

/** Removes `fillableClientId` from the rows that have nothing to add to that client. */
export async function clearCompleteMatches(reader: BookReader, rows: readonly SkippedRow[]): Promise<SkippedRow[]> {
  const clientsById = await loadFillableClients(reader, rows);
  return rows.map((row) => {
    const existing = clientsById.get(row.fillableClientId ?? '');
    const hasNewDetails = existing && row.client && !isEqual(addMissingDetails(existing, row.client), existing);
    return hasNewDetails ? row : { ...row, fillableClientId: undefined };
  });
}

/** Completes existing clients from their skipped duplicates. Returns the updated result. */
export async function fillMissingDetails(tx: BookTransaction, result: ImportResult): Promise<ImportResult> {
  const previousClients = await loadFillableClients(tx, result.skippedRows);
  const filledClients = new Map(previousClients);
  for (const { fillableClientId = '', client } of result.skippedRows) {
    const existing = filledClients.get(fillableClientId);
    if (existing && client) filledClients.set(existing.id, addMissingDetails(existing, client));
  }
  await tx.updateMany(clientCollection, [...filledClients.values()]);

  const undoPatches = Array.from(previousClients, ([id, previous]) => ({
    ...pickBy(previous, (value, field) => !isEqual(value, filledClients.get(id)?.[field])),
    id,
  }));
  return {
    ...result,
    undoPatches: [...result.undoPatches, ...undoPatches],
    skippedRows: result.skippedRows.map((row) => ({ ...row, fillableClientId: undefined })),
  };
}
