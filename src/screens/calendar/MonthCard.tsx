import { StyleSheet, View } from 'react-native';

import type { CalendarMonth } from '../../domain/calendar';
import { splitIntoWeeks } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import { listWeekdays } from '../../domain/dates';
import { formatWeekday } from '../../domain/format';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { DayCell } from './DayCell';
import { MonthSwipeArea } from './MonthSwipeArea';
import { ShadeLegend } from './ShadeLegend';

interface MonthCardProps {
  calendarMonth: CalendarMonth;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onShiftMonth: (monthCount: number) => void;
}

export function MonthCard({
  calendarMonth,
  selectedDate,
  onSelectDate,
  onShiftMonth,
}: MonthCardProps) {
  const today = useAppStore(state => state.today);
  const weekStart = useAppStore(state => state.data.settings.weekStart);

  return (
    <Card padding="none" style={styles.card}>
      <View aria-hidden testID="weekday-titles" style={[styles.row, styles.weekdays]}>
        {listWeekdays(weekStart).map(weekday => (
          <AppText
            key={weekday}
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.25}
            style={styles.column}
          >
            {formatWeekday(weekday, 'short')}
          </AppText>
        ))}
      </View>
      <MonthSwipeArea onShiftMonth={onShiftMonth}>
        {/* Position keys let a month change update the cells instead of mounting new ones. */}
        {splitIntoWeeks(calendarMonth, weekStart).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((day, columnIndex) =>
              day ? (
                <DayCell
                  key={columnIndex}
                  {...day}
                  today={today}
                  isSelected={day.date === selectedDate}
                  onSelect={onSelectDate}
                />
              ) : (
                <View key={columnIndex} style={styles.column} />
              ),
            )}
          </View>
        ))}
      </MonthSwipeArea>
      <View style={styles.footer}>
        {selectedDate !== today && (
          <Button variant="link" label="Back to today" onPress={() => onSelectDate(today)} />
        )}
        <ShadeLegend hasDaysOff={calendarMonth.days.some(day => day.dayOff !== null)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row' },
  weekdays: { paddingTop: 14, paddingBottom: 2 },
  column: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
  },
});
