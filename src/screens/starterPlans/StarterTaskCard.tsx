import { StyleSheet, View } from 'react-native';

import { formatClock, formatCount, formatWeekdays } from '../../domain/format';
import type { IntervalConfig } from '../../domain/schemas';
import type { StarterTask } from '../../domain/starterPlans';
import { getIntervalConfig } from '../../domain/tasks';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { RowContent } from '../../ui/RowContent';
import { CORNERS, SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

function formatIntervals({ workSec, restSec, rounds }: IntervalConfig): string {
  return `${formatCount(rounds, 'round')} of ${formatClock(workSec)}, with ${formatClock(restSec)} rest`;
}

export function StarterTaskCard({ task: { fields, description } }: { task: StarterTask }) {
  const weekStart = useAppStore(state => state.data.settings.weekStart);
  const { tint, text } = useTheme().taskColors[fields.color];
  const intervals = getIntervalConfig(fields);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <RowContent
          badge={fields}
          badgeSize={40}
          title={fields.name}
          subtitle={`${formatWeekdays(fields.weekdays, weekStart)} · ${fields.plannedMinutes} min`}
        />
      </View>
      <AppText>{description}</AppText>
      {intervals && (
        <View style={[styles.intervals, { backgroundColor: tint }]}>
          <AppText variant="captionStrong" color={text}>
            {formatIntervals(intervals)}
          </AppText>
          {intervals.roundNames.length > 1 && (
            <AppText variant="caption" color={text}>
              {intervals.roundNames.join(' · ')}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  intervals: { gap: 2, padding: SPACING.md, borderRadius: CORNERS.badge },
});
