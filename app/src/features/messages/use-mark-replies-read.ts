import { countUnreadReplies, markRepliesRead } from '@regulars/book/messages/unread-replies.ts';
import { watchQuery } from '@regulars/book/watch-query.ts';
import { useEffect } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useIsScreenFocused } from '../../state/screen-focus.ts';
import { useServices } from '../../state/use-services.ts';

/** Marks replies as read while the calling screen is shown and `areRepliesListed` is true. */
export function useMarkRepliesRead(areRepliesListed: boolean): void {
  const book = useBook();
  const { crashReporter } = useServices();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused || !areRepliesListed) return;
    const reportError = (error: unknown): void => crashReporter.reportError(error, 'background');
    return watchQuery(book, {
      load: () => countUnreadReplies(book),
      onResult(unreadCount) {
        if (unreadCount > 0) book.write(markRepliesRead).catch(reportError);
      },
      onError: reportError,
    });
  }, [book, crashReporter, isFocused, areRepliesListed]);
}
