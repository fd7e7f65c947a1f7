import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import { TASK_COLORS } from '../../domain/appearance';
import type { AwardCode } from '../../domain/awards';
import { AppText } from '../../ui/AppText';
import { AWARD_GRADIENTS } from '../../ui/theme/taskColors';
import { CORNERS, GUTTER, SPACING, SPRINGS } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { useHaptics } from '../../ui/useHaptics';
import { AwardMedal } from './AwardMedal';

/** Separates the haptic from that of the press, and lets a closing screen lose focus first. */
const CELEBRATION_DELAY_MS = 250;
const EXIT_DURATION_MS = 200;
const AWARD_TOAST_DURATION_MS = 4000;
const BURST_DURATION_MS = 700;
const SLIDE_DISTANCE = 24;
const MEDAL_SIZE = 44;
const BURST_SIZE = 84;

/** One dot per task colour, in a circle around the medal. */
function BurstDots() {
  const center = BURST_SIZE / 2;
  return (
    <Svg width={BURST_SIZE} height={BURST_SIZE}>
      {TASK_COLORS.map((color, index) => {
        const angle = (2 * Math.PI * (index + 0.5)) / TASK_COLORS.length;
        return (
          <Circle
            key={color}
            cx={center + (center - 4) * Math.cos(angle)}
            cy={center + (center - 4) * Math.sin(angle)}
            r={3.5}
            fill={AWARD_GRADIENTS[color].start}
          />
        );
      })}
    </Svg>
  );
}

interface AwardToastProps {
  /** Selects the medal. */
  code: AwardCode;
  label: string;
  title: string;
  /** Called after the timeout, or on unmount once the toast has been announced. */
  onDismiss: () => void;
}

/**
 * Touches pass through it. Under reduced motion Reanimated jumps each value to its end, and also
 * skips `withDelay`, so the timing uses timeouts.
 */
export function AwardToast({ code, label, title, onDismiss }: AwardToastProps) {
  const { colors, shadows } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const haptics = useHaptics();
  const visibility = useSharedValue(0);
  const medalScale = useSharedValue(0.5);
  const burstProgress = useSharedValue(0);
  const dismissToast = useEffectEvent(onDismiss);
  const message = `${label}: ${title}`;

  useEffect(() => {
    let isAnnounced = false;
    function celebrateAward() {
      isAnnounced = true;
      haptics.trigger('success');
      AccessibilityInfo.announceForAccessibility(message);
      medalScale.set(withSpring(1, SPRINGS.bouncy));
      burstProgress.set(withTiming(1, { duration: BURST_DURATION_MS }));
    }
    visibility.set(withSpring(1, SPRINGS.snappy));
    const timeoutIds = [
      setTimeout(celebrateAward, CELEBRATION_DELAY_MS),
      setTimeout(
        () => visibility.set(withTiming(0, { duration: EXIT_DURATION_MS })),
        AWARD_TOAST_DURATION_MS - EXIT_DURATION_MS,
      ),
      setTimeout(() => dismissToast(), AWARD_TOAST_DURATION_MS),
    ];
    return () => {
      timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
      if (isAnnounced) {
        dismissToast();
      }
    };
  }, [burstProgress, haptics, medalScale, message, visibility]);

  const toastStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (visibility.get() - 1) * SLIDE_DISTANCE }],
  }));
  const medalStyle = useAnimatedStyle(() => ({ transform: [{ scale: medalScale.get() }] }));
  const burstStyle = useAnimatedStyle(() => ({
    opacity: Math.sin(Math.PI * burstProgress.get()),
    transform: [{ scale: 0.5 + 0.6 * burstProgress.get() }],
  }));
  const surfaceStyle = { backgroundColor: colors.inverseSurface, boxShadow: shadows.floating };

  return (
    <View style={[styles.layer, { top: Math.max(topInset, SPACING.sm) }]}>
      <Animated.View
        accessible
        role="status"
        aria-label={message}
        style={[styles.toast, surfaceStyle, toastStyle]}
      >
        <View aria-hidden style={styles.picture}>
          <Animated.View style={[styles.burst, burstStyle]}>
            <BurstDots />
          </Animated.View>
          <Animated.View style={medalStyle}>
            <AwardMedal code={code} size={MEDAL_SIZE} />
          </Animated.View>
        </View>
        <View style={styles.text}>
          <AppText variant="label" color="inversePrimary" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
          <AppText variant="subheading" color="inverseOnSurface" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CORNERS.card,
  },
  picture: { alignItems: 'center', justifyContent: 'center' },
  burst: { position: 'absolute' },
  text: { flex: 1 },
});
