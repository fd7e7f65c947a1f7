import { buildIntervalTask, buildTask } from '../../test/builders';
import { buildSession } from '../../test/timer/buildSession';
import { finishSession, skipPhase } from './timer';
import {
  formatSessionClock,
  getClockSec,
  getIntervalReading,
  getTickDelayMs,
  listRoundProgress,
} from './timerReading';

const START_MS = Date.parse('2027-01-11T09:00:00.250Z');
const CONFIG = { workSec: 20, restSec: 10, rounds: 3, prepareSec: 5, roundNames: [] };
const PLAIN = buildSession(buildTask(), START_MS);
const INTERVAL = buildSession(buildIntervalTask(CONFIG), START_MS);

test('the clock is negative during get-ready', () => {
  expect(getClockSec(INTERVAL, START_MS + 1500)).toBe(-4);
});

test('a tick is due at the next whole second since Start', () => {
  expect(getTickDelayMs(PLAIN, START_MS + 1300)).toBe(700);
});

test.each([
  ['get-ready', 1300],
  ['work', 7300],
])('the first tick after skipping %s is a full second later', (_phase, offsetMs) => {
  const skipMs = START_MS + offsetMs;
  expect(getTickDelayMs(skipPhase(INTERVAL, skipMs), skipMs)).toBe(1000);
});

test('get-ready counts down and leaves the totals untouched', () => {
  expect(getIntervalReading(CONFIG, -4)).toMatchObject({
    phase: { kind: 'prepare' },
    nextPhase: { kind: 'work', round: 1 },
    phaseLeftSec: 4,
    doneSec: 0,
    leftSec: 80,
  });
});

test('the last round has no next phase', () => {
  expect(getIntervalReading(CONFIG, 60).nextPhase).toBeNull();
});

test('the progress of a round includes its rest', () => {
  expect(listRoundProgress(CONFIG, 45)).toEqual([1, 0.5, 0]);
});

test('the last round is complete at the end of its work', () => {
  expect(listRoundProgress(CONFIG, 80)).toEqual([1, 1, 1]);
});

test('the clock of an interval session is the phase countdown', () => {
  expect(formatSessionClock(INTERVAL, 6)).toBe('0:14');
});

test('the clock of a finished session is its duration', () => {
  expect(formatSessionClock(finishSession(INTERVAL, START_MS + 50_000), 45)).toBe('0:45');
});
