import { StyleSheet, View } from 'react-native';

import { formatDuration, formatHoursMinutes, formatInteger } from '../../domain/format';
import type { Statistics } from '../../domain/statistics';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { TaskBadge, type BadgeAppearance } from '../../ui/TaskBadge';
import { SPACING } from '../../ui/theme/tokens';
import { useColumnStyle } from './useColumnStyle';

interface FigureTileProps extends BadgeAppearance {
  label: string;
  value: string;
  /** Replaces `value` for screen readers, which read "1:00" as a time of day. */
  spokenValue?: string;
}

function FigureTile({ label, value, spokenValue = value, ...badge }: FigureTileProps) {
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
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
      </View>
    </Card>
  );
}

export function FigureTiles({ statistics }: { statistics: Statistics }) {
  const { totalSec, meanSec, repetitionCount, occasionCount } = statistics;
  return (
    <View style={styles.grid}>
      <FigureTile
        label="Total time"
        value={formatHoursMinutes(totalSec)}
        spokenValue={formatDuration(totalSec)}
        icon="clock"
        color="teal"
      />
      <FigureTile
        label="Mean time"
        value={meanSec === null ? '—' : formatHoursMinutes(meanSec)}
        spokenValue={meanSec === null ? 'none' : formatDuration(meanSec)}
        icon="gauge"
        color="indigo"
      />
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
});
