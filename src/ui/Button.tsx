import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import type { ColorRole } from './theme/colors';
import { CORNERS, MIN_TARGET_SIZE, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

type Variant = 'filled' | 'outlined' | 'danger' | 'dangerFilled' | 'text' | 'dangerText' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `danger` is outlined. `link` is small and has no horizontal padding. */
  variant?: Variant;
  /** `large` is the pill-shaped control of the timer. */
  size?: 'regular' | 'large';
  icon?: IconName;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<Variant, { text: ColorRole; fill?: ColorRole; border?: ColorRole }> = {
  filled: { text: 'onBrand', fill: 'brand' },
  outlined: { text: 'onSurface', fill: 'surface', border: 'outline' },
  danger: { text: 'error', fill: 'surface', border: 'outline' },
  dangerFilled: { text: 'onError', fill: 'error' },
  text: { text: 'primary' },
  dangerText: { text: 'error' },
  link: { text: 'primary' },
};
const FILLED_ICONS: IconName[] = ['play', 'pause', 'square', 'skip-forward'];

/** A labelled button. It stretches in a column; give it `flex: 1` to share a row. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  accessibleName = label,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, fill, border } = VARIANT_COLORS[variant];
  const isLarge = size === 'large';
  const isLink = variant === 'link';
  const regularTextVariant = isLink ? 'captionStrong' : 'bodyStrong';
  return (
    <PressableScale
      role="button"
      label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      pressedScale={0.97}
      style={[
        styles.button,
        isLarge && styles.large,
        isLink && styles.link,
        fill && { backgroundColor: colors[fill] },
        border && [styles.bordered, { borderColor: colors[border] }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && (
        <Icon
          name={icon}
          size={isLarge ? 20 : 17}
          color={text}
          strokeWidth={2.2}
          isFilled={FILLED_ICONS.includes(icon)}
        />
      )}
      <AppText
        variant={isLarge ? 'heading' : regularTextVariant}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: CORNERS.control,
  },
  large: { minHeight: 72, paddingHorizontal: SPACING.md, borderRadius: CORNERS.pill },
  link: {
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
  },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
