/**
 * A hybrid logical clock timestamp: `<epoch ms>-<counter>-<node id>`. The parts have fixed widths,
 * so string order is causal order, and the node id makes every stamp unique.
 */
export type Stamp = string;

export const STAMP_PATTERN = /^[0-9a-z]{9}-[0-9a-z]{4}-[0-9a-z]{8}$/;
export const NODE_ID_LENGTH = 8;
/** The node id of stamps that are computed from data instead of being issued by one device's clock. */
export const SYSTEM_NODE_ID = '00000000';

const RADIX = 36;
const TIME_LENGTH = 9;
const COUNTER_LENGTH = 4;
const MAX_COUNTER = RADIX ** COUNTER_LENGTH - 1;
const YEAR_2100_SECONDS = 4_102_444_800;

function formatStamp(epochMs: number, counter: number, nodeId: string): Stamp {
  const time = epochMs.toString(RADIX).padStart(TIME_LENGTH, '0');
  return `${time}-${counter.toString(RADIX).padStart(COUNTER_LENGTH, '0')}-${nodeId}`;
}

export function getStampTime(stamp: Stamp): number {
  return parseInt(stamp.slice(0, TIME_LENGTH), RADIX);
}

export function getStampNodeId(stamp: Stamp): string {
  return stamp.slice(-NODE_ID_LENGTH);
}

/** Returns a stamp greater than `lastStamp`, even if `wallClockMs` has moved backwards. */
export function createNextStamp(lastStamp: Stamp | null, wallClockMs: number, nodeId: string): Stamp {
  const epochMs = Math.max(0, Math.floor(wallClockMs));
  if (lastStamp === null || epochMs > getStampTime(lastStamp)) return formatStamp(epochMs, 0, nodeId);
  const counter = parseInt(lastStamp.slice(TIME_LENGTH + 1, TIME_LENGTH + 1 + COUNTER_LENGTH), RADIX);
  return counter < MAX_COUNTER
    ? formatStamp(getStampTime(lastStamp), counter + 1, nodeId)
    : formatStamp(getStampTime(lastStamp) + 1, 0, nodeId);
}

/**
 * Returns a stamp for values copied from the device's settings. It is dated 1970, so any edit wins
 * over it. It decreases with `wallClockMs`, so a new phone does not override the first phone's values.
 */
export function createDeviceDefaultStamp(wallClockMs: number, nodeId: string): Stamp {
  return formatStamp(Math.max(0, YEAR_2100_SECONDS - Math.floor(wallClockMs / 1000)), 0, nodeId);
}
