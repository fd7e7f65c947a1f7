import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates';
import type { DayPlan } from '../../domain/dayPlan';
import { getDayProgress, isDayComplete } from '../../domain/dayPlan';
import { formatInteger } from '../../domain/format';
import { calculateStreaks } from '../../domain/streaks';
import { useAppStore } from '../../hooks/useAppStore';
import { usePracticeData } from '../../hooks/usePracticeData';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Celebration } from '../../ui/Celebration';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { CORNERS, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { describeDayMinutes, describeDayProgress, getDayHeadline } from './dayTexts';
import { WeekStrip } from './WeekStrip';

const RING_SIZE = 96;
const MAX_HEADLINE_FONT_SCALE = 1.6;

interface DaySummaryCardProps {
  dayPlan: DayPlan;
  onSelectDate: (date: LocalDate) => void;
}

export function DaySummaryCard({ dayPlan, onSelectDate }: DaySummaryCardProps) {
  const { colors } = useTheme();
  const today = useAppStore(state => state.today);
  const isLargeText = useIsLargeText();
  const details = (
    <>
      <AppText variant="caption" color="onSurfaceVariant">
        {describeDayMinutes(dayPlan)}
      </AppText>
      <StreakPill today={today} />
    </>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <DayRing dayPlan={dayPlan} today={today} />
        <View style={styles.texts}>
          <AppText variant="subheading" maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}>
            {getDayHeadline(dayPlan, today)}
          </AppText>
          {!isLargeText && details}
        </View>
      </View>
      {isLargeText && <View style={styles.detailsBelow}>{details}</View>}
      <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />
      <WeekStrip selectedDate={dayPlan.date} onSelectDate={onSelectDate} />
    </Card>
  );
}

function DayRing({ dayPlan, today }: { dayPlan: DayPlan; today: LocalDate }) {
  const { date, plannedTasks, doneCount, skippedTasks } = dayPlan;
  return (
    <ProgressRing
      size={RING_SIZE}
      progress={getDayProgress(dayPlan)}
      label={describeDayProgress(dayPlan, today)}
    >
      {plannedTasks.length > 0 ? (
        <AppText variant={plannedTasks.length < 10 ? 'title' : 'heading'} maxFontSizeMultiplier={1}>
          {`${doneCount}/${plannedTasks.length}`}
        </AppText>
      ) : (
        <Icon name={skippedTasks.length > 0 ? 'palm' : 'coffee'} size={32} color="primary" />
      )}
      <Celebration key={date} isActive={isDayComplete(dayPlan)} radius={RING_SIZE * 0.75} />
    </ProgressRing>
  );
}

function StreakPill({ today }: { today: LocalDate }) {
  const { colors } = useTheme();
  const data = usePracticeData();
  const { currentStreak } = useMemo(() => calculateStreaks(data, today), [data, today]);
  if (currentStreak === 0) {
    return null;
  }
  return (
    <View style={[styles.streak, { backgroundColor: colors.streakContainer }]}>
      <Icon name="flame" size={14} color="streak" />
      <AppText variant="captionStrong" color="streak" style={styles.streakText}>
        {`${formatInteger(currentStreak)}-day streak`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 18 },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  detailsBelow: { alignItems: 'flex-start', marginTop: SPACING.sm },
  divider: { height: 1, marginTop: SPACING.lg, marginBottom: SPACING.sm },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: CORNERS.badge,
  },
  streakText: { flexShrink: 1 },
});
