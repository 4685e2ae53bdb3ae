import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { openBook, type Book } from '@regulars/book/book.ts';
import { noop } from 'es-toolkit';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { Services } from '../services.ts';
import { useRequiredContext } from './required-context.ts';
import { useRethrow } from './use-rethrow.ts';
import { useServices } from './use-services.ts';

const BookContext = createContext<Book | null>(null);

/** The book stays open when the error screen remounts this provider. */
const openedBooks = new WeakMap<Services, Promise<Book>>();

async function openBookAndSession(services: Services): Promise<Book> {
  const { files, clock, createId, deviceLocale, session, crashReporter } = services;
  const [driver] = await Promise.all([
    services.openDatabase(),
    // An unreadable keychain must not lock the owner out of the book.
    session.load().catch((error: unknown) => crashReporter.reportError(error, 'background')),
  ]);
  const book = await openBook({ driver, files, clock, createId, deviceDefaults: deviceLocale });

  // The keychain can outlive a reinstall. Its token is then not for this book.
  const ownerId = session.getValue()?.ownerId;
  if (ownerId !== undefined && ownerId !== (await accountLinkState.read(book))?.ownerId) await session.clear();
  return book;
}

function openBookOnce(services: Services): Promise<Book> {
  const opening = openedBooks.get(services) ?? openBookAndSession(services);
  openedBooks.set(services, opening);
  return opening;
}

/** Starts opening the book before `BookProvider` mounts. The provider reports a failure. */
export function preloadBook(services: Services): void {
  openBookOnce(services).catch(noop);
}

export function BookProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const rethrow = useRethrow();
  const [book, setBook] = useState<Book | null>(null);

  useEffect(() => {
    openBookOnce(services).then(setBook, (error: unknown) => {
      openedBooks.delete(services);
      rethrow(error);
    });
  }, [services, rethrow]);

  return book && <BookContext value={book}>{children}</BookContext>;
}

export function useBook(): Book {
  return useRequiredContext(BookContext, 'BookProvider');
}
