import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { spacing } from '../theme/tokens.ts';
import { FAB_CLEARANCE } from './Screen.tsx';

const CONTENT_STYLE = { paddingHorizontal: spacing.lg, paddingBottom: FAB_CLEARANCE };
/** Otherwise a row that is added at the top stays scrolled out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };
/** How far beyond the visible rows, in points, rows are rendered ahead of a scroll. */
const DRAW_DISTANCE = 250;

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this changes, for example after a new search. */
  scrollResetKey?: string;
}

/** A virtualized list for a `Screen` that is not scrollable. The empty state waits until `data` has loaded. */
export function ScreenList<Item>({
  ListEmptyComponent,
  scrollResetKey,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={2}
      ListEmptyComponent={props.data ? ListEmptyComponent : null}
      {...props}
    />
  );
}
