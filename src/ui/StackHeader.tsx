import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { ColorInput } from './theme/theme';
import { MIN_TARGET_SIZE, SPACING } from './theme/tokens';
import { MAX_HEADER_FONT_SCALE } from './theme/typography';

const BACK_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'x', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Minimise' },
} as const;

export interface StackHeaderProps {
  title?: string;
  /** Keeps the title to one short line, which leaves room for two actions. */
  isTitleCompact?: boolean;
  /** Selects the icon and the accessible name: "Back", "Close" or "Minimise". */
  backKind?: keyof typeof BACK_BUTTONS;
  onBack: () => void;
  /** Plain `IconButton`s at the end of the row. */
  actions?: ReactNode;
}

/** A back button, a centred title and actions. */
export function StackHeader({
  title,
  isTitleCompact = false,
  backKind = 'back',
  onBack,
  actions,
  color,
}: StackHeaderProps & { color?: ColorInput }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          variant="plain"
          {...BACK_BUTTONS[backKind]}
          iconSize={24}
          color={color}
          onPress={onBack}
        />
      </View>
      {title !== undefined && (
        <AppText
          variant="subheading"
          color={color}
          align="center"
          isHeader
          numberOfLines={isTitleCompact ? 1 : 2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[styles.title, isTitleCompact && styles.compactTitle]}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: MIN_TARGET_SIZE },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, maxWidth: '60%' },
  compactTitle: { maxWidth: '40%' },
});
