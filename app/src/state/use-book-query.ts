import type { Book } from '@regulars/book/book.ts';
import { watchQuery } from '@regulars/book/watch-query.ts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { useBook } from './BookProvider.tsx';
import { useRethrow } from './use-rethrow.ts';

const FIRST_PAGE_SIZE = 50;

/** False inside a screen that is mounted but covered. Its queries then wait until it is shown again. */
export const ScreenFocusContext = createContext(true);

/**
 * Returns the result of `query(book, ...args)` and keeps it current after every commit. It is
 * `undefined` until the first result. When `args` change, the previous result stays until the next
 * arrives. `query` must be a module-level function, and `args` must be JSON values.
 */
export function useBookQuery<Args extends unknown[], Result>(
  query: (book: Book, ...args: Args) => Promise<Result>,
  ...args: Args
): Result | undefined {
  const book = useBook();
  const isFocused = use(ScreenFocusContext);
  const rethrow = useRethrow();
  const [result, setResult] = useState<Result>();
  const argsKey = JSON.stringify(args);
  const runQuery = useEffectEvent(() => query(book, ...args));

  useEffect(() => {
    if (!isFocused) return;
    return watchQuery(book, {
      load: () => runQuery(),
      onResult: (next) => setResult((previous) => replaceEqualDeep(previous, next)),
      onError: rethrow,
    });
  }, [book, query, argsKey, isFocused, rethrow]);

  return result;
}

interface PagedResult<Item> {
  items: Item[] | undefined;
  /** Pass this as a list's `onEndReached`. */
  loadMore: () => void;
}

/** Like `useBookQuery`, for a list that is loaded as far as the owner scrolls. */
export function usePagedBookQuery<Criteria, Item>(
  query: (book: Book, criteria: Criteria, limit: number) => Promise<Item[]>,
  criteria: Criteria,
): PagedResult<Item> {
  const criteriaKey = JSON.stringify(criteria);
  const [extent, setExtent] = useState({ criteriaKey, limit: FIRST_PAGE_SIZE });
  const limit = extent.criteriaKey === criteriaKey ? extent.limit : FIRST_PAGE_SIZE;
  const items = useBookQuery(query, criteria, limit);

  function loadMore(): void {
    if (items?.length === limit) setExtent({ criteriaKey, limit: limit * 2 });
  }
  return { items, loadMore };
}
