import { ApiError } from '@regulars/core/api/api-error.ts';
import { getActiveTier } from '../accounts/owners.ts';
import type { Owner } from '../accounts/tables.ts';

export function assertSyncTier(owner: Owner, now: Date): void {
  if (getActiveTier(owner, now) === 'none') throw new ApiError('plan_required', 'Sync paused – check your plan');
}
