import { buildIntervalTask, buildTask } from '../../test/builders';
import { buildSession } from '../../test/timer/buildSession';
import {
  createSessionEvent,
  finishSession,
  finishSessionIfEnded,
  getElapsedSec,
  getInstantAtPosition,
  getIntervalPosition,
  getPracticeSec,
  pauseSession,
  resumeSession,
  skipPhase,
} from './timer';

const START_MS = Date.parse('2027-01-11T23:50:00+01:00');
const toMs = (offsetSec: number) => START_MS + offsetSec * 1000;

const PLAIN = buildSession(buildTask(), START_MS);
const INTERVAL = buildSession(buildIntervalTask(), START_MS);
const WITH_GET_READY = buildSession(buildIntervalTask({ prepareSec: 10 }), START_MS);

describe('elapsed time', () => {
  test('is the time since Start', () => {
    expect(getElapsedSec(PLAIN, toMs(12.5))).toBe(12.5);
  });

  test('does not grow while paused', () => {
    expect(getElapsedSec(pauseSession(PLAIN, toMs(10)), toMs(500))).toBe(10);
  });

  test('continues from the pause after Resume', () => {
    const session = resumeSession(pauseSession(PLAIN, toMs(10)), toMs(100));
    expect(getElapsedSec(session, toMs(105))).toBe(15);
  });

  test('keeps fractions of a second over many pauses', () => {
    let session = PLAIN;
    for (let second = 0; second < 100; second += 1) {
      session = resumeSession(pauseSession(session, toMs(second + 0.1)), toMs(second + 1));
    }
    expect(session.accumulatedSec).toBe(10);
  });

  test('is not negative when the clock is set back', () => {
    expect(getElapsedSec(PLAIN, toMs(-3600))).toBe(0);
  });

  test('stops at the end of the last round', () => {
    expect(getElapsedSec(INTERVAL, toMs(3600))).toBe(80);
  });
});

describe('practice time', () => {
  test('is zero during get-ready', () => {
    expect(getPracticeSec(WITH_GET_READY, toMs(6))).toBe(0);
  });

  test('includes rest and excludes get-ready', () => {
    expect(getPracticeSec(WITH_GET_READY, toMs(45))).toBe(35);
  });
});

describe('the interval position', () => {
  test('is null for a plain timer', () => {
    expect(getIntervalPosition(PLAIN, toMs(5))).toBeNull();
  });

  test.each([
    [0, 'work', 1],
    [19.999, 'work', 1],
    [20, 'rest', 1],
    [30, 'work', 2],
    [80, 'work', 3],
  ])('at %d s is %s of round %d', (offsetSec, kind, round) => {
    expect(getIntervalPosition(INTERVAL, toMs(offsetSec))?.phase).toMatchObject({ kind, round });
  });

  test('is reached later by the length of a pause', () => {
    const session = resumeSession(pauseSession(INTERVAL, toMs(5)), toMs(65));
    expect(getInstantAtPosition(session, 20)).toBe(toMs(80));
  });

  test('has no instant while paused', () => {
    expect(getInstantAtPosition(pauseSession(INTERVAL, toMs(5)), 20)).toBeNull();
  });
});

describe('a transition that does not apply returns the same session', () => {
  const paused = pauseSession(INTERVAL, toMs(10));
  const finished = finishSession(INTERVAL, toMs(10));

  test.each([
    ['Pause while paused', pauseSession, paused],
    ['Resume while running', resumeSession, INTERVAL],
    ['Resume after Stop', resumeSession, finished],
    ['Stop after Stop', finishSession, finished],
    ['Skip after Stop', skipPhase, finished],
    ['Skip in a plain timer', skipPhase, PLAIN],
  ])('%s', (_title, transition, session) => {
    expect(transition(session, toMs(20))).toBe(session);
  });
});

describe('finishSessionIfEnded', () => {
  const longSession = buildSession(
    buildIntervalTask({ workSec: 300, restSec: 5, rounds: 99 }),
    START_MS,
  );

  test.each([
    [30_189.999, 'running'],
    [30_190, 'finished'],
  ])('leaves 300 s / 5 s × 99 at %d s %s', (offsetSec, expectedState) => {
    expect(finishSessionIfEnded(longSession, toMs(offsetSec)).state).toBe(expectedState);
  });

  test('never finishes a plain timer', () => {
    expect(finishSessionIfEnded(PLAIN, toMs(200_000)).state).toBe('running');
  });
});

describe('skipPhase', () => {
  test('moves to the start of the next phase', () => {
    const session = skipPhase(INTERVAL, toMs(7.3));
    expect(getIntervalPosition(session, toMs(7.3))).toMatchObject({
      phase: { kind: 'rest' },
      positionSec: 20,
    });
  });

  test('leaves the skipped time out of the practice time', () => {
    expect(getPracticeSec(skipPhase(INTERVAL, toMs(7)), toMs(3600))).toBe(67);
  });

  test('keeps the full practice time when get-ready is skipped', () => {
    expect(getPracticeSec(skipPhase(WITH_GET_READY, toMs(2.7)), toMs(3600))).toBe(80);
  });

  test('keeps a paused session paused', () => {
    const session = skipPhase(pauseSession(INTERVAL, toMs(7)), toMs(9));
    expect(session).toMatchObject({ state: 'paused', phase: 'rest' });
  });

  test('finishes the session in the last round', () => {
    expect(skipPhase(INTERVAL, toMs(65.4)).state).toBe('finished');
  });
});

test('the event is dated by the start of its session', () => {
  const details = { durationSec: 1800, repetitions: null, note: null };
  expect(createSessionEvent(finishSession(PLAIN, toMs(1800)), details)).toMatchObject({
    date: '2027-01-11',
    source: 'timer',
    completed: true,
  });
});
