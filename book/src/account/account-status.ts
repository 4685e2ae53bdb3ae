import { checkAccountRoute } from '@regulars/core/accounts/account-routes.ts';
import type { ApiClient } from '@regulars/core/api/api-client.ts';
import type { Book } from '../book.ts';
import { unlinkBook } from './account-commands.ts';
import { accountLinkState, type AccountLink } from './account-link.ts';

/** Returns the book's link, after removing it if the server reports that its account is deleted. */
export async function verifyAccountLink(book: Book, api: ApiClient): Promise<AccountLink | null> {
  const link = await accountLinkState.read(book);
  if (!link) return null;
  const { exists } = await api.request(checkAccountRoute, { body: { ownerId: link.ownerId } });
  if (exists) return link;
  await book.write((tx) => unlinkBook(tx, link.ownerId));
  return null;
}
