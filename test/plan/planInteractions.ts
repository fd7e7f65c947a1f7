/** Actions and queries for the Schedule tab and the task editor. */
import { screen } from '@testing-library/react-native';

import type { TestPhoneOptions } from '../createTestPhone';
import { openTab, pressButton, pressControl, typeText } from '../interactions';
import type { TestApp } from '../renderApp';
import { renderApp } from '../renderApp';

export async function renderSchedule(data?: TestPhoneOptions['data']): Promise<TestApp> {
  const app = await renderApp({ data });
  await openTab('Schedule');
  return app;
}

export async function restartOnSchedule(app: TestApp): Promise<void> {
  await app.restart();
  await openTab('Schedule');
}

export async function chooseMenuOption(name: string): Promise<void> {
  await pressButton('Schedule options');
  await pressButton(name);
}

/** Opens the editor from the Schedule tab and fills in the required fields. */
export async function beginNewTask(name: string, weekdayNames = ['Monday']): Promise<void> {
  await pressButton('Add task');
  await typeText('Name', name);
  for (const weekdayName of weekdayNames) {
    await pressControl('checkbox', weekdayName);
  }
}

/** Opens the editor from the Schedule tab, through the task's detail screen. */
export async function openTaskEditor(name: string, weekdayName = 'Monday'): Promise<void> {
  await pressControl('radio', new RegExp(`^${weekdayName}, `));
  await pressButton(`${name} on ${weekdayName}`);
  await pressButton(/^Edit/);
}

/** The accessible names of the week view's tiles, column by column. */
export function listTileNames(): string[] {
  return screen
    .queryAllByRole('button', { name: / on \w+day$/ })
    .map(tile => String(tile.props.accessibilityLabel));
}

export function findTaskNamed(app: TestApp, name: string) {
  return app.getState().data.tasks.find(task => task.name === name);
}

export function listReminders(app: TestApp) {
  return app.services.notifier.listPending().filter(({ trigger }) => trigger.kind === 'reminder');
}
