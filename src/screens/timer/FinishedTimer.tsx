import { StyleSheet, View } from 'react-native';

import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatClock } from '../../domain/format';
import { getIntervalLengthSec } from '../../domain/intervals';
import type { TimerSession } from '../../domain/schemas';
import { getFinishedDurationSec } from '../../domain/timerReading';
import { SPACING } from '../../ui/theme/tokens';
import { TimerDial } from '../../ui/TimerDial';
import { DialCaption } from './TimerLabels';
import { TimerLayout } from './TimerLayout';
import { useTaskTimerPalette } from './useTaskTimerPalette';

/** The stopped dial behind the Finish sheet. */
export function FinishedTimer({ session }: { session: TimerSession }) {
  const palette = useTaskTimerPalette(session.taskId);
  const durationSec = getFinishedDurationSec(session);
  const clockText = formatClock(durationSec);
  const plannedSec = session.interval
    ? getIntervalLengthSec(session.interval)
    : session.plannedMinutes * SECONDS_PER_MINUTE;

  return (
    <TimerLayout palette={palette} title={session.taskName}>
      <View style={styles.top}>
        <TimerDial
          palette={palette}
          clockText={clockText}
          label={`${clockText}, finished`}
          progress={durationSec / plannedSec}
        >
          <DialCaption palette={palette} text="Finished" />
        </TimerDial>
      </View>
    </TimerLayout>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1, alignSelf: 'stretch', paddingTop: SPACING.xl },
});
