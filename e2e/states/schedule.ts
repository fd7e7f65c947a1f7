import type { Page } from '@playwright/test';

import { TASK_COLORS, TASK_ICONS } from '../../src/domain/appearance';
import { buildSchedule, buildTask, MONDAY, SATURDAY, THURSDAY } from '../../test/builders';
import { clickButton, clickTab } from '../preview';
import type { ScreenState } from '../screenState';
import { waitForAnimations } from '../screenState';

const LONG_PRESS_MS = 800;
const LONG_TASK_NAME = 'Bach Partita No. 2 in D minor, Chaconne, slowly with a drone';
const LONG_SCHEDULE_NAME = 'Conservatoire audition preparation, 2027';

const BUSY_DAY_TASKS = TASK_ICONS.slice(1, 13).map((icon, index) =>
  buildTask({
    name: `Drill ${index + 1}`,
    weekdays: index % 3 === 0 ? [MONDAY, THURSDAY] : [THURSDAY],
    startTime: `${index + 10}:00`,
    color: TASK_COLORS[index % TASK_COLORS.length],
    icon,
  }),
);

function openSchedule(page: Page): Promise<void> {
  return clickTab(page, 'Schedule');
}

async function openMenu(page: Page): Promise<void> {
  await openSchedule(page);
  await clickButton(page, 'Schedule options');
  await waitForAnimations(page);
}

async function chooseMenuOption(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

const GUITAR_DATA = { tasks: [buildTask({ weekdays: [THURSDAY] })] };

export const SCHEDULE_STATES: ScreenState[] = [
  { name: 'schedule-empty', setUp: openSchedule },
  { name: 'schedule-full-week', scenario: 'sample', setUp: openSchedule },
  { name: 'schedule-rest-day', data: { tasks: [buildTask()] }, setUp: openSchedule },
  { name: 'schedule-twelve-tasks', data: { tasks: BUSY_DAY_TASKS }, setUp: openSchedule },
  {
    name: 'schedule-long-names',
    data: {
      schedules: [buildSchedule({ name: LONG_SCHEDULE_NAME })],
      tasks: [
        buildTask({ name: LONG_TASK_NAME, weekdays: [MONDAY, THURSDAY], plannedMinutes: 595 }),
        buildTask({ name: 'W'.repeat(60), weekdays: [THURSDAY, SATURDAY], color: 'sky' }),
      ],
    },
    setUp: openSchedule,
  },
  {
    name: 'schedule-paused',
    data: { ...GUITAR_DATA, schedules: [buildSchedule({ active: false })] },
    setUp: openSchedule,
  },
  {
    name: 'schedule-all-paused',
    data: {
      ...GUITAR_DATA,
      schedules: [
        buildSchedule({ active: false }),
        buildSchedule({ id: 'holiday', name: 'Holiday', active: false }),
      ],
    },
    setUp: openSchedule,
  },
  {
    name: 'schedule-archived',
    data: {
      tasks: [
        ...GUITAR_DATA.tasks,
        buildTask({ name: 'Piano', icon: 'piano', archived: true, planRevisions: [] }),
        buildTask({ name: 'Swim', icon: 'waves', archived: true, planRevisions: [] }),
      ],
    },
    setUp: openSchedule,
  },
  {
    name: 'schedule-archive-offer',
    data: GUITAR_DATA,
    async setUp(page) {
      await openSchedule(page);
      await page
        .getByRole('button', { name: 'Guitar on Thursday' })
        .click({ delay: LONG_PRESS_MS });
    },
  },
  { name: 'schedule-menu-all', scenario: 'sample', setUp: openMenu },
  {
    name: 'schedule-menu',
    scenario: 'sample',
    async setUp(page) {
      await openMenu(page);
      await chooseMenuOption(page, 'Fitness');
    },
  },
  {
    name: 'schedule-rename',
    data: GUITAR_DATA,
    async setUp(page) {
      await openMenu(page);
      await chooseMenuOption(page, 'Rename');
    },
  },
  {
    name: 'schedule-delete',
    data: GUITAR_DATA,
    async setUp(page) {
      await openMenu(page);
      await chooseMenuOption(page, 'Delete');
    },
  },
  {
    name: 'schedule-starter-gallery',
    data: GUITAR_DATA,
    async setUp(page) {
      await openMenu(page);
      await chooseMenuOption(page, 'Browse starter plans');
    },
  },
  { name: 'schedule-starter-preview', setUp: page => clickButton(page, /^Instrument practice/) },
  {
    name: 'schedule-starter-added',
    async setUp(page) {
      await clickButton(page, /^Interval workouts/);
      await clickButton(page, 'Add to my week');
    },
  },
];
