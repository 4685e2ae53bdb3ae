import type { SyncSummary } from '@regulars/book/sync/sync-summary.ts';
import type { NetworkType } from '../../services.ts';
import type { IconName } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme/tokens.ts';
import type { SyncStatus } from './sync-status.ts';

export const SYNC_CONDITIONS = {
  signedOut: {
    icon: 'cloud-off-outline',
    tone: 'accent',
    title: 'Not syncing',
    message: 'Sign in and choose a plan to back up your book and use it on more than one phone.',
  },
  paused: {
    icon: 'cloud-alert-outline',
    tone: 'attention',
    title: 'Sync paused – check your plan',
    message:
      'Sync comes with every monthly plan. Your book is safe on this phone, and changes upload once a plan is active.',
  },
  offline: {
    icon: 'cloud-off-outline',
    tone: 'neutral',
    title: 'You’re offline',
    message: 'Keep working. Your changes upload when you’re back online.',
  },
  unreachable: {
    icon: 'cloud-alert-outline',
    tone: 'attention',
    title: 'Can’t reach the cloud',
    message: 'Your changes are safe on this phone. We’ll keep trying.',
  },
  failed: {
    icon: 'cloud-alert-outline',
    tone: 'attention',
    title: 'Sync didn’t finish',
    message: 'Your changes are safe on this phone. Check that it has free space. We’ll keep trying.',
  },
  syncing: {
    icon: 'cloud-sync-outline',
    tone: 'accent',
    title: 'Syncing',
    message: 'You can keep using your book while this finishes.',
  },
  incomplete: {
    icon: 'cloud-alert-outline',
    tone: 'attention',
    title: 'A few things didn’t sync',
    message: 'Everything else is backed up.',
  },
  waitingForWifi: {
    icon: 'cloud-clock-outline',
    tone: 'accent',
    title: 'Photos are waiting for Wi-Fi',
    message: 'Everything else is backed up.',
  },
  photosPending: {
    icon: 'cloud-clock-outline',
    tone: 'accent',
    title: 'Photos are on their way',
    message: 'Each photo uploads from the phone it was added on, while Regulars is open there.',
  },
  upToDate: {
    icon: 'cloud-check-outline',
    tone: 'accent',
    title: 'Up to date',
    message: 'Your book is backed up. Sign in on another phone to use it there too.',
  },
} as const satisfies Record<string, { icon: IconName; tone: Tone; title: string; message: string }>;

export type SyncCondition = keyof typeof SYNC_CONDITIONS;

interface ConditionInputs {
  isSignedIn: boolean;
  network: NetworkType;
  status: SyncStatus;
  summary: SyncSummary;
}

export function getSyncCondition({ isSignedIn, network, status, summary }: ConditionInputs): SyncCondition {
  if (!isSignedIn) return 'signedOut';
  if (network === 'offline' && status.problem !== 'paused') return 'offline';
  if (status.problem) return status.problem;
  if (status.recordProgress || !summary.lastSyncedAt || summary.pendingChanges > status.refusedChangeCount)
    return 'syncing';
  if (status.refusedChangeCount + status.refusedFileCount + summary.quarantinedCount > 0) return 'incomplete';
  if (status.photoProgress) return 'syncing';
  if (summary.pendingPhotoCount === 0) return 'upToDate';
  return network === 'wifi' || summary.usesMobileDataForPhotos ? 'photosPending' : 'waitingForWifi';
}
