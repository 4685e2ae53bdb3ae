import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 40;
/** The content follows the finger by this fraction of its travel. */
const DRAG_RATIO = 0.4;
const RETURN_DURATION_MS = 160;

interface SwipeAreaProps extends PropsWithChildren {
  /** `direction` is 1 for a swipe to the left, which moves forward, and -1 for a swipe to the right. */
  onSwipe: (direction: number) => void;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const [offsetX] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(() => {
    function endSwipe(distance: number): void {
      setIsSwiping(false);
      if (Math.abs(distance) >= SWIPE_DISTANCE) {
        onSwipe(-Math.sign(distance));
        // The new content enters from the opposite side.
        offsetX.setValue(-distance * DRAG_RATIO);
      }
      Animated.timing(offsetX, { toValue: 0, duration: RETURN_DURATION_MS, useNativeDriver: true }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_event, { dx }) => offsetX.setValue(dx * DRAG_RATIO),
      onPanResponderRelease: (_event, { dx }) => endSwipe(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: () => endSwipe(0),
    });
  }, [offsetX, onSwipe]);

  return (
    <View {...panHandlers} style={styles.viewport}>
      <Animated.View style={[styles.content, { transform: [{ translateX: offsetX }] }]}>{children}</Animated.View>
      {/* Covers the controls, so that the end of a swipe does not press one. */}
      {isSwiping && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  content: { flex: 1 },
});
