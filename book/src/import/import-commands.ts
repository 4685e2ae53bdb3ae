import { UserError } from '@regulars/core/errors/user-error.ts';
import { chunk } from 'es-toolkit';
import { appointmentCollection } from '../appointments/tables.ts';
import { clientCollection } from '../clients/tables.ts';
import { getProfile } from '../profile/profile.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { fillDownDates } from './columns/fill-down.ts';
import { createAppointmentImporter } from './import-appointments.ts';
import { createClientImporter } from './import-clients.ts';
import { findOpenQuestion, findPlanError, type ImportPlan } from './import-plan.ts';
import type { ImportResult } from './import-result.ts';
import { createRowContext } from './rows/row-reader.ts';

/** Receives a fraction from 0 to 1. The work waits for it, which lets the caller render a frame. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

const BATCH_SIZE = 500;

async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = chunk(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch);
    await onProgress?.((index + 1) / batches.length);
  }
}

/** Throws a `UserError` if `plan` has an error or an open question. */
export async function runImport(
  tx: BookTransaction,
  plan: ImportPlan,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const problem = findPlanError(plan) ?? findOpenQuestion(plan);
  if (problem) throw new UserError(problem);

  const context = createRowContext(plan, await getProfile(tx), tx.now);
  const createImporter = plan.kind === 'clients' ? createClientImporter : createAppointmentImporter;
  const importer = await createImporter(tx, context);
  await processInBatches(fillDownDates(plan), (rows) => importer.importBatch(rows), onProgress);
  return importer.finishImport();
}

/** Adds the duplicate in row `rowNumber` as a separate client. Returns the updated result. */
export async function addSkippedClient(
  tx: BookTransaction,
  result: ImportResult,
  rowNumber: number,
): Promise<ImportResult> {
  const skippedRow = result.skippedRows.find((row) => row.rowNumber === rowNumber);
  if (!skippedRow?.client) return result;
  const clientId = await tx.insert(clientCollection, skippedRow.client);
  return {
    ...result,
    addedClientIds: [...result.addedClientIds, clientId],
    warnings: [...result.warnings, ...(skippedRow.warnings ?? [])],
    skippedRows: result.skippedRows.filter((row) => row !== skippedRow),
  };
}

/** Deletes what the import added and restores the details that it filled in. */
export async function undoImport(
  tx: BookTransaction,
  result: ImportResult,
  onProgress?: ProgressListener,
): Promise<void> {
  await tx.updateMany(clientCollection, result.undoPatches);
  await processInBatches(result.addedAppointmentIds, (ids) => tx.delete(appointmentCollection, ids), onProgress);
  const onClientProgress = result.kind === 'clients' ? onProgress : undefined;
  await processInBatches(result.addedClientIds, (ids) => tx.delete(clientCollection, ids), onClientProgress);
}
