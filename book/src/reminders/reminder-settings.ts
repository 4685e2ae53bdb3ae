import { VISIT_MESSAGE_TEMPLATES, type VisitMessageKind } from '@regulars/core/reminders/visit-message.ts';
import { getFieldStamp } from '@regulars/core/sync/record.ts';
import type { Stamp } from '@regulars/core/sync/stamp.ts';
import { updateProfile } from '../profile/profile.ts';
import type { Profile } from '../profile/tables.ts';
import type { BookTransaction } from '../store/transaction.ts';

const KIND_FIELDS = {
  confirmation: { isEnabled: 'sendsConfirmations', body: 'confirmationBody' },
  reminder: { isEnabled: 'sendsReminders', body: 'reminderBody' },
} as const;

/** The profile fields that a confirmation or reminder depends on. */
export const SETTING_FIELDS = [
  ...Object.values(KIND_FIELDS).flatMap(({ isEnabled, body }) => [isEnabled, body]),
  'visitMessageChannel',
  'businessName',
  'timezone',
] as const;

export function listSettingStamps(profile: Profile): Stamp[] {
  return SETTING_FIELDS.map((field) => getFieldStamp(profile, field));
}

export function isKindEnabled(profile: Profile, kind: VisitMessageKind): boolean {
  return profile[KIND_FIELDS[kind].isEnabled];
}

export function setKindEnabled(tx: BookTransaction, kind: VisitMessageKind, isEnabled: boolean): Promise<void> {
  return updateProfile(tx, { [KIND_FIELDS[kind].isEnabled]: isEnabled });
}

export function getWording(profile: Profile, kind: VisitMessageKind): string {
  return profile[KIND_FIELDS[kind].body] || VISIT_MESSAGE_TEMPLATES[kind].body;
}

export function setWording(tx: BookTransaction, kind: VisitMessageKind, body: string): Promise<void> {
  return updateProfile(tx, { [KIND_FIELDS[kind].body]: body === VISIT_MESSAGE_TEMPLATES[kind].body ? null : body });
}
