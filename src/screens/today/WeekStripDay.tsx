import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import { getDayOfMonth, getWeekday } from '../../domain/dates';
import { formatDate, formatWeekday } from '../../domain/format';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { CORNERS, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

const MARK_SIZE = 34;
const MAX_FONT_SCALE = 1.2;

export type DayKind = 'planned' | 'dayOff' | 'rest';

interface DayMarkProps {
  date: LocalDate;
  kind: DayKind;
  /** 0..1. */
  progress: number;
  isToday: boolean;
}

interface WeekStripDayProps extends DayMarkProps {
  description: string;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

/** Its props are primitive values, so a tick renders only the day that it changes. */
export const WeekStripDay = memo(function WeekStripDayContent({
  description,
  isSelected,
  onSelect,
  ...markProps
}: WeekStripDayProps) {
  const { colors } = useTheme();
  const { date, isToday } = markProps;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'weekdayDayMonth')}, ${description}`}
      onPress={() => onSelect(date)}
      style={({ pressed }) => [
        styles.day,
        (pressed || (isSelected && !isToday)) && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <AppText
        variant="label"
        color={isToday ? 'primary' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatWeekday(getWeekday(date), 'short')}
      </AppText>
      <DayMark {...markProps} />
    </Pressable>
  );
});

/** A tick for a complete day, a ring for another planned day, and no ring when nothing is planned. */
function DayMark({ date, kind, progress, isToday }: DayMarkProps) {
  const { colors } = useTheme();
  const dayNumber = (
    <AppText
      variant={isToday ? 'captionStrong' : 'caption'}
      color={isToday ? 'onSurface' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {getDayOfMonth(date)}
    </AppText>
  );

  if (progress === 1) {
    return (
      <View style={[styles.mark, { backgroundColor: colors.brand }]}>
        <Icon name="check" size={16} color="onBrand" strokeWidth={2.6} />
      </View>
    );
  }
  if (kind === 'planned') {
    return (
      <ProgressRing
        label={null}
        size={MARK_SIZE}
        strokeWidth={3}
        trackColor="outlineVariant"
        progress={progress}
      >
        {dayNumber}
      </ProgressRing>
    );
  }
  return (
    <View style={styles.mark}>
      {kind === 'dayOff' ? <Icon name="palm" size={18} color="onSurfaceVariant" /> : dayNumber}
    </View>
  );
}

const styles = StyleSheet.create({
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
