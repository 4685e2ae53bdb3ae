import { sortBy } from 'es-toolkit';
import { appointmentCollection } from '../appointments/tables.ts';
import { clientCollection } from '../clients/tables.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { createIdAllocator } from './appointment-ids.ts';
import { listIndexedClients } from './client-index.ts';
import { createClientMatcher } from './client-matcher.ts';
import type { DataRow } from './columns/table-layout.ts';
import type { Importer } from './import-clients.ts';
import { createEmptyResult } from './import-result.ts';
import { describeMissingDate, readAppointment, type ImportedAppointment } from './rows/read-appointment.ts';
import { describePerson, readPerson } from './rows/read-person.ts';
import { RowReader, type RowContext } from './rows/row-reader.ts';

interface MatchedRow {
  rowNumber: number;
  name: string;
  warnings: string[];
  visit: ImportedAppointment & { clientId: string };
}

/** A client with such a name is archived: the visits count in the takings, but nobody becomes due. */
const ANONYMOUS_NAME_PATTERN = /^(walk.?in( client| customer)?|deleted client)$/i;

export async function createAppointmentImporter(tx: BookTransaction, context: RowContext): Promise<Importer> {
  const matcher = createClientMatcher(await listIndexedClients(tx), tx.createId);
  const allocateIds = await createIdAllocator(tx);
  const result = createEmptyResult('appointments');

  function matchRow({ rowNumber, cells }: DataRow): MatchedRow | undefined {
    const row = new RowReader(cells, context);
    const person = readPerson(row);
    const name = describePerson(person);
    const appointment = readAppointment(row);
    const match = appointment ? matcher.matchClient(person) : { skipMessage: describeMissingDate(row) };
    if ('clientId' in match)
      return appointment && { rowNumber, name, warnings: row.warnings, visit: Object.assign(appointment, match) };
    result.skippedRows.push({ rowNumber, name, isDuplicate: false, message: match.skipMessage });
    return undefined;
  }

  return {
    async importBatch(rows) {
      const matchedRows = rows.flatMap((row) => matchRow(row) ?? []);
      const ids = await allocateIds(matchedRows.map(({ visit }) => visit));
      const newVisits = [];
      for (const { rowNumber, name, warnings, visit } of matchedRows) {
        const id = ids.get(visit);
        if (id) {
          newVisits.push(Object.assign(visit, { id, source: 'import' as const }));
          for (const message of warnings) result.warnings.push({ rowNumber, name, message });
        } else {
          result.skippedRows.push({ rowNumber, name, isDuplicate: true, message: 'Already in your calendar' });
        }
      }
      result.addedAppointmentIds.push(...(await tx.insertMany(appointmentCollection, newVisits)));
    },

    async finishImport() {
      const newClients = Array.from(matcher.newClients, (client) => ({
        ...client,
        createdAt: context.now,
        archived: ANONYMOUS_NAME_PATTERN.test(describePerson(client)),
      }));
      const addedClientIds = await tx.insertMany(clientCollection, newClients);
      return { ...result, addedClientIds, skippedRows: sortBy(result.skippedRows, ['rowNumber']) };
    },
  };
}
