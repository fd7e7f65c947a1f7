import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCalendarYears } from '../../domain/calendar';
import type { MonthKey } from '../../domain/dates';
import { listMonths, toDateInMonth } from '../../domain/dates';
import { formatDate, formatDuration } from '../../domain/format';
import { getMonthSummary, sumTotals } from '../../domain/summaries';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { PressableScale } from '../../ui/PressableScale';
import { Sheet } from '../../ui/Sheet';
import { CORNERS, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

interface MonthPickerProps {
  selectedMonth: MonthKey;
  onSelect: (month: MonthKey) => void;
}

interface MonthPickerSheetProps extends MonthPickerProps {
  isVisible: boolean;
  onDismiss: () => void;
}

export function MonthPickerSheet({
  isVisible,
  selectedMonth,
  onSelect,
  onDismiss,
}: MonthPickerSheetProps) {
  return (
    <Sheet isVisible={isVisible} onDismiss={onDismiss} title="Go to a month">
      <MonthPicker
        selectedMonth={selectedMonth}
        onSelect={month => {
          onDismiss();
          onSelect(month);
        }}
      />
    </Sheet>
  );
}

function MonthPicker({ selectedMonth, onSelect }: MonthPickerProps) {
  const eventsByMonth = useAppStore(state => state.data.eventsByMonth);
  const today = useAppStore(state => state.today);
  const [shownYear, setShownYear] = useState(Number(selectedMonth.slice(0, 4)));

  return (
    <>
      <View role="radiogroup" aria-label="Year" style={styles.years}>
        {listCalendarYears(eventsByMonth, selectedMonth, today).map(year => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === shownYear}
            onPress={() => setShownYear(year)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Month" style={styles.months}>
        {listMonths(`${shownYear}-01`, `${shownYear}-12`).map((month, monthIndex) => (
          <MonthTile
            key={monthIndex}
            month={month}
            totalSec={sumTotals(getMonthSummary(eventsByMonth, month).values()).totalSec}
            isSelected={month === selectedMonth}
            onPress={() => onSelect(month)}
          />
        ))}
      </View>
    </>
  );
}

interface MonthTileProps {
  month: MonthKey;
  totalSec: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthTile({ month, totalSec, isSelected, onPress }: MonthTileProps) {
  const { colors } = useTheme();
  const firstDate = toDateInMonth(month, 1);
  const hasEvents = totalSec > 0;
  const total = hasEvents ? formatDuration(totalSec) : 'No entries';
  return (
    <PressableScale
      role="radio"
      label={`${formatDate(firstDate, 'monthYear')}, ${total}`}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: hasEvents ? colors.primaryContainer : colors.surfaceVariant },
        isSelected && { borderColor: colors.onSurface },
      ]}
    >
      <AppText variant="bodyStrong">{formatDate(firstDate, 'shortMonth')}</AppText>
      <AppText
        variant="micro"
        color={hasEvents ? 'primary' : 'onSurfaceVariant'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {hasEvents ? total : '—'}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    minHeight: 56,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNERS.control,
  },
});
