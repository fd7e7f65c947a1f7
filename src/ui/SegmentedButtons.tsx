import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { CORNERS, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface SegmentedButtonsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; accessibleName?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its text, for the end of a row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A row of radio buttons on one track. */
export function SegmentedButtons<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  style,
}: SegmentedButtonsProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            label={option.accessibleName ?? option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.stretched]}
          >
            <View
              collapsable={false}
              style={[styles.segment, isSelected && { backgroundColor: colors.brand }]}
            >
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onBrand' : 'onSurfaceVariant'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: CORNERS.control },
  target: { paddingVertical: SPACING.xs },
  stretched: { flex: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 38,
    minWidth: 58,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNERS.badge,
  },
});
