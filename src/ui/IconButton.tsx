import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import type { ColorInput } from './theme/theme';
import { CORNERS, MIN_TARGET_SIZE } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `boxed`: bordered square. `round`: bordered circle. `tonal`: grey circle. `plain`: icon only. */
  variant?: 'boxed' | 'round' | 'tonal' | 'plain';
  size?: number;
  iconSize?: number;
  color?: ColorInput;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button that shows only an icon. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'boxed',
  size = MIN_TARGET_SIZE,
  iconSize = variant === 'plain' ? 22 : 20,
  color,
  isFilled,
  isDisabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const surfaceColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const variantStyle = {
    boxed: [styles.boxed, surfaceColors],
    round: [styles.round, surfaceColors],
    tonal: { backgroundColor: colors.surfaceVariant },
    plain: null,
  }[variant];
  return (
    <PressableScale
      role="button"
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.9}
      style={[styles.button, { width: size, height: size }, variantStyle, style]}
    >
      <Icon name={icon} size={iconSize} color={color} isFilled={isFilled} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.pill },
  boxed: { borderWidth: 1, borderRadius: CORNERS.badge },
  round: { borderWidth: 1 },
});
