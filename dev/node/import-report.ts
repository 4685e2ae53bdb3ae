import { appointments } from '@regulars/book/appointments/tables.ts';
import { clients } from '@regulars/book/clients/tables.ts';
import { countOutcomes, type ImportResult, type RowMessage } from '@regulars/book/import/import-result.ts';
import type { BookReader } from '@regulars/book/store/database.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { keyBy, pick } from 'es-toolkit';

function formatMessage({ rowNumber, message }: RowMessage): { row: number; message: string } {
  return { row: rowNumber, message };
}

/** Reads back what an import stored, in file order and without ids or timestamps. */
export async function createImportReport({ db }: BookReader, result: ImportResult): Promise<Record<string, unknown>> {
  const clientsById = keyBy(await db.select().from(clients), ({ id }) => id);
  const visitsById = keyBy(await db.select().from(appointments), ({ id }) => id);

  const addedClients = result.addedClientIds
    .flatMap((id) => clientsById[id] ?? [])
    .map((client) => ({
      ...pick(client, ['firstName', 'lastName', 'phone', 'email', 'birthday', 'tags', 'notes']),
      lastVisit: client.lastVisitOn,
      ...pick(client, ['optOutEmail', 'optOutText', 'clientSince', 'returnIntervalDays', 'alert', 'archived']),
    }));
  const addedVisits = result.addedAppointmentIds
    .flatMap((id) => visitsById[id] ?? [])
    .map((visit) => {
      const client = clientsById[visit.clientId];
      return {
        client: client && formatClientName(client),
        start: visit.localStart,
        ...pick(visit, ['durationMin', 'service', 'status', 'price', 'tip', 'paymentMethod', 'note', 'formula']),
      };
    });

  return {
    ...countOutcomes(result),
    clients: addedClients,
    ...(result.kind === 'appointments' && { appointments: addedVisits }),
    warnings: result.warnings.map(formatMessage),
    skippedRows: result.skippedRows.map(formatMessage),
  };
}
