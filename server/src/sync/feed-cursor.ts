import { ApiError } from '@regulars/core/api/api-error.ts';

/**
 * A first download has two phases. `priority` sends what the owner needs at once, and `complete`
 * sends everything else. A cursor then stays in the second phase.
 */
export interface FeedCursor {
  phase: 'priority' | 'complete';
  /** The last sequence number that the current phase has covered. */
  sequence: number;
  /** The sequence number at which the `priority` phase ended. */
  priorityEndSequence: number;
}

const CURSOR_PATTERN = /^(priority|complete)\.(\d{1,15})\.(\d{1,15})$/;

export function parseCursor(text: string | undefined): FeedCursor {
  if (!text) return { phase: 'priority', sequence: 0, priorityEndSequence: 0 };
  const [, phase, sequence, priorityEndSequence] = CURSOR_PATTERN.exec(text) ?? [];
  if (!phase) throw new ApiError('invalid_request', 'Parameter "cursor" is not a cursor that this feed returned');
  return {
    phase: phase as FeedCursor['phase'],
    sequence: Number(sequence),
    priorityEndSequence: Number(priorityEndSequence),
  };
}

export function formatCursor({ phase, sequence, priorityEndSequence }: FeedCursor): string {
  return `${phase}.${sequence}.${priorityEndSequence}`;
}
