import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { RowContent } from './RowContent';
import { Sheet, type SheetProps } from './Sheet';
import type { BadgeAppearance } from './TaskBadge';
import { CORNERS, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { useIsLargeText } from './useIsLargeText';

export interface SheetOption {
  /** Needed only when labels can repeat. */
  key?: string;
  /** Also the accessible name. */
  label: string;
  description?: string;
  /** Shown on a neutral badge, or on a red one when `isDestructive`. */
  icon?: IconName;
  badge?: BadgeAppearance;
  /** With it the option is a radio button; without it, a button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface OptionSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onDismiss' | 'title' | 'subtitle' | 'badge'
> {
  options: readonly SheetOption[];
}

function getOptionBadge({ badge, icon, isDestructive }: SheetOption): BadgeAppearance | undefined {
  return badge ?? (icon && { icon, color: isDestructive ? 'rose' : 'slate' });
}

/** A sheet of actions or choices. A press calls `onDismiss`, then the option's `onPress`. */
export function OptionSheet({ options, ...sheetProps }: OptionSheetProps) {
  const { colors } = useTheme();
  // Large text hides the badges, so a fill marks each option as a control.
  const isFilled = useIsLargeText();
  return (
    <Sheet {...sheetProps}>
      <View style={[styles.list, isFilled && styles.spacedList]}>
        {options.map(option => (
          <PressableScale
            key={option.key ?? option.label}
            role={option.isSelected === undefined ? 'button' : 'radio'}
            label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.isSelected}
            disabled={option.isDisabled}
            pressedScale={0.98}
            onPress={() => {
              sheetProps.onDismiss();
              option.onPress();
            }}
            style={[
              styles.option,
              isFilled && { backgroundColor: colors.surfaceVariant },
              option.isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <RowContent
              badge={getOptionBadge(option)}
              badgeSize={36}
              title={option.label}
              titleColor={option.isDestructive ? 'error' : 'onSurface'}
              subtitle={option.description}
            />
            {option.isSelected && <Icon name="check" color="primary" strokeWidth={2.4} />}
          </PressableScale>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.md },
  spacedList: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CORNERS.control,
  },
});
