import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { TaskBadge, type BadgeAppearance } from './TaskBadge';
import { SPACING } from './theme/tokens';
import { MAX_OVERLAY_TITLE_SCALE } from './theme/typography';
import { useIsLargeText } from './useIsLargeText';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  badge?: BadgeAppearance;
  isCentered?: boolean;
}

/** The heading of a sheet. `Sheet` renders it when given a `title`. */
export function SheetHeader({ title, subtitle, badge, isCentered = false }: SheetHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      {badge && !isLargeText && <TaskBadge color={badge.color} icon={badge.icon} size={48} />}
      <View style={styles.text}>
        <AppText
          variant="heading"
          align={isCentered ? 'center' : undefined}
          isHeader
          maxFontSizeMultiplier={MAX_OVERLAY_TITLE_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
