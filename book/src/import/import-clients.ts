import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { clientCollection } from '../clients/tables.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { ClientIndex, getAddressKeys, hasSameFirstName, listIndexedClients } from './client-index.ts';
import type { DataRow } from './columns/table-layout.ts';
import { createEmptyResult, type ImportResult, type SkippedRow } from './import-result.ts';
import { clearCompleteMatches } from './missing-details.ts';
import { readClient, type ImportedClient } from './rows/read-client.ts';
import { describePerson } from './rows/read-person.ts';
import { RowReader, type RowContext } from './rows/row-reader.ts';

/** Writes the rows of one import, batch by batch, inside one transaction. */
export interface Importer {
  importBatch(rows: readonly DataRow[]): Promise<void>;
  finishImport(): Promise<ImportResult>;
}

export const NO_FIRST_NAME_MESSAGE = 'No first name';

function findSkipReason(
  client: ImportedClient,
  index: ClientIndex,
): Omit<SkippedRow, 'rowNumber' | 'name'> | undefined {
  if (!client.firstName) return { isDuplicate: false, message: NO_FIRST_NAME_MESSAGE };
  const matches = index.findMatches(client);
  const samePerson = matches.find((match) => hasSameFirstName(match, client));
  const match = samePerson ?? matches[0];
  if (!match) return undefined;
  const sharedField = client.phone && match.phone === client.phone ? 'phone' : 'email';
  const message = `Same ${sharedField} as ${formatClientName(match)}`;
  return { isDuplicate: true, message, client, fillableClientId: samePerson?.id };
}

export async function createClientImporter(tx: BookTransaction, context: RowContext): Promise<Importer> {
  const index = new ClientIndex(await listIndexedClients(tx), getAddressKeys);
  const result = createEmptyResult('clients');

  return {
    async importBatch(rows) {
      const newClients: ImportedClient[] = [];
      for (const { rowNumber, cells } of rows) {
        const row = new RowReader(cells, context);
        const client = readClient(row);
        const name = describePerson(client);
        const warnings = row.warnings.map((message) => ({ rowNumber, name, message }));
        const skipReason = findSkipReason(client, index);
        if (skipReason) {
          result.skippedRows.push({ rowNumber, name, warnings, ...skipReason });
          continue;
        }
        const newClient = Object.assign(client, { id: tx.createId() });
        index.addClient(newClient);
        newClients.push(newClient);
        result.warnings.push(...warnings);
      }
      result.addedClientIds.push(...(await tx.insertMany(clientCollection, newClients)));
    },
    finishImport: async () => ({ ...result, skippedRows: await clearCompleteMatches(tx, result.skippedRows) }),
  };
}
