import type { Page } from '@playwright/test';

import type { Task, TimerSession } from '../../src/domain/schemas';
import { finishSession, pauseSession } from '../../src/domain/timer';
import { buildEvent, buildIntervalTask, buildTask, THURSDAY } from '../../test/builders';
import { buildSession } from '../../test/timer/buildSession';
import { clickButton, fillInput, focusInputWithKeyboard } from '../preview';
import type { ScreenState } from '../screenState';

/** The preview's default launch time. */
const NOW_MS = Date.parse('2027-01-14T16:00:00+01:00');

const GUITAR = buildTask({ weekdays: [THURSDAY] });
const TABATA = buildIntervalTask({
  weekdays: [THURSDAY],
  plannedMinutes: 4,
  color: 'rose',
  icon: 'dumbbell',
  rounds: 8,
  prepareSec: 10,
  roundNames: ['Squats', 'Burpees', 'Mountain climbers', 'Push-ups'],
});
const LONG_CIRCUIT = buildIntervalTask({
  name: 'Conditioning circuit for the spring half marathon, weeks 1–6',
  workSec: 3600,
  rounds: 99,
  roundNames: ['Single-leg Romanian deadlift, left side'],
});
const DATA = {
  tasks: [GUITAR, TABATA, LONG_CIRCUIT],
  events: [buildEvent({ date: '2027-01-13', note: 'Bridge still rushes at 96 bpm. Start at 80.' })],
};

interface SessionStateOptions {
  task: Task;
  elapsedSec: number;
  transition?: (session: TimerSession, nowMs: number) => TimerSession;
  setUp?: (page: Page) => Promise<void>;
}

/** Launches with a stored session and holds its clock at `elapsedSec`. */
function createSessionState(name: string, options: SessionStateOptions): ScreenState {
  const { task, elapsedSec, transition, setUp } = options;
  const session = { ...buildSession(task, NOW_MS - elapsedSec * 1000), repetitions: 14 };
  return {
    name,
    data: { ...DATA, session: transition?.(session, NOW_MS) ?? session },
    async setUp(page) {
      await page.clock.setFixedTime(NOW_MS);
      await page.clock.runFor(1000);
      await setUp?.(page);
    },
  };
}

const openTaskPicker = (page: Page) => clickButton(page, 'Start a timer');
const minimizeTimer = (page: Page) => clickButton(page, 'Minimise');

function denyNotifications(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { services, store } = window.rondoPreview;
    services.notifier.permission = 'denied';
    return store.getState().reconcileNotifications();
  });
}

function createIdleState(name: string, task: Task): ScreenState {
  return {
    name,
    data: DATA,
    async setUp(page) {
      await openTaskPicker(page);
      await page.getByRole('dialog').getByRole('button', { name: task.name }).click();
    },
  };
}

const RUNNING_GUITAR = { task: GUITAR, elapsedSec: 768 };
const FINISHED_GUITAR = { task: GUITAR, elapsedSec: 1930, transition: finishSession };

export const TIMER_STATES: ScreenState[] = [
  { name: 'timer-picker', scenario: 'sample', setUp: openTaskPicker },
  { name: 'timer-picker-empty', setUp: openTaskPicker },
  createIdleState('timer-idle-plain', GUITAR),
  createIdleState('timer-idle-interval', TABATA),
  createSessionState('timer-get-ready', { task: TABATA, elapsedSec: 2 }),
  createSessionState('timer-work', { task: TABATA, elapsedSec: 76 }),
  createSessionState('timer-rest', { task: TABATA, elapsedSec: 93 }),
  createSessionState('timer-countdown', { task: TABATA, elapsedSec: 87 }),
  createSessionState('timer-many-rounds', { task: LONG_CIRCUIT, elapsedSec: 3610 * 40 }),
  createSessionState('timer-paused-interval', {
    task: TABATA,
    elapsedSec: 76,
    transition: pauseSession,
  }),
  createSessionState('timer-notifications-off', {
    task: TABATA,
    elapsedSec: 76,
    setUp: denyNotifications,
  }),
  createSessionState('timer-last-note', {
    ...RUNNING_GUITAR,
    setUp: page => clickButton(page, /^Last note/),
  }),
  createSessionState('timer-plain', RUNNING_GUITAR),
  createSessionState('timer-paused-plain', { ...RUNNING_GUITAR, transition: pauseSession }),
  createSessionState('timer-past-plan', { task: GUITAR, elapsedSec: 1930 }),
  createSessionState('timer-over-an-hour', { task: GUITAR, elapsedSec: 4523 }),
  createSessionState('timer-minimised', { task: GUITAR, elapsedSec: 4523, setUp: minimizeTimer }),
  createSessionState('timer-minimised-paused', {
    ...RUNNING_GUITAR,
    transition: pauseSession,
    setUp: minimizeTimer,
  }),
  createSessionState('timer-another-running', {
    ...RUNNING_GUITAR,
    async setUp(page) {
      await minimizeTimer(page);
      await clickButton(page, 'Start Tabata');
    },
  }),
  createSessionState('timer-finish', {
    ...FINISHED_GUITAR,
    setUp: page => fillInput(page, 'Note', 'Chorus clean'),
  }),
  createSessionState('timer-finish-keyboard', {
    ...FINISHED_GUITAR,
    setUp: page => focusInputWithKeyboard(page, 'Note'),
  }),
  createSessionState('timer-finish-errors', {
    ...FINISHED_GUITAR,
    async setUp(page) {
      await fillInput(page, 'Hours', '24');
      await fillInput(page, 'Repetitions', '4,5');
      await clickButton(page, 'Save');
    },
  }),
  createSessionState('timer-finish-discard', {
    ...FINISHED_GUITAR,
    setUp: page => clickButton(page, 'Discard'),
  }),
  createSessionState('timer-finish-forgotten', { ...FINISHED_GUITAR, elapsedSec: 30 * 3600 }),
];
