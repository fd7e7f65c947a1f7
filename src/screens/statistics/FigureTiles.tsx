import { StyleSheet, View } from 'react-native';

import { formatDuration, formatHoursMinutes, formatInteger } from '../../domain/format';
import type { Statistics } from '../../domain/statistics';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { TaskBadge, type BadgeAppearance } from '../../ui/TaskBadge';
import { SPACING } from '../../ui/theme/tokens';
import { useColumnStyle } from './useColumnStyle';

/** h:mm below 1,000 hours. A longer value needs the whole tile. */
const SHORT_TIME_PATTERN = /^\d+:\d\d$/;

interface FigureTileProps extends BadgeAppearance {
  label: string;
  value: string;
  unit?: string;
  /** Replaces `value` for screen readers, which read "1:00" as a time of day. */
  spokenValue?: string;
}

function FigureTile({ label, value, unit, spokenValue = value, ...badge }: FigureTileProps) {
  const columnStyle = useColumnStyle();
  return (
    <Card padding="none" style={columnStyle}>
      <View accessible role="group" aria-label={`${label}: ${spokenValue}`} style={styles.tile}>
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <TaskBadge {...badge} size={28} />
        </View>
        <View style={styles.valueRow}>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {value}
          </AppText>
          {unit !== undefined && (
            <AppText variant="captionMedium" color="onSurfaceVariant">
              {unit}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

/** The unit tells "0:20" from the minutes and seconds of an entry. */
function getTimeProps(totalSec: number | null) {
  if (totalSec === null) {
    return { value: '—', spokenValue: 'none' };
  }
  const value = formatHoursMinutes(totalSec);
  return {
    value,
    unit: SHORT_TIME_PATTERN.test(value) ? 'h' : undefined,
    spokenValue: formatDuration(totalSec),
  };
}

export function FigureTiles({ statistics }: { statistics: Statistics }) {
  const { totalSec, meanSec, repetitionCount, occasionCount } = statistics;
  return (
    <View style={styles.grid}>
      <FigureTile label="Total time" {...getTimeProps(totalSec)} icon="clock" color="teal" />
      <FigureTile label="Mean time" {...getTimeProps(meanSec)} icon="gauge" color="indigo" />
      <FigureTile
        label="Repetitions"
        value={formatInteger(repetitionCount)}
        icon="repeat"
        color="amber"
      />
      <FigureTile
        label="Occasions"
        value={formatInteger(occasionCount)}
        icon="circle-check"
        color="green"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  value: { flexShrink: 1 },
});
