import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatClock, formatDuration } from '../../domain/format';
import type { TimerSession } from '../../domain/schemas';
import { useSessionClock, useSessionClockSelector } from '../../hooks/useSessionClock';
import { ProgressBar } from '../../ui/ProgressBar';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { getPhasePalette } from '../../ui/theme/timerPalette';
import { TimerDial } from '../../ui/TimerDial';
import { LatestNoteCard } from './LatestNoteCard';
import { RepetitionCounter } from './RepetitionCounter';
import { MuteButton, SessionControls } from './TimerControls';
import { CaptionedBar, DialCaption, StatusPill } from './TimerLabels';
import { TimerLayout } from './TimerLayout';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useTaskTimerPalette } from './useTaskTimerPalette';

interface ClockPartProps {
  session: TimerSession;
  plannedSec: number;
  palette: TimerPalette;
}

/** Only its dial and its bar re-render each second. */
export function PlainTimer({ session }: { session: TimerSession }) {
  const plannedSec = session.plannedMinutes * SECONDS_PER_MINUTE;
  const isPlanReached = useSessionClockSelector(session, clockSec => clockSec >= plannedSec);
  const isPaused = session.state === 'paused';
  const taskPalette = useTaskTimerPalette(session.taskId);
  const palette = isPaused ? getPhasePalette('paused') : taskPalette;
  const runningMessage = isPlanReached ? 'Planned time reached' : 'Timer running';
  useAnnouncement(isPaused ? 'Paused' : runningMessage);

  return (
    <TimerLayout
      palette={palette}
      title={session.taskName}
      actions={<MuteButton session={session} palette={palette} />}
      details={
        <>
          <PlanProgress session={session} plannedSec={plannedSec} palette={palette} />
          <LatestNoteCard taskId={session.taskId} palette={palette} />
        </>
      }
      footer={<SessionControls session={session} palette={palette} />}
    >
      <ElapsedDial session={session} plannedSec={plannedSec} palette={palette} />
      <RepetitionCounter repetitionCount={session.repetitions} palette={palette} />
    </TimerLayout>
  );
}

function ElapsedDial({ session, plannedSec, palette }: ClockPartProps) {
  const elapsedSec = useSessionClock(session);
  const isPaused = session.state === 'paused';
  const clockText = formatClock(elapsedSec);
  const planText = `of ${formatDuration(plannedSec)}`;

  return (
    <TimerDial
      palette={palette}
      clockText={clockText}
      label={`${clockText} ${planText}${isPaused ? ', paused' : ''}`}
      progress={elapsedSec / plannedSec}
    >
      {isPaused ? (
        <StatusPill palette={palette} text="Paused" isInDial />
      ) : (
        <DialCaption palette={palette} text={planText} />
      )}
    </TimerDial>
  );
}

function PlanProgress({ session, plannedSec, palette }: ClockPartProps) {
  const elapsedSec = useSessionClock(session);
  const leftSec = plannedSec - elapsedSec;
  const captions =
    leftSec > 0
      ? {
          startText: `${Math.floor((elapsedSec * 100) / plannedSec)}% of plan`,
          endText: `${formatClock(leftSec)} left`,
        }
      : { startText: 'Plan reached', endText: `${formatClock(elapsedSec - plannedSec)} extra` };

  return (
    <CaptionedBar palette={palette} {...captions}>
      <ProgressBar
        label="Progress toward the planned time"
        progress={elapsedSec / plannedSec}
        color={palette.accent}
        trackColor={palette.track}
      />
    </CaptionedBar>
  );
}
