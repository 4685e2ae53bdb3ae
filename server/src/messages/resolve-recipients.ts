import { getPhoneCountries } from '@regulars/core/messages/phone-countries.ts';
import type { SendRequest } from '@regulars/core/messages/message-routes.ts';
import { findSkipReason, normalizeAddress } from '@regulars/core/messages/recipients.ts';
import type { Recipient } from './tables.ts';

export type ResolvedRecipient = Pick<Recipient, 'index' | 'clientId' | 'address' | 'firstName' | 'status' | 'error'>;

interface RecipientPolicy {
  region: string;
  isOptedOut: (address: string) => boolean;
  textCountries: string[];
}

/** Normalizes the addresses, and gives each recipient the status `sending` or `skipped`. */
export function resolveRecipients(
  { channel, recipients }: Pick<SendRequest, 'channel' | 'recipients'>,
  { region, isOptedOut, textCountries }: RecipientPolicy,
): ResolvedRecipient[] {
  const acceptedKeys = new Set<string>();

  return recipients.map(({ clientId, to, firstName, optedOut = false }, index): ResolvedRecipient => {
    const skippedRecipient = { index, clientId, address: '', firstName: '', status: 'skipped' } as const;
    const address = (to && normalizeAddress(channel, to, region)) ?? '';
    if (to && !address) {
      return { ...skippedRecipient, error: `Not a valid ${channel === 'email' ? 'email address' : 'phone number'}` };
    }

    const skipReason = findSkipReason(channel, {
      address,
      isOptedOutByOwner: optedOut,
      isOptedOutByClient: isOptedOut(address),
    });
    if (skipReason) return { ...skippedRecipient, error: skipReason };

    if (channel === 'text' && !getPhoneCountries(address).some((country) => textCountries.includes(country))) {
      return { ...skippedRecipient, error: 'Texts can’t be sent to this country' };
    }

    const key = `${address} ${clientId}`;
    if (acceptedKeys.has(key)) return { ...skippedRecipient, error: 'Listed twice' };
    acceptedKeys.add(key);
    return { index, clientId, address, firstName: firstName ?? '', status: 'sending', error: null };
  });
}
