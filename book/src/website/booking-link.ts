import type { Publication } from '@regulars/core/website/website-routes.ts';
import { accountLinkState } from '../account/account-link.ts';
import type { Book } from '../book.ts';
import type { BookReader } from '../store/database.ts';
import { defineLocalState } from '../store/local-state.ts';

/** The address of the published website, as last read from the server. */
const bookingLinkState = defineLocalState<{ ownerId: string; url: string | null } | null>('bookingLink', null);

/** Returns the value of `{booking_link}`, or `null` if the linked account has no website online. */
export async function findBookingLink(reader: BookReader): Promise<string | null> {
  const bookingLink = await bookingLinkState.read(reader);
  const accountLink = await accountLinkState.read(reader);
  return bookingLink && bookingLink.ownerId === accountLink?.ownerId ? bookingLink.url : null;
}

export async function saveBookingLink(book: Book, ownerId: string, publication: Publication | null): Promise<void> {
  const url = publication?.isOnline ? publication.url : null;
  if (url !== (await findBookingLink(book))) await book.write((tx) => bookingLinkState.write(tx, { ownerId, url }));
}
