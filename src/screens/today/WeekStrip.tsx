import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { listWeekDates } from '../../domain/dates';
import type { DayPlan } from '../../domain/dayPlan';
import { getDayPlan, getDayProgress } from '../../domain/dayPlan';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { SPACING } from '../../ui/theme/tokens';
import { describeDayProgress } from './dayTexts';
import type { DayKind } from './WeekStripDay';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

function getDayKind({ plannedTasks, skippedTasks }: DayPlan): DayKind {
  if (plannedTasks.length > 0) {
    return 'planned';
  }
  return skippedTasks.length > 0 ? 'dayOff' : 'rest';
}

export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps) {
  const today = useAppStore(state => state.today);
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const data = usePracticeData();
  const dayPlans = useMemo(
    () => listWeekDates(today, weekStart).map(date => getDayPlan(data, date)),
    [data, today, weekStart],
  );

  return (
    <View role="radiogroup" aria-label="This week" style={styles.strip}>
      {dayPlans.map(dayPlan => (
        <WeekStripDay
          key={dayPlan.date}
          date={dayPlan.date}
          kind={getDayKind(dayPlan)}
          progress={getDayProgress(dayPlan)}
          description={describeDayProgress(dayPlan, today)}
          isToday={dayPlan.date === today}
          isSelected={dayPlan.date === selectedDate}
          onSelect={onSelectDate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
});
