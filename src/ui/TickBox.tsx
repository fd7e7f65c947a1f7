import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { TaskColor } from '../domain/appearance';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { CORNERS, MIN_TARGET_SIZE, SPRINGS } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const CIRCLE_SIZE = 32;

interface TickBoxProps {
  /** The accessible name. */
  label: string;
  color: TaskColor;
  isChecked: boolean;
  onPress: () => void;
}

/** A round checkbox whose fill springs in. The caller chooses the haptic feedback. */
export function TickBox({ label, color, isChecked, onPress }: TickBoxProps) {
  const { colors, taskColors } = useTheme();
  const { fill, onFill } = taskColors[color];
  const fillScale = useSharedValue(Number(isChecked));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scale: fillScale.get() }] }));

  useEffect(() => {
    fillScale.set(isChecked ? withSpring(1, SPRINGS.bouncy) : 0);
  }, [fillScale, isChecked]);

  return (
    <PressableScale
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      haptic={null}
      pressedScale={0.88}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.circle, styles.outline, { borderColor: isChecked ? fill : colors.outline }]}
      />
      <Animated.View style={[styles.circle, { backgroundColor: fill }, fillStyle]}>
        <Icon name="check" size={18} color={onFill} strokeWidth={2.6} />
      </Animated.View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
  outline: { borderWidth: 2 },
});
