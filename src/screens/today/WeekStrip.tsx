import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { getDayOfMonth, getWeekday, listWeekDates } from '../../domain/dates';
import type { DayPlan } from '../../domain/dayPlan';
import { getDayPlan, getDayProgress, isDayComplete } from '../../domain/dayPlan';
import { formatDate, formatWeekday } from '../../domain/format';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { CORNERS, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { describeDayProgress } from './dayTexts';

const MARK_SIZE = 34;

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps) {
  const { colors } = useTheme();
  const today = useAppStore(state => state.today);
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const data = usePracticeData();
  const dayPlans = useMemo(
    () => listWeekDates(today, weekStart).map(date => getDayPlan(data, date)),
    [data, today, weekStart],
  );

  return (
    <View role="radiogroup" aria-label="This week" style={styles.strip}>
      {dayPlans.map(dayPlan => {
        const { date } = dayPlan;
        const isSelected = date === selectedDate;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(date, 'weekdayDayMonth')}, ${describeDayProgress(dayPlan, today)}`}
            onPress={() => onSelectDate(date)}
            style={({ pressed }) => [
              styles.day,
              (pressed || (isSelected && date !== today)) && {
                backgroundColor: colors.primaryContainer,
              },
            ]}
          >
            <AppText
              variant="label"
              color={date === today ? 'primary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.2}
            >
              {formatWeekday(getWeekday(date), 'short')}
            </AppText>
            <DayMark dayPlan={dayPlan} isToday={date === today} />
          </Pressable>
        );
      })}
    </View>
  );
}

/** A tick for a complete day, a ring for another planned day, and no ring when nothing is planned. */
function DayMark({ dayPlan, isToday }: { dayPlan: DayPlan; isToday: boolean }) {
  const { colors } = useTheme();
  const dayNumber = (
    <AppText
      variant={isToday ? 'captionStrong' : 'caption'}
      color={isToday ? 'onSurface' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={1.2}
    >
      {getDayOfMonth(dayPlan.date)}
    </AppText>
  );

  if (isDayComplete(dayPlan)) {
    return (
      <View style={[styles.mark, { backgroundColor: colors.brand }]}>
        <Icon name="check" size={16} color="onBrand" strokeWidth={2.6} />
      </View>
    );
  }
  if (dayPlan.plannedTasks.length > 0) {
    return (
      <ProgressRing
        label={null}
        size={MARK_SIZE}
        strokeWidth={3}
        trackColor="outlineVariant"
        progress={getDayProgress(dayPlan)}
      >
        {dayNumber}
      </ProgressRing>
    );
  }
  return (
    <View style={styles.mark}>
      {dayPlan.skippedTasks.length > 0 ? (
        <Icon name="palm" size={18} color="onSurfaceVariant" />
      ) : (
        dayNumber
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: CORNERS.badge,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.pill,
  },
});
