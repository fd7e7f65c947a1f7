import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TASK_COLORS } from '../domain/appearance';
import { useTheme } from './theme/useTheme';

const DURATION_MS = 900;
const PARTICLE_COLORS = [...TASK_COLORS, ...TASK_COLORS].filter(color => color !== 'slate');

interface CelebrationProps {
  /** The burst plays when this changes to true, and not when it is true at mount. */
  isActive: boolean;
  radius: number;
}

/** A brief burst of confetti from the centre of its parent. Absent with reduced motion. */
export function Celebration({ isActive, radius }: CelebrationProps) {
  const isMotionReduced = useReducedMotion();
  const [wasInactive, setWasInactive] = useState(false);
  if (!isActive && !wasInactive) {
    setWasInactive(true);
  }
  return isActive && wasInactive && !isMotionReduced ? <ConfettiBurst radius={radius} /> : null;
}

/** Plays once, when it mounts. */
function ConfettiBurst({ radius }: { radius: number }) {
  const { taskColors } = useTheme();
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [{ scale: 0.5 + progress.get() / 2 }, { rotate: `${progress.get() * 24}deg` }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[styles.burst, burstStyle]}>
      {PARTICLE_COLORS.map((color, index) => {
        const rotate = `${(360 * index) / PARTICLE_COLORS.length}deg`;
        const translateY = index % 2 === 0 ? radius : radius * 0.84;
        const particleStyle = {
          backgroundColor: taskColors[color].fill,
          transform: [{ rotate }, { translateY }],
        };
        return <View key={index} style={[styles.particle, particleStyle]} />;
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  particle: { position: 'absolute', width: 5, height: 10, borderRadius: 3 },
});
