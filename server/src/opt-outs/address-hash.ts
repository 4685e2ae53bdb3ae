import { hash } from 'node:crypto';

/**
 * Returns the value that replaces the email address of an erased recipient. Their unsubscribe link stores the
 * opt-out under it, so the opt-out applies if the owner adds the client again.
 */
export function hashAddress(ownerId: string, address: string): string {
  return hash('sha256', `${ownerId} ${address}`);
}
