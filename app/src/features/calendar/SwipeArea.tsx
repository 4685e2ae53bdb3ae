import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
/** The content follows the finger by this fraction of its travel. */
const DRAG_RATIO = 0.4;
const RETURN_DURATION_MS = 160;

/** `direction` is 1 for a swipe to the left, which moves forward, and -1 for a swipe to the right. */
export function SwipeArea({
  onSwipe,
  children,
}: PropsWithChildren<{ onSwipe: (direction: number) => void }>): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsSwiping(true),
    onUpdate: ({ translationX }) => offsetX.set(translationX * DRAG_RATIO),
    onDeactivate: ({ translationX, canceled }) => {
      setIsSwiping(false);
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
        // The new content enters from the opposite side.
        offsetX.set(-translationX * DRAG_RATIO);
      }
      offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
    },
  });

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, animatedStyle]}>
          {children}
          {/* Covers the controls, so that the end of a swipe does not press one. */}
          {isSwiping && <View style={StyleSheet.absoluteFill} />}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
