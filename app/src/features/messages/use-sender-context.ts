import type { SenderContext } from '@regulars/book/messages/message-sender.ts';
import { useMemo } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useServices, useSession } from '../../state/use-services.ts';

/** Returns `undefined` while the owner is signed out. */
export function useSenderContext(): SenderContext | undefined {
  const book = useBook();
  const { messageSender: sender, deviceLocale } = useServices();
  const ownerId = useSession()?.ownerId;
  return useMemo(
    () => (ownerId ? { book, sender, ownerId, locale: deviceLocale.locale } : undefined),
    [book, sender, ownerId, deviceLocale],
  );
}
