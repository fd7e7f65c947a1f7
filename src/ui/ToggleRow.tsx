import { StyleSheet } from 'react-native';
import { PressableScale } from './PressableScale';
import { RowContent } from './RowContent';
import type { BadgeAppearance } from './TaskBadge';
import { MIN_TARGET_SIZE, SPACING } from './theme/tokens';
import { ToggleTrack } from './ToggleTrack';

interface ToggleRowProps {
  /** Also the accessible name. */
  title: string;
  subtitle?: string;
  /** With a badge the row matches a grouped `ListRow`; without one it is a compact form row. */
  badge?: BadgeAppearance;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch as a whole. */
export function ToggleRow({ title, subtitle, badge, value, onChange }: ToggleRowProps) {
  return (
    <PressableScale
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      pressedScale={1}
      style={[styles.row, badge && styles.rowWithBadge]}
    >
      <RowContent
        badge={badge}
        badgeSize={36}
        title={title}
        titleVariant={badge ? 'bodyStrong' : 'body'}
        subtitle={subtitle}
      />
      <ToggleTrack isOn={value} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
  rowWithBadge: { minHeight: 54, paddingVertical: SPACING.sm },
});
