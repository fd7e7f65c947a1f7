import type { Page } from '@playwright/test';

import { buildIntervalTask, THURSDAY, TUESDAY } from '../../test/builders';
import { clickButton, clickTab, fillInput, focusInputWithKeyboard } from '../preview';
import type { ScreenState } from '../screenState';

const TABATA_DATA = {
  tasks: [
    buildIntervalTask({
      weekdays: [TUESDAY, THURSDAY],
      color: 'rose',
      icon: 'dumbbell',
      startTime: '19:30',
      rounds: 8,
      plannedMinutes: 4,
      reminderOn: true,
      prepareSec: 10,
      roundNames: ['Squats', 'Push-ups'],
    }),
  ],
};

async function openNewTask(page: Page): Promise<void> {
  await clickTab(page, 'Schedule');
  await clickButton(page, 'Add task');
}

async function openNewIntervalTask(page: Page): Promise<void> {
  await openNewTask(page);
  await fillInput(page, 'Name', 'Tabata');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('radio', { name: 'Intervals' }).click();
}

async function openTabataEditor(page: Page): Promise<void> {
  await clickTab(page, 'Schedule');
  await clickButton(page, 'Tabata on Thursday');
  await clickButton(page, /^Edit/);
}

function scrollToLastField(page: Page): Promise<void> {
  return page.getByText(/^They count toward/).scrollIntoViewIfNeeded();
}

export const TASK_EDITOR_STATES: ScreenState[] = [
  { name: 'task-editor-new', setUp: openNewTask },
  { name: 'task-editor-interval', setUp: openNewIntervalTask },
  { name: 'task-editor-edit', data: TABATA_DATA, setUp: openTabataEditor },
  {
    name: 'task-editor-keyboard',
    async setUp(page) {
      await openNewIntervalTask(page);
      await focusInputWithKeyboard(page, 'Work seconds');
    },
  },
  {
    name: 'task-editor-more-options',
    async setUp(page) {
      await openNewIntervalTask(page);
      await page.getByRole('switch', { name: 'Reminder' }).click();
      await clickButton(page, 'More options');
      await scrollToLastField(page);
    },
  },
  {
    name: 'task-editor-errors',
    async setUp(page) {
      await openNewTask(page);
      await page.getByRole('radio', { name: 'Intervals' }).click();
      await page.getByRole('switch', { name: 'Reminder' }).click();
      await fillInput(page, 'Work seconds', '2');
      await fillInput(page, 'Planned minutes', '4,5');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'task-editor-scrolled-to-error',
    async setUp(page) {
      await openNewIntervalTask(page);
      await page.getByRole('switch', { name: 'Reminder' }).click();
      await clickButton(page, 'More options');
      await scrollToLastField(page);
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'task-editor-appearance',
    async setUp(page) {
      await openNewIntervalTask(page);
      await clickButton(page, 'Colour and icon');
    },
  },
  {
    name: 'task-editor-schedule-options',
    scenario: 'sample',
    async setUp(page) {
      await openNewTask(page);
      await clickButton(page, /^Schedule, /);
    },
  },
  {
    name: 'task-editor-permission-denied',
    async setUp(page) {
      await page.evaluate(() => {
        window.rondoPreview.services.notifier.permission = 'denied';
      });
      await openNewTask(page);
      await page.getByRole('switch', { name: 'Reminder' }).click();
      await page.getByRole('button', { name: 'Open system settings' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'task-editor-unsaved-changes',
    async setUp(page) {
      await openNewIntervalTask(page);
      await clickButton(page, 'Close');
    },
  },
  {
    name: 'task-editor-delete',
    data: TABATA_DATA,
    async setUp(page) {
      await openTabataEditor(page);
      await clickButton(page, 'Delete task');
    },
  },
];
