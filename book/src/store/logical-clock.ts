import { createNextStamp, type Stamp } from '@regulars/core/sync/stamp.ts';
import { defineLocalState } from './local-state.ts';

export interface LogicalClockState {
  nodeId: string;
  /** The greatest stamp that this device has created or received. */
  lastStamp: Stamp | null;
  /** The value of `lastStamp` when it was last checked against the server's clock. */
  verifiedStamp: Stamp | null;
  /** Server time minus device time, as last measured. */
  serverOffsetMs: number;
}

export const logicalClockState = defineLocalState<LogicalClockState | null>('logicalClock', null);

export function advanceClock(state: LogicalClockState, now: Date): Stamp {
  state.lastStamp = createNextStamp(state.lastStamp, now.getTime() + state.serverOffsetMs, state.nodeId);
  return state.lastStamp;
}

/** Makes every later local stamp greater than `stamp`. */
export function observeStamp(state: LogicalClockState, stamp: Stamp): void {
  if (state.lastStamp === null || stamp > state.lastStamp) state.lastStamp = stamp;
}
