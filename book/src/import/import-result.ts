import type { ClientFields } from '../clients/tables.ts';
import type { Patch } from '../store/transaction.ts';
import type { ImportKind } from './columns/fields.ts';
import type { ImportedClient } from './rows/read-client.ts';

export interface RowMessage {
  rowNumber: number;
  /** Whom the row is about, or "". */
  name: string;
  message: string;
}

export interface SkippedRow extends RowMessage {
  isDuplicate: boolean;
  /** The values of a duplicate client, for "Add anyway". */
  client?: ImportedClient;
  /** The warnings that apply if `client` is added. */
  warnings?: RowMessage[];
  /** The existing client who is the same person and lacks some details of `client`. */
  fillableClientId?: string;
}

export interface ImportResult {
  kind: ImportKind;
  /** In file order. */
  addedClientIds: string[];
  addedAppointmentIds: string[];
  skippedRows: SkippedRow[];
  warnings: RowMessage[];
  /** For each client changed by "Fill in missing details", the values that Undo restores. */
  undoPatches: Patch<ClientFields>[];
}

export function createEmptyResult(kind: ImportKind): ImportResult {
  return { kind, addedClientIds: [], addedAppointmentIds: [], skippedRows: [], warnings: [], undoPatches: [] };
}

/** Duplicates count among the skipped. */
export function countOutcomes(result: ImportResult): { added: number; skipped: number; duplicates: number } {
  return {
    added: (result.kind === 'clients' ? result.addedClientIds : result.addedAppointmentIds).length,
    skipped: result.skippedRows.length,
    duplicates: result.skippedRows.filter(({ isDuplicate }) => isDuplicate).length,
  };
}
