import { getAccountLink } from '@regulars/book/account/account-link.ts';
import { verifyAccountLink } from '@regulars/book/account/account-status.ts';
import { useQuery } from '@tanstack/react-query';
import { useBook } from '../../state/BookProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useServices, useSession } from '../../state/use-services.ts';

/** A refused token ends the session. If the cause is that the account was deleted elsewhere, this unlinks the book. */
export function useDeletedAccountCheck(): void {
  const book = useBook();
  const { api } = useServices();
  const session = useSession();
  const linkedOwnerId = useBookQuery(getAccountLink)?.ownerId;
  useQuery({
    queryKey: ['accountLink', linkedOwnerId],
    queryFn: () => verifyAccountLink(book, api),
    enabled: linkedOwnerId !== undefined && session === null,
  });
}
