import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { clampProgress, getProgressAccessibilityProps } from './progress';
import { resolveColor, type ColorInput } from './theme/theme';
import { SPRINGS } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0..1. Changes are animated; change `key` to jump instead. */
  progress: number;
  /** The text equivalent, or `null` when a surrounding control already describes the ring. */
  label: string | null;
  size: number;
  strokeWidth?: number;
  color?: ColorInput;
  trackColor?: ColorInput;
  children?: ReactNode;
}

/** A ring that fills clockwise from the top, with `children` in its centre. */
export function ProgressRing({
  progress,
  label,
  size,
  strokeWidth = 10,
  color = 'chart',
  trackColor = 'surfaceVariant',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const targetProgress = clampProgress(progress);
  const animatedProgress = useSharedValue(targetProgress);

  useEffect(() => {
    animatedProgress.set(withSpring(targetProgress, SPRINGS.gentle));
  }, [animatedProgress, targetProgress]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
    // A round cap draws a dot even when the arc has no length.
    strokeOpacity: circumference * animatedProgress.get() >= 0.5 ? 1 : 0,
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={resolveColor(colors, trackColor)} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={resolveColor(colors, color)}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
