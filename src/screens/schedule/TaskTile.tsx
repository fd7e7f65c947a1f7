import { Pressable, StyleSheet, View } from 'react-native';

import { formatWeekday } from '../../domain/format';
import type { Task } from '../../domain/schemas';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/theme/useTheme';
import { useHaptics } from '../../ui/useHaptics';

/** Seven columns leave no room for large text; the list below them scales fully. */
export const COLUMN_TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1,
} as const;

interface TaskTileProps {
  task: Task;
  weekday: number;
  onPress: () => void;
  onRemove: () => void;
}

/** A plain `Pressable`, because a week can have dozens of tiles. */
export function TaskTile({ task, weekday, onPress, onRemove }: TaskTileProps) {
  const { colors, taskColors } = useTheme();
  const haptics = useHaptics();
  const { tint, text } = taskColors[task.color];
  const weekdayName = formatWeekday(weekday, 'long');
  const handleRemove = () => {
    haptics.trigger('selection');
    onRemove();
  };

  return (
    <Pressable
      role="button"
      aria-label={`${task.name} on ${weekdayName}`}
      accessibilityActions={[{ name: 'longpress', label: `Remove from ${weekdayName}` }]}
      onAccessibilityAction={handleRemove}
      onLongPress={handleRemove}
      onPress={onPress}
      // The tint is translucent; an opaque base keeps its contrast in the selected column.
      style={({ pressed }) => [
        styles.base,
        { backgroundColor: colors.surface },
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.tile, { backgroundColor: tint }]}>
        <Icon name={task.icon} size={16} color={text} />
        <AppText
          variant="microStrong"
          color={text}
          adjustsFontSizeToFit
          minimumFontScale={0.85}
          style={styles.name}
          {...COLUMN_TEXT_PROPS}
        >
          {task.name}
        </AppText>
        <AppText variant="micro" color={text} {...COLUMN_TEXT_PROPS}>
          {`${task.plannedMinutes}m`}
        </AppText>
      </View>
    </Pressable>
  );
}

const TILE_RADIUS = 10;

const styles = StyleSheet.create({
  base: { marginBottom: 3, borderRadius: TILE_RADIUS },
  pressed: { opacity: 0.6 },
  tile: { alignItems: 'center', gap: 1, paddingVertical: 6, borderRadius: TILE_RADIUS },
  name: { alignSelf: 'stretch', letterSpacing: -0.2 },
});
