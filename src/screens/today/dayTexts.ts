import type { LocalDate, TimeOfDay } from '../../domain/dates';
import { SECONDS_PER_MINUTE } from '../../domain/dates';
import type { DayPlan, PlannedTask } from '../../domain/dayPlan';
import { isDayComplete } from '../../domain/dayPlan';
import { formatCount, formatDuration, formatInteger } from '../../domain/format';
import { sumDurationSec } from '../../domain/summaries';
import { joinWithDots } from '../shared/joinWithDots';

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function toMinutes(totalSec: number): number {
  return Math.round(totalSec / SECONDS_PER_MINUTE);
}

/** "25 of 20 min", or "45 s of 20 min" for less than a minute. */
function formatMinutesOfPlan(practisedSec: number, plannedMinutes: number): string {
  const practised =
    practisedSec < SECONDS_PER_MINUTE
      ? formatDuration(practisedSec)
      : formatInteger(toMinutes(practisedSec));
  return `${practised} of ${formatInteger(plannedMinutes)} min`;
}

/** "19:30 · 4 min · 8 rounds", or "12:30 · 25 of 20 min" when the practised time differs. */
export function describePlannedTask(
  { task, events }: PlannedTask,
  formatTime: (time: TimeOfDay) => string,
): string {
  const practisedSec = sumDurationSec(events);
  const differsFromPlan = events.length > 0 && toMinutes(practisedSec) !== task.plannedMinutes;
  const showsRounds = task.mode === 'interval' && !differsFromPlan;
  return joinWithDots([
    task.startTime && formatTime(task.startTime),
    differsFromPlan
      ? formatMinutesOfPlan(practisedSec, task.plannedMinutes)
      : `${task.plannedMinutes} min`,
    showsRounds && task.rounds !== null && formatCount(task.rounds, 'round'),
  ]);
}

export function getDayHeadline(dayPlan: DayPlan, today: LocalDate): string {
  const { date, plannedTasks, doneCount, skippedTasks } = dayPlan;
  const remainingCount = plannedTasks.length - doneCount;
  const remaining = COUNT_WORDS[remainingCount - 1] ?? String(remainingCount);
  if (plannedTasks.length === 0) {
    return skippedTasks.length > 0 ? 'Day off' : 'Rest day';
  }
  if (isDayComplete(dayPlan)) {
    return 'All done';
  }
  if (date === today) {
    return `${remaining} to go`;
  }
  return date < today ? `${remaining} not done` : `${remaining} to do`;
}

export function describeDayMinutes({ plannedTasks }: DayPlan): string {
  if (plannedTasks.length === 0) {
    return 'Resting never breaks a streak';
  }
  const plannedMinutes = plannedTasks.reduce(
    (minutes, { task }) => minutes + task.plannedMinutes,
    0,
  );
  const practisedSec = sumDurationSec(plannedTasks.flatMap(({ events }) => events));
  return practisedSec > 0
    ? `${formatMinutesOfPlan(practisedSec, plannedMinutes)} practised`
    : `${formatInteger(plannedMinutes)} min planned`;
}

/** The text equivalent of a day's ring. */
export function describeDayProgress(dayPlan: DayPlan, today: LocalDate): string {
  const { plannedTasks, doneCount } = dayPlan;
  return plannedTasks.length > 0
    ? `${doneCount} of ${formatCount(plannedTasks.length, 'task')} done`
    : getDayHeadline(dayPlan, today);
}
