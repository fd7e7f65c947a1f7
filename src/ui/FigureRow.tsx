import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { CORNERS, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { useIsLargeText } from './useIsLargeText';

interface FigureRowProps {
  /** Each figure has the accessible name `<label>: <value>`. */
  figures: readonly { label: string; value: string }[];
  /** Draws a grey panel behind the figures, for use in a sheet. */
  hasPanel?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Columns of a value over its label, which wrap when the text is large. */
export function FigureRow({ figures, hasPanel = false, style }: FigureRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.row,
        hasPanel && [styles.panel, { backgroundColor: colors.surfaceVariant }],
        style,
      ]}
    >
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, isLargeText && styles.halfWidth]}
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="label">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  panel: { paddingHorizontal: SPACING.sm, paddingVertical: 14, borderRadius: CORNERS.control },
  figure: { flexGrow: 1, alignItems: 'center', minWidth: '18%' },
  halfWidth: { minWidth: '40%' },
});
