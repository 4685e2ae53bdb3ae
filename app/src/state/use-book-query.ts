import type { Book } from '@regulars/book/book.ts';
import { watchQuery } from '@regulars/book/watch-query.ts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useBook } from './BookProvider.tsx';
import { runWhileFocused, ScreenFocusContext } from './screen-focus.ts';
import { useRethrow } from './use-rethrow.ts';

const FIRST_PAGE_SIZE = 50;

/**
 * Returns the result of `query(book, ...args)` and keeps it current after every commit. It is
 * `undefined` until the first result. When `args` change, the previous result stays until the next
 * arrives. On a covered screen, the query waits until the screen is shown again.
 * `query` must be a module-level function, and `args` must be JSON values.
 */
export function useBookQuery<Args extends unknown[], Result>(
  query: (book: Book, ...args: Args) => Promise<Result>,
  ...args: Args
): Result | undefined {
  const book = useBook();
  const focus = use(ScreenFocusContext);
  const rethrow = useRethrow();
  const [result, setResult] = useState<Result>();
  const argsKey = JSON.stringify(args);
  const runQuery = useEffectEvent(() => query(book, ...args));

  useEffect(() => {
    return runWhileFocused(focus, () =>
      watchQuery(book, {
        load: () => runQuery(),
        onResult: (next) => setResult((previous) => replaceEqualDeep(previous, next)),
        onError: rethrow,
      }),
    );
  }, [book, query, argsKey, focus, rethrow]);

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
