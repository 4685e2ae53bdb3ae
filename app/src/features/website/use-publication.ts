import { saveBookingLink } from '@regulars/book/website/booking-link.ts';
import { getPublicationRoute, type Publication } from '@regulars/core/website/website-routes.ts';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useBook } from '../../state/BookProvider.tsx';
import { useServices, useSession } from '../../state/use-services.ts';
import { useEntitlements } from '../plans/use-entitlements.ts';

/** Another phone can publish or unpublish at any time. */
const POLL_INTERVAL_MS = 30_000;

interface PublicationState {
  /** Null if nothing is published, and `undefined` until the server has responded. */
  publication: Publication | null | undefined;
  error: Error | null;
  refetch: () => void;
  setPublication: (publication: Publication | null) => Promise<void>;
}

/** Reads the published website, and copies its address into the book for `{booking_link}`. */
export function usePublication(): PublicationState {
  const book = useBook();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const ownerId = useSession()?.ownerId;
  const { tier } = useEntitlements().entitlements;
  // The tier decides whether the website is online, so a new tier causes a refetch.
  const queryKey = ['publication', ownerId, tier];

  async function fetchPublication(params: { ownerId: string }): Promise<Publication | null> {
    const { publication } = await api.request(getPublicationRoute, { params });
    await saveBookingLink(book, params.ownerId, publication);
    return publication;
  }

  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: ownerId ? () => fetchPublication({ ownerId }) : skipToken,
    refetchInterval: tier === 'website' ? POLL_INTERVAL_MS : false,
  });

  async function setPublication(publication: Publication | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, publication);
    if (ownerId) await saveBookingLink(book, ownerId, publication);
  }

  return { publication: data, error, refetch: () => void refetch(), setPublication };
}
