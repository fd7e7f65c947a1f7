import { StyleSheet, View } from 'react-native';

import type { Task, TimerSession } from '../../domain/schemas';
import { useAppStore } from '../../hooks/useAppStore';
import { IconButton } from '../../ui/IconButton';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { SPACING } from '../../ui/theme/tokens';
import { TimerButton } from './TimerButton';

interface SessionControlProps {
  session: TimerSession;
  palette: TimerPalette;
}

export function StartControl({ task, palette }: { task: Task; palette: TimerPalette }) {
  const startTimer = useAppStore(state => state.startTimer);
  return (
    <View style={styles.row}>
      <TimerButton
        palette={palette}
        variant="primary"
        icon="play"
        label="Start"
        onPress={() => startTimer(task.id)}
      />
    </View>
  );
}

export function SessionControls({ session, palette }: SessionControlProps) {
  const pauseTimer = useAppStore(state => state.pauseTimer);
  const resumeTimer = useAppStore(state => state.resumeTimer);
  const stopTimer = useAppStore(state => state.stopTimer);
  const skipTimerPhase = useAppStore(state => state.skipTimerPhase);
  const isPaused = session.state === 'paused';

  return (
    <View style={styles.row}>
      <TimerButton
        palette={palette}
        variant={session.interval ? 'round' : 'secondary'}
        icon="square"
        label="Stop"
        onPress={stopTimer}
      />
      <TimerButton
        palette={palette}
        variant="primary"
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={isPaused ? resumeTimer : pauseTimer}
      />
      {session.interval && (
        <TimerButton
          palette={palette}
          variant="round"
          icon="skip-forward"
          label="Skip"
          onPress={skipTimerPhase}
        />
      )}
    </View>
  );
}

/** Renders nothing for a task whose sound is off. */
export function MuteButton({ session, palette }: SessionControlProps) {
  const toggleTimerMute = useAppStore(state => state.toggleTimerMute);
  return (
    session.sound && (
      <IconButton
        variant="plain"
        icon={session.muted ? 'volume-off' : 'volume'}
        label={session.muted ? 'Unmute' : 'Mute'}
        color={palette.text}
        onPress={toggleTimerMute}
      />
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
