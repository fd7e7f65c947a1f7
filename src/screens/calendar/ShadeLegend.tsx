import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { CORNERS, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

/** Hidden from screen readers, for which each day states its own minutes. */
export const ShadeLegend = memo(function ShadeLegendContent({
  hasDaysOff,
}: {
  hasDaysOff: boolean;
}) {
  const { colors, calendarShades } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {hasDaysOff && (
        <View style={styles.item}>
          <View style={[styles.swatch, styles.dayOff, { borderColor: colors.outline }]} />
          <LegendText text="Break or skip" />
        </View>
      )}
      <View style={styles.item}>
        <LegendText text="Less" />
        {calendarShades.map(({ background }) => (
          <View key={background} style={[styles.swatch, { backgroundColor: background }]} />
        ))}
        <LegendText text="More time" />
      </View>
    </View>
  );
});

function LegendText({ text }: { text: string }) {
  return (
    <AppText variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, alignItems: 'flex-end', gap: 2, paddingVertical: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: CORNERS.pill },
  dayOff: { borderWidth: 1.5, borderStyle: 'dashed' },
});
