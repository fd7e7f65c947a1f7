import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { TaskBadge, type BadgeAppearance } from './TaskBadge';
import type { ColorInput } from './theme/theme';
import { useIsLargeText } from './useIsLargeText';

export interface RowContentProps {
  badge?: BadgeAppearance;
  title: string;
  titleColor?: ColorInput;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
}

interface RowLayoutProps {
  badgeSize: number;
  titleVariant?: 'bodyStrong' | 'body';
  /** Shown below the subtitle. */
  children?: ReactNode;
}

/** The badge and text of a row. The parent lays them out horizontally. Large text hides the badge. */
export function RowContent({
  badge,
  badgeSize,
  title,
  titleColor,
  titleVariant = 'bodyStrong',
  subtitle,
  children,
}: RowContentProps & RowLayoutProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {badge && !isLargeText && (
        <TaskBadge color={badge.color} icon={badge.icon} size={badgeSize} />
      )}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
