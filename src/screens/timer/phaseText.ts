import { formatClock } from '../../domain/format';
import type { IntervalPhase } from '../../domain/intervals';
import { getRoundName } from '../../domain/intervals';
import type { IntervalConfig } from '../../domain/schemas';

export const PHASE_NAMES: Record<IntervalPhase['kind'], string> = {
  prepare: 'Get ready',
  work: 'Work',
  rest: 'Rest',
};

function getWorkName(config: IntervalConfig, phase: IntervalPhase): string | null {
  return phase.kind === 'work' ? getRoundName(config, phase.round) : null;
}

/** The round's name during named work; otherwise the name of the phase. */
export function formatPhaseName(config: IntervalConfig, phase: IntervalPhase): string {
  return getWorkName(config, phase) ?? PHASE_NAMES[phase.kind];
}

/** The round's name during named work; otherwise a short instruction. */
export function formatPhaseHeadline(config: IntervalConfig, phase: IntervalPhase): string {
  const instructions = {
    prepare: 'Starting soon',
    work: phase.round === config.rounds ? 'Last round' : 'Keep going',
    rest: 'Breathe',
  };
  return getWorkName(config, phase) ?? instructions[phase.kind];
}

/** "Next: Push-ups 0:20", or "Next: Finish" during the last round. */
export function formatNextPhase(config: IntervalConfig, nextPhase: IntervalPhase | null): string {
  if (!nextPhase) {
    return 'Next: Finish';
  }
  const lengthText = formatClock(nextPhase.endSec - nextPhase.startSec);
  return `Next: ${formatPhaseName(config, nextPhase)} ${lengthText}`;
}

/** For screen readers: "Work, round 3 of 8, Push-ups". */
export function describePhase(config: IntervalConfig, phase: IntervalPhase): string {
  const roundText = phase.kind === 'prepare' ? null : `round ${phase.round} of ${config.rounds}`;
  return [PHASE_NAMES[phase.kind], roundText, getWorkName(config, phase)]
    .filter(Boolean)
    .join(', ');
}
