import type { AwardCode, AwardDefinition, AwardStatus } from '../../domain/awards';
import { formatDate, formatInteger } from '../../domain/format';
import { toLocalDate } from '../../domain/timeZones';
import type { BadgeAppearance } from '../../ui/TaskBadge';

export const AWARD_APPEARANCES: Record<AwardCode, BadgeAppearance> = {
  first_practice: { icon: 'sprout', color: 'green' },
  streak_7: { icon: 'flame', color: 'amber' },
  streak_30: { icon: 'flame', color: 'rose' },
  occasions_10: { icon: 'circle-check', color: 'teal' },
  occasions_100: { icon: 'medal', color: 'sky' },
  occasions_1000: { icon: 'crown', color: 'amber' },
  hours_10: { icon: 'clock', color: 'indigo' },
  hours_100: { icon: 'hourglass', color: 'violet' },
  hours_1000: { icon: 'gem', color: 'teal' },
  repetitions_1000: { icon: 'repeat', color: 'rose' },
  streak_100: { icon: 'zap', color: 'indigo' },
  streak_365: { icon: 'trophy', color: 'amber' },
};

/** How the award is earned. */
export function describeAwardRule({ metric, target }: AwardDefinition): string {
  const count = formatInteger(target);
  switch (metric) {
    case 'events':
      return 'Tick a task, save a timer or add an entry for the first time.';
    case 'streak':
      return `Finish everything you planned on ${count} days in a row. Rest days and days off never break a streak, and your longest one counts.`;
    case 'occasions':
      return `Practise ${count} times. Every task counts.`;
    case 'taskHours':
      return `Practise one task for ${count} hours. Hours from before Rondo do not count.`;
    case 'taskRepetitions':
      return `Count ${count} repetitions of one task.`;
  }
}

/** "3 Mar 2026" for an earned award, "12 of 30" for a locked one. */
export function formatAwardState(award: AwardStatus, timeZone: string): string {
  return award.earnedAt === null
    ? `${formatInteger(award.progress)} of ${formatInteger(award.target)}`
    : formatDate(toLocalDate(Date.parse(award.earnedAt), timeZone), 'short');
}
