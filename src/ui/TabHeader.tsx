import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { GUTTER, SPACING } from './theme/tokens';
import { MAX_HEADER_FONT_SCALE } from './theme/typography';

export interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the end of the row. */
  actions?: ReactNode;
}

/** The large title of a tab, with its own gutter. */
export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="title" isHeader maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
