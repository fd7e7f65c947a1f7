import type { Page } from '@playwright/test';

import { buildEvent, buildTask, THURSDAY } from '../../test/builders';
import { clickButton, clickTab } from '../preview';
import type { ScreenState } from '../screenState';

const ONE_ENTRY = {
  tasks: [buildTask()],
  events: [buildEvent()],
  awards: [{ code: 'first_practice', earnedAt: '2027-01-11T08:30:00.000Z' }],
};

async function openStatistics(page: Page, range?: string, task?: string): Promise<void> {
  await clickTab(page, 'Statistics');
  for (const [name, label] of Object.entries({ Range: range, Task: task })) {
    if (label) {
      await page.getByRole('combobox', { name }).selectOption({ label });
    }
  }
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}

async function openAwards(page: Page): Promise<void> {
  await openStatistics(page);
  await clickButton(page, 'Awards');
}

export const STATISTICS_STATES: ScreenState[] = [
  { name: 'statistics-no-data', setUp: page => openStatistics(page) },
  {
    name: 'statistics-one-point',
    data: ONE_ENTRY,
    setUp: page => openStatistics(page, 'All time'),
  },
  {
    name: 'statistics-empty-range',
    data: ONE_ENTRY,
    localTime: '2027-01-28 16:00',
    setUp: page => openStatistics(page, '7 days'),
  },
  { name: 'statistics-7-days', scenario: 'sample', setUp: page => openStatistics(page, '7 days') },
  { name: 'statistics-30-days', scenario: 'sample', setUp: page => openStatistics(page) },
  { name: 'statistics-1-year', scenario: 'sample', setUp: page => openStatistics(page, '1 year') },
  {
    name: 'statistics-decade',
    scenario: 'decade',
    setUp: page => openStatistics(page, 'All time'),
  },
  {
    name: 'statistics-one-task',
    scenario: 'sample',
    setUp: page => openStatistics(page, '30 days', 'Guitar'),
  },
  {
    name: 'statistics-selected-point',
    scenario: 'sample',
    async setUp(page) {
      await openStatistics(page);
      await scrollToHeading(page, 'Daily minutes');
      await page.getByTestId('chart-plot').click();
    },
  },
  {
    name: 'statistics-by-task-decade',
    scenario: 'decade',
    async setUp(page) {
      await openStatistics(page, '1 year');
      await scrollToHeading(page, 'Toward 10,000 h');
    },
  },
  { name: 'awards-locked', setUp: openAwards },
  { name: 'awards-earned', scenario: 'sample', setUp: openAwards },
  { name: 'awards-decade', scenario: 'decade', setUp: openAwards },
  {
    name: 'awards-explanation-locked',
    data: ONE_ENTRY,
    async setUp(page) {
      await openAwards(page);
      await clickButton(page, /^7-day streak/);
    },
  },
  {
    name: 'awards-explanation-earned',
    data: ONE_ENTRY,
    async setUp(page) {
      await openAwards(page);
      await clickButton(page, /^First practice/);
    },
  },
  {
    name: 'awards-toast',
    data: { tasks: [buildTask({ weekdays: [THURSDAY] })] },
    setUp: page => page.getByRole('checkbox', { name: 'Guitar done' }).click(),
  },
];
