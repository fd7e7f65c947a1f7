import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { CORNERS, MIN_TARGET_SIZE, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With it the chip is a radio button; without it, a button. */
  isSelected?: boolean;
  /** Dims the text, as for a paused schedule. */
  isMuted?: boolean;
  icon?: IconName;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
}

/** A filter pill, 36 high inside a touch target of 44. */
export function Chip({
  label,
  onPress,
  isSelected,
  isMuted = false,
  icon,
  accessibleName = label,
}: ChipProps) {
  const { colors } = useTheme();
  const unselectedTextColor = isMuted ? 'onSurfaceVariant' : 'onSurface';
  const textColor = isSelected ? 'onBrand' : unselectedTextColor;
  const pillColors = isSelected
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      label={accessibleName}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={15} color={textColor} />}
        <AppText variant="captionStrong" color={textColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: CORNERS.pill,
  },
  label: { flexShrink: 1 },
});
