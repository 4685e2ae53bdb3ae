import type { BookReader } from '../store/database.ts';
import { defineLocalState } from '../store/local-state.ts';

export interface AccountLink {
  ownerId: string;
  email: string;
}

/** The account that this book is tied to. It outlives sign-out, and the book syncs with no other account. */
export const accountLinkState = defineLocalState<AccountLink | null>('accountLink', null);

export function getAccountLink(reader: BookReader): Promise<AccountLink | null> {
  return accountLinkState.read(reader);
}
