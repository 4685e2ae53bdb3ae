/**
 * An unconfirmed address may be mistyped and belong to a stranger. A password reset would give that
 * stranger the account, so it is withheld while the account holds client data and a phone uses it.
 */
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { eq } from 'drizzle-orm';
import { bookingRequests } from '../booking/tables.ts';
import type { Database } from '../database/connection.ts';
import type { OwnerMail } from '../mail/owner-mail.ts';
import { messages } from '../messages/tables.ts';
import { reminders } from '../reminders/tables.ts';
import { replies } from '../replies/tables.ts';
import { cloudRecords } from '../sync/tables.ts';
import { hasSessionUsedSince } from './sessions.ts';
import type { Owner } from './tables.ts';

const PROTECTION_DAYS = 7;
const CLIENT_DATA_TABLES = [cloudRecords, messages, bookingRequests, reminders, replies];

async function hasClientData(db: Database, ownerId: string): Promise<boolean> {
  for (const table of CLIENT_DATA_TABLES) {
    const rows = await db.select({ ownerId: table.ownerId }).from(table).where(eq(table.ownerId, ownerId)).limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}

export async function isResetWithheld(db: Database, owner: Owner, now: Date): Promise<boolean> {
  if (owner.emailConfirmedAt) return false;
  const protectionStart = new Date(now.getTime() - PROTECTION_DAYS * DAY_MS);
  return (await hasSessionUsedSince(db, owner.id, protectionStart)) && hasClientData(db, owner.id);
}

export function createResetWithheldMail(owner: Owner): OwnerMail {
  return {
    ownerId: owner.id,
    to: owner.email,
    subject: 'About your Regulars password',
    text: [
      'We can’t send a reset code yet. This email address hasn’t been confirmed, and the account is in use on a phone.',
      'On that phone, open More, then Account, and choose Confirm your email. Then ask for a reset code again.',
      `If you no longer have the phone, ask again once it hasn’t been used for ${PROTECTION_DAYS} days.`,
      'If you didn’t ask for this, you can ignore this email.',
    ].join('\n\n'),
  };
}
