import type { ApiClient } from '@regulars/core/api/api-client.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { MAX_PAGE_SIZE, type ServerState } from '@regulars/core/sync/sync-routes.ts';
import { compact, difference, noop, union } from 'es-toolkit';
import { accountLinkState } from '../account/account-link.ts';
import type { Book } from '../book.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { correctClock } from './clock-correction.ts';
import { resetSyncState, syncState, type SyncState } from './sync-state.ts';

export interface SyncTarget {
  book: Book;
  api: ApiClient;
  /** The signed-in owner. Sync refuses to run unless the book is tied to this account. */
  ownerId: string;
}

export interface SyncProgress {
  direction: 'upload' | 'download';
  /** From 0 to 1. */
  fraction: number;
}

export interface SyncOptions {
  pageSize?: number;
  /** Called only for transfers of more than one page. */
  onProgress?: (progress: SyncProgress) => void;
}

export interface SyncRun extends SyncTarget, Required<SyncOptions> {
  runId: string;
  generationId: string;
}

/** The book was untied, cleared or tied to another account. */
export class SyncCancelledError extends UserError {
  override name = 'SyncCancelledError';
  override message = 'Sign in to sync this book.';
}

async function assertAccountLink(reader: BookReader, ownerId: string): Promise<void> {
  if ((await accountLinkState.read(reader))?.ownerId !== ownerId) throw new SyncCancelledError();
}

async function initializeState(tx: BookTransaction, ownerId: string): Promise<SyncState> {
  await assertAccountLink(tx, ownerId);
  const previousState = await syncState.read(tx);
  if (previousState?.ownerId === ownerId) return previousState;
  if (previousState) await resetSyncState(tx);
  const state = { generationId: tx.createId(), ownerId, commitTokens: [], lastSyncedAt: null };
  await syncState.write(tx, state);
  return state;
}

export async function beginRun(target: SyncTarget, options: SyncOptions = {}): Promise<SyncRun> {
  const { book, ownerId } = target;
  const { pageSize = MAX_PAGE_SIZE, onProgress = noop } = options;
  const state = await syncState.read(book);
  const { generationId } = state?.ownerId === ownerId ? state : await book.write((tx) => initializeState(tx, ownerId));
  return { ...target, pageSize, onProgress, generationId, runId: book.createId() };
}

/** Call this between reading data and sending it, and in each transaction that stores a response. */
export async function requireRunState(reader: BookReader, run: SyncRun): Promise<SyncState> {
  await assertAccountLink(reader, run.ownerId);
  const state = await syncState.read(reader);
  if (state?.generationId !== run.generationId) throw new SyncCancelledError();
  return state;
}

/**
 * Stores a response in one transaction with its commit token. `presentedTokens` are those that the
 * request carried, and `applyResponse` returns any further changes to the state.
 */
export function commitResponse(
  run: SyncRun,
  presentedTokens: readonly string[],
  { serverTime, commitToken }: ServerState,
  applyResponse: (tx: BookTransaction) => Promise<Partial<SyncState>>,
): Promise<void> {
  return run.book.write(async (tx) => {
    const state = await requireRunState(tx, run);
    await correctClock(tx, Date.parse(serverTime));
    const stateChanges = await applyResponse(tx);
    tx.logicalClock.verifiedStamp = tx.logicalClock.lastStamp;
    const commitTokens = union(difference(state.commitTokens, presentedTokens), compact([commitToken]));
    await syncState.write(tx, { ...state, ...stateChanges, commitTokens });
  });
}
