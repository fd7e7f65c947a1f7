import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../domain/calendar';
import { describeCalendarDay } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import { getDayOfMonth } from '../../domain/dates';
import { AppText } from '../../ui/AppText';
import { CORNERS, MIN_TARGET_SIZE } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { useHaptics } from '../../ui/useHaptics';

/** The day's fields are separate props, so that `memo` compares them by value. */
interface DayCellProps extends CalendarDay {
  today: LocalDate;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A plain `Pressable`: the animation hooks of 31 `PressableScale`s would slow a month change. */
export const DayCell = memo(function DayCellContent({
  today,
  isSelected,
  onSelect,
  ...day
}: DayCellProps) {
  const { colors, calendarShades } = useTheme();
  const haptics = useHaptics();
  const shade = day.shadeIndex === null ? undefined : calendarShades[day.shadeIndex];
  const isToday = day.date === today;
  const isEmphasized = shade !== undefined || isToday || isSelected;
  const textColor = shade?.text ?? (isEmphasized ? colors.onSurface : colors.onSurfaceVariant);

  return (
    <Pressable
      role="radio"
      aria-label={describeCalendarDay(day, today)}
      aria-checked={isSelected}
      onPress={() => {
        haptics.trigger('selection');
        onSelect(day.date);
      }}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.onSurface }]}>
        {/* Android drops the corner radius of a flattened view that gains a background later. */}
        <View
          collapsable={false}
          style={[
            styles.circle,
            { backgroundColor: shade?.background },
            day.dayOff && [styles.dayOff, { borderColor: shade?.text ?? colors.outline }],
          ]}
        >
          <AppText
            variant={isEmphasized ? 'bodyStrong' : 'body'}
            color={textColor}
            maxFontSizeMultiplier={1.3}
          >
            {getDayOfMonth(day.date)}
          </AppText>
          {isToday && <View style={[styles.todayMark, { backgroundColor: textColor }]} />}
        </View>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 1,
  },
  pressed: { opacity: 0.6 },
  ring: {
    width: '100%',
    maxWidth: 46,
    aspectRatio: 1,
    padding: 1.5,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNERS.pill,
  },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.pill },
  dayOff: { borderWidth: 1.5, borderStyle: 'dashed' },
  todayMark: { position: 'absolute', bottom: '15%', width: 14, height: 2, borderRadius: 1 },
});
