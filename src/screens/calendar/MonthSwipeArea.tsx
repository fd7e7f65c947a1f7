import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRINGS } from '../../ui/theme/tokens';

const ACTIVATION_DISTANCE = 14;
const SWIPE_DISTANCE = 56;
/** A flick counts as the distance that its velocity covers in this time. */
const PROJECTION_SEC = 0.1;
const DRAG_RATIO = 0.4;
const FADE_DISTANCE = 160;

interface MonthSwipeAreaProps {
  onShiftMonth: (monthCount: number) => void;
  children: ReactNode;
}

/** Follows a horizontal drag: left for the next month, right for the previous one. */
export function MonthSwipeArea({ onShiftMonth, children }: MonthSwipeAreaProps) {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offsetX.get()) / FADE_DISTANCE,
    transform: [{ translateX: offsetX.get() }],
  }));

  const panGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SEC;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        const monthCount = distance < 0 ? 1 : -1;
        scheduleOnRN(onShiftMonth, monthCount);
        // The new month enters from the opposite side.
        offsetX.set(monthCount * SWIPE_DISTANCE);
      }
      offsetX.set(withSpring(0, SPRINGS.gentle));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={dragStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
