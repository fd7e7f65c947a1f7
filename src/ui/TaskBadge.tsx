import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TaskColor } from '../domain/appearance';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme/useTheme';

export interface BadgeAppearance {
  color: TaskColor;
  icon: IconName;
}

interface TaskBadgeProps extends BadgeAppearance {
  size?: number;
}

/** An icon on a tinted, rounded square. */
export const TaskBadge = memo(function TaskBadgeContent({
  color,
  icon,
  size = 40,
}: TaskBadgeProps) {
  const { tint, text } = useTheme().taskColors[color];
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.3) };
  return (
    <View style={[styles.badge, shape, { backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
