import type { AppData, PracticeData } from './appData';
import type { LocalDate } from './dates';
import { SECONDS_PER_HOUR, toTimestamp } from './dates';
import { countEvents } from './events';
import type { EarnedAward } from './schemas';
import { calculateStreaks } from './streaks';
import { getAllTimeTotalsByTask, sumTotals } from './summaries';
import type { Now } from './timeZones';

/** `taskHours` and `taskRepetitions` are the highest totals on any one task. */
export type AwardMetric = 'events' | 'streak' | 'occasions' | 'taskHours' | 'taskRepetitions';

export const AWARD_DEFINITIONS = [
  { code: 'first_practice', title: 'First practice', metric: 'events', target: 1 },
  { code: 'streak_7', title: '7-day streak', metric: 'streak', target: 7 },
  { code: 'streak_30', title: '30-day streak', metric: 'streak', target: 30 },
  { code: 'occasions_10', title: '10 occasions', metric: 'occasions', target: 10 },
  { code: 'occasions_100', title: '100 occasions', metric: 'occasions', target: 100 },
  { code: 'occasions_1000', title: '1,000 occasions', metric: 'occasions', target: 1000 },
  { code: 'hours_10', title: '10 hours', metric: 'taskHours', target: 10 },
  { code: 'hours_100', title: '100 hours', metric: 'taskHours', target: 100 },
  { code: 'hours_1000', title: '1,000 hours', metric: 'taskHours', target: 1000 },
  { code: 'repetitions_1000', title: '1,000 reps', metric: 'taskRepetitions', target: 1000 },
  { code: 'streak_100', title: '100-day streak', metric: 'streak', target: 100 },
  { code: 'streak_365', title: '365-day streak', metric: 'streak', target: 365 },
] as const satisfies { code: string; title: string; metric: AwardMetric; target: number }[];

export type AwardDefinition = (typeof AWARD_DEFINITIONS)[number];
export type AwardCode = AwardDefinition['code'];

export type AwardStatus = AwardDefinition & {
  earnedAt: string | null;
  /** 0..target, in the unit of the metric. An earned award stays at its target. */
  progress: number;
};

type AwardData = PracticeData & Pick<AppData, 'awards'>;

function measureAwardMetrics(data: PracticeData, today: LocalDate): Record<AwardMetric, number> {
  const taskTotals = Array.from(getAllTimeTotalsByTask(data.eventsByMonth).values());
  const highestTaskSec = taskTotals.reduce((max, totals) => Math.max(max, totals.totalSec), 0);
  return {
    events: countEvents(data.eventsByMonth),
    streak: calculateStreaks(data, today).longestStreak,
    occasions: sumTotals(taskTotals).occasionCount,
    taskHours: Math.floor(highestTaskSec / SECONDS_PER_HOUR),
    taskRepetitions: taskTotals.reduce((max, totals) => Math.max(max, totals.repetitionCount), 0),
  };
}

/** Every award, in display order. */
export function listAwardStatuses(data: AwardData, today: LocalDate): AwardStatus[] {
  const metrics = measureAwardMetrics(data, today);
  return AWARD_DEFINITIONS.map(definition => {
    const earnedAt = data.awards.find(award => award.code === definition.code)?.earnedAt ?? null;
    const progress = earnedAt
      ? definition.target
      : Math.min(metrics[definition.metric], definition.target);
    return { ...definition, earnedAt, progress };
  });
}

/** The awards whose target is reached and that are not yet in `data.awards`. */
export function evaluateAwards(data: AwardData, now: Now): (EarnedAward & { code: AwardCode })[] {
  return listAwardStatuses(data, now.today)
    .filter(({ earnedAt, progress, target }) => earnedAt === null && progress === target)
    .map(({ code }) => ({ code, earnedAt: toTimestamp(now.nowMs) }));
}

/** The locked award with the largest share of its target; of equal ones, the first. */
export function findClosestAward(awards: AwardStatus[]): AwardStatus | undefined {
  const lockedAwards = awards.filter(award => award.earnedAt === null);
  const shares = lockedAwards.map(({ progress, target }) => progress / target);
  return lockedAwards[shares.indexOf(Math.max(...shares))];
}
