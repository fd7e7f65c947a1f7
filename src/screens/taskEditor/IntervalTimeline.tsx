import { StyleSheet, View } from 'react-native';

import { formatClock } from '../../domain/format';
import { getIntervalLengthSec, listPhases } from '../../domain/intervals';
import type { IntervalConfig } from '../../domain/schemas';
import { AppText } from '../../ui/AppText';
import { SPACING } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

/** With more rounds, the gaps would be wider than the phases. */
const MAX_ROUNDS_WITH_GAPS = 16;

/** The work and rest phases to scale, with their total length. */
export function IntervalTimeline(config: Pick<IntervalConfig, 'workSec' | 'restSec' | 'rounds'>) {
  const { colors } = useTheme();
  const totalLength = formatClock(getIntervalLengthSec(config));
  const phases = listPhases({ ...config, prepareSec: 0, roundNames: [] });

  return (
    <View accessible role="img" aria-label={`Total length ${totalLength}`} style={styles.row}>
      <View style={[styles.bar, config.rounds <= MAX_ROUNDS_WITH_GAPS && styles.gaps]}>
        {phases.map(({ kind, startSec, endSec }, index) => (
          <View
            key={index}
            style={[
              styles.phase,
              {
                flexGrow: endSec - startSec,
                backgroundColor: kind === 'work' ? colors.chart : colors.outlineVariant,
              },
            ]}
          />
        ))}
      </View>
      <AppText variant="captionStrong">{totalLength}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  bar: { flex: 1, flexDirection: 'row', height: 10 },
  gaps: { gap: 2 },
  phase: { borderRadius: 3 },
});
