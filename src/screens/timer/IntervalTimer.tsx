import { formatClock } from '../../domain/format';
import type { IntervalPhase } from '../../domain/intervals';
import type { IntervalConfig, TimerSession } from '../../domain/schemas';
import { getIntervalReading } from '../../domain/timerReading';
import { useSessionClock, useSessionClockSelector } from '../../hooks/useSessionClock';
import type { PhaseColorName, TimerPalette } from '../../ui/theme/timerPalette';
import { getPhasePalette } from '../../ui/theme/timerPalette';
import { TimerDial } from '../../ui/TimerDial';
import {
  describePhase,
  formatNextPhase,
  formatPhaseHeadline,
  formatPhaseName,
  PHASE_NAMES,
} from './phaseText';
import { RoundsProgress } from './RoundsProgress';
import { MuteButton, SessionControls } from './TimerControls';
import { DialCaption, DialHeadline, StatusPill } from './TimerLabels';
import { TimerLayout } from './TimerLayout';
import { useAnnouncement } from '../../ui/useAnnouncement';

const COUNTDOWN_SEC = 3;
const PHASE_COLOR_NAMES: Record<IntervalPhase['kind'], PhaseColorName> = {
  prepare: 'getReady',
  work: 'work',
  rest: 'rest',
};

interface IntervalTimerProps {
  session: TimerSession;
  config: IntervalConfig;
}

type ClockPartProps = IntervalTimerProps & { palette: TimerPalette };

/** Re-renders at each phase change. Only its dial and its bar re-render each second. */
export function IntervalTimer({ session, config }: IntervalTimerProps) {
  const phaseStartSec = useSessionClockSelector(
    session,
    clockSec => getIntervalReading(config, clockSec).phase.startSec,
  );
  const { phase, nextPhase } = getIntervalReading(config, phaseStartSec);
  const isPaused = session.state === 'paused';
  const palette = getPhasePalette(isPaused ? 'paused' : PHASE_COLOR_NAMES[phase.kind]);
  useAnnouncement(isPaused ? 'Paused' : describePhase(config, phase));

  return (
    <TimerLayout
      palette={palette}
      title={session.taskName}
      actions={<MuteButton session={session} palette={palette} />}
      footer={
        <>
          <SessionProgress session={session} config={config} palette={palette} />
          <SessionControls session={session} palette={palette} />
        </>
      }
    >
      <StatusPill palette={palette} text={isPaused ? 'Paused' : PHASE_NAMES[phase.kind]} />
      <PhaseDial session={session} config={config} palette={palette} />
      <DialHeadline
        palette={palette}
        text={isPaused ? formatPhaseName(config, phase) : formatPhaseHeadline(config, phase)}
        detail={formatNextPhase(config, nextPhase)}
      />
    </TimerLayout>
  );
}

function PhaseDial({ session, config, palette }: ClockPartProps) {
  const clockSec = useSessionClock(session);
  const { phase, phaseLeftSec } = getIntervalReading(config, clockSec);
  const isCountdown =
    session.state === 'running' && phaseLeftSec <= COUNTDOWN_SEC && phaseLeftSec > 0;

  return (
    <TimerDial
      palette={palette}
      clockText={isCountdown ? String(phaseLeftSec) : formatClock(phaseLeftSec)}
      label={`${describePhase(config, phase)}, ${formatClock(phaseLeftSec)} left`}
      progress={phaseLeftSec / (phase.endSec - phase.startSec)}
      ringKey={String(phase.startSec)}
      isCountdown={isCountdown}
    >
      <DialCaption palette={palette} text={`Round ${phase.round}/${config.rounds}`} isStrong />
    </TimerDial>
  );
}

function SessionProgress({ session, config, palette }: ClockPartProps) {
  const clockSec = useSessionClock(session);
  return <RoundsProgress config={config} clockSec={clockSec} palette={palette} />;
}
