import { SECONDS_PER_MINUTE } from '../../domain/dates';
import { formatClock, formatCount, formatDuration } from '../../domain/format';
import { getIntervalLengthSec } from '../../domain/intervals';
import type { IntervalConfig, Task } from '../../domain/schemas';
import { getIntervalConfig } from '../../domain/tasks';
import { TaskBadge } from '../../ui/TaskBadge';
import type { TimerPalette } from '../../ui/theme/timerPalette';
import { TimerDial } from '../../ui/TimerDial';
import { joinWithDots } from '../shared/joinWithDots';
import { LatestNoteCard } from './LatestNoteCard';
import { StartControl } from './TimerControls';
import { DialCaption, DialHeadline } from './TimerLabels';
import { TimerLayout } from './TimerLayout';
import { useTaskTimerPalette } from './useTaskTimerPalette';

/** A preview of the task's timer, before Start. */
export function IdleTimer({ task }: { task: Task }) {
  const palette = useTaskTimerPalette(task.id);
  const config = getIntervalConfig(task);

  return (
    <TimerLayout
      palette={palette}
      title={task.name}
      backKind="close"
      details={<LatestNoteCard taskId={task.id} palette={palette} />}
      footer={<StartControl task={task} palette={palette} />}
    >
      <TaskBadge color={task.color} icon={task.icon} size={48} />
      {config ? (
        <IntervalPreview config={config} palette={palette} />
      ) : (
        <PlainPreview plannedMinutes={task.plannedMinutes} palette={palette} />
      )}
    </TimerLayout>
  );
}

function PlainPreview(props: { plannedMinutes: number; palette: TimerPalette }) {
  const { plannedMinutes, palette } = props;
  const clockText = formatClock(0);
  const planText = `of ${formatDuration(plannedMinutes * SECONDS_PER_MINUTE)}`;
  return (
    <>
      <TimerDial
        palette={palette}
        clockText={clockText}
        label={`${clockText} ${planText}`}
        progress={0}
      >
        <DialCaption palette={palette} text={planText} />
      </TimerDial>
      <DialHeadline
        palette={palette}
        text="Ready when you are"
        detail="It keeps time if you leave the app"
      />
    </>
  );
}

function IntervalPreview({ config, palette }: { config: IntervalConfig; palette: TimerPalette }) {
  const { workSec, restSec, rounds, prepareSec } = config;
  const clockText = formatClock(getIntervalLengthSec(config));
  const roundsText = formatCount(rounds, 'round');
  const phaseTexts = [
    prepareSec > 0 && `Get ready ${formatClock(prepareSec)}`,
    `Work ${formatClock(workSec)}`,
    rounds > 1 && `Rest ${formatClock(restSec)}`,
  ];
  return (
    <>
      <TimerDial
        palette={palette}
        clockText={clockText}
        label={`${clockText}, ${roundsText}`}
        progress={1}
      >
        <DialCaption palette={palette} text={roundsText} isStrong />
      </TimerDial>
      <DialHeadline palette={palette} text="Ready when you are" detail={joinWithDots(phaseTexts)} />
    </>
  );
}
