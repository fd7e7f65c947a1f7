import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { SPACING } from './theme/tokens';
import { useIsLargeText } from './useIsLargeText';

interface SectionTitleProps {
  title: string;
  /** Muted text that follows the title after a dot, or below it with large text. */
  detail?: string;
  /** Muted text at the end of the row. */
  hint?: string;
  /** A link at the end of the row. It makes the row 44 high. */
  action?: { label: string; onPress: () => void; accessibleName?: string };
  style?: StyleProp<ViewStyle>;
}

/** The heading of a section or a card. */
export function SectionTitle({ title, detail, hint, action, style }: SectionTitleProps) {
  const isDetailBelow = useIsLargeText();
  return (
    <View style={[styles.row, style]}>
      <View style={isDetailBelow ? styles.text : styles.heading}>
        <AppText variant="bodyStrong" isHeader style={styles.text}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {isDetailBelow ? detail : `· ${detail}`}
          </AppText>
        )}
      </View>
      {hint !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
          {hint}
        </AppText>
      )}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  heading: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
