import type { Page } from '@playwright/test';

import { buildEvent, buildIntervalTask, buildTask, MONDAY, THURSDAY } from '../../test/builders';
import { clickButton, clickTab } from '../preview';
import type { ScreenState } from '../screenState';

const LONG_NAME = 'Bach Partita No. 2 in D minor, Chaconne: bars 89 through 120';
const GUITAR = buildTask({ weekdays: [MONDAY, THURSDAY] });
const ONE_ENTRY = {
  tasks: [GUITAR],
  events: [buildEvent({ note: 'Chorus clean', repetitions: 25 })],
  awards: [{ code: 'first_practice', earnedAt: '2027-01-11T08:30:00.000Z' }],
};

/** Statistics lists every task, including archived and deleted ones. */
async function openTask(page: Page, name = 'Guitar'): Promise<void> {
  await clickTab(page, 'Statistics');
  await clickButton(page, new RegExp(`^${name}.* of 10,000 hours$`));
}

async function openTaskAndClick(page: Page, ...buttonNames: string[]): Promise<void> {
  await openTask(page);
  for (const buttonName of buttonNames) {
    await clickButton(page, buttonName);
  }
}

export const TASK_DETAIL_STATES: ScreenState[] = [
  {
    name: 'task-detail-no-history',
    data: { tasks: [buildTask({ weekdays: [MONDAY, THURSDAY], fromDate: '2027-01-14' })] },
    setUp: openTask,
  },
  { name: 'task-detail-one-entry', data: ONE_ENTRY, setUp: openTask },
  { name: 'task-detail-sample', scenario: 'sample', setUp: openTask },
  { name: 'task-detail-decade', scenario: 'decade', setUp: openTask },
  {
    name: 'task-detail-diary',
    scenario: 'sample',
    async setUp(page) {
      await openTask(page);
      await page.getByRole('heading', { name: 'Diary' }).evaluate(node => node.scrollIntoView());
    },
  },
  {
    name: 'task-detail-long-name',
    data: { tasks: [buildIntervalTask({ name: LONG_NAME, color: 'violet', priorHours: 12_000 })] },
    setUp: page => openTask(page, 'Bach'),
  },
  {
    name: 'task-detail-skipped',
    data: ONE_ENTRY,
    setUp: page => openTaskAndClick(page, 'Skip today'),
  },
  {
    name: 'task-detail-running',
    data: ONE_ENTRY,
    setUp: page => openTaskAndClick(page, 'Start', 'Minimise'),
  },
  {
    name: 'task-detail-archived',
    data: { ...ONE_ENTRY, tasks: [{ ...GUITAR, archived: true }] },
    setUp: openTask,
  },
  { name: 'task-detail-deleted', data: { events: ONE_ENTRY.events }, setUp: openTask },
  {
    name: 'task-detail-unknown',
    data: { tasks: [GUITAR] },
    async setUp(page) {
      await openTask(page);
      await page.evaluate(() => window.rondoPreview.store.getState().commitPlan({ tasks: [] }));
    },
  },
];
