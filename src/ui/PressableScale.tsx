import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { HapticIntent } from '../services/Haptics';
import { SPRINGS } from './theme/tokens';
import { useHaptics } from './useHaptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY_DROP = 0.2;

type ReplacedProps = 'children' | 'style' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut';

export interface PressableScaleProps extends Omit<PressableProps, ReplacedProps> {
  role: Role;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Also offered to screen readers as an action named `label`. */
  longPress?: { label: string; onPress: () => void };
  /** `null` turns the haptic feedback off. */
  haptic?: HapticIntent | null;
  pressedScale?: number;
  /** `opacity` and `transform` are set by the press animation. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shrinks and dims while pressed. Do not nest one in another. */
export function PressableScale({
  label,
  onPress,
  longPress,
  haptic = 'press',
  pressedScale = 0.96,
  disabled,
  style,
  ...pressableProps
}: PressableScaleProps) {
  const haptics = useHaptics();
  const scaleDrop = useReducedMotion() ? 0 : 1 - pressedScale;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_DROP,
    transform: [{ scale: 1 - pressProgress.get() * scaleDrop }],
  }));

  const handlePress = () => {
    if (haptic) {
      haptics.trigger(haptic);
    }
    onPress();
  };
  const handleLongPress = () => {
    haptics.trigger('selection');
    longPress?.onPress();
  };
  const longPressProps = longPress && {
    onLongPress: handleLongPress,
    accessibilityActions: [{ name: 'longpress', label: longPress.label }],
    onAccessibilityAction: handleLongPress,
  };

  return (
    <AnimatedPressable
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRINGS.snappy))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRINGS.snappy))}
      {...longPressProps}
      {...pressableProps}
      style={[style, pressStyle]}
    />
  );
}
