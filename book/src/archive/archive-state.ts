import type { Instant } from '@regulars/core/time/local-time.ts';
import { defineLocalState } from '../store/local-state.ts';

export const OUTGOING_DIRECTORY = 'archives/outgoing';
export const SAFETY_COPY_DIRECTORY = 'archives/safety-copies';

/** An archive of the book as it was before a "replace". */
export interface SafetyCopy {
  path: string;
  createdAt: Instant;
  clientCount: number;
}

/** Newest first. */
export const safetyCopiesState = defineLocalState<SafetyCopy[]>('safetyCopies', []);

/** The latest export. A cleanup keeps its file until `expiresAt`, because the share sheet may still be reading it. */
export const outgoingArchiveState = defineLocalState<{ path: string; expiresAt: Instant } | null>(
  'outgoingArchive',
  null,
);

/** The creation time of the archive that was last shared from this book, or that last replaced it. */
export const lastExportState = defineLocalState<Instant | null>('lastExportAt', null);
