import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { TaskBadge, type BadgeAppearance } from './TaskBadge';
import type { ColorInput } from './theme/theme';

export interface RowContentProps {
  badge?: BadgeAppearance;
  title: string;
  titleColor?: ColorInput;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
}

/** The badge and text of a row. The parent lays them out horizontally. */
export function RowContent({
  badge,
  badgeSize,
  title,
  titleColor,
  titleVariant = 'bodyStrong',
  subtitle,
}: RowContentProps & { badgeSize: number; titleVariant?: 'bodyStrong' | 'body' }) {
  return (
    <>
      {badge && <TaskBadge color={badge.color} icon={badge.icon} size={badgeSize} />}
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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
