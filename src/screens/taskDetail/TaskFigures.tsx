import { StyleSheet, View } from 'react-native';

import { SECONDS_PER_HOUR } from '../../domain/dates';
import {
  formatCount,
  formatHoursMinutes,
  formatInteger,
  formatPercent,
  formatPractisedHours,
} from '../../domain/format';
import type { TaskHistory } from '../../domain/taskHistory';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/FigureRow';
import { SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

/** From this total on, the minutes are dropped so that the figure fits its column. */
const WHOLE_HOURS_MIN_SEC = 100 * SECONDS_PER_HOUR;

export function TaskFigures({ history }: { history: TaskHistory }) {
  const { colors } = useTheme();
  const { totalSec, meanSec, currentStreak, longestStreak, keptShare } = history;
  const formatTotal = totalSec < WHOLE_HOURS_MIN_SEC ? formatHoursMinutes : formatPractisedHours;
  const details = [
    history.occasionCount > 0 && formatCount(history.occasionCount, 'occasion'),
    history.repetitionCount > 0 && formatCount(history.repetitionCount, 'rep'),
    longestStreak > 0 && `Longest streak ${formatInteger(longestStreak)}`,
  ].filter(detail => detail !== false);

  return (
    <Card style={styles.card}>
      <FigureRow
        figures={[
          { label: 'Total', value: formatTotal(totalSec) },
          { label: 'Mean', value: meanSec === null ? '—' : formatHoursMinutes(meanSec) },
          { label: 'Streak', value: formatInteger(currentStreak) },
          { label: 'Kept', value: keptShare === null ? '—' : formatPercent(keptShare) },
        ]}
      />
      {details.length > 0 && (
        <View style={[styles.details, { borderTopColor: colors.outlineVariant }]}>
          {details.map(detail => (
            <AppText key={detail} variant="caption" color="onSurfaceVariant" align="center">
              {detail}
            </AppText>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.sm, paddingVertical: 14 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.md,
    rowGap: 2,
    marginHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
