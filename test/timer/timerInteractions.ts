import { act, screen } from '@testing-library/react-native';

import { ONGOING_NOTIFICATION_ID } from '../../src/domain/notifications/notificationIds';
import type { Task } from '../../src/domain/schemas';
import type { TestPhoneOptions } from '../createTestPhone';
import { pressButton } from '../interactions';
import type { TestApp } from '../renderApp';
import { renderApp } from '../renderApp';

/** Launches the app with `task` and presses its play button on Today. */
export async function renderRunningTimer(task: Task, options: TestPhoneOptions = {}) {
  const app = await renderApp({ ...options, data: { tasks: [task], ...options.data } });
  await pressButton(`Start ${task.name}`);
  return app;
}

/** Like `renderRunningTimer`, then presses Stop after `durationSec`. */
export async function renderFinishSheet(task: Task, durationSec: number) {
  const app = await renderRunningTimer(task);
  await app.spendInBackground(durationSec);
  await pressButton('Stop');
  return app;
}

export async function discardPractice(): Promise<void> {
  await pressButton('Discard');
  // The confirmation's button has the same name.
  await pressButton('Discard');
}

/** Presses a button of the running timer's ongoing notification. */
export async function pressNotificationAction(
  app: TestApp,
  action: 'pause' | 'stop',
): Promise<void> {
  const { notifier } = app.services;
  await act(() => notifier.pressAction(ONGOING_NOTIFICATION_ID, action));
}

export function getDial() {
  return screen.getByRole('timer');
}

/** Also finds a dial that is hidden behind an overlay. */
export function queryMountedDial() {
  return screen.queryByRole('timer', { includeHiddenElements: true });
}

/** The text of the Finish sheet's hours, minutes and seconds inputs. */
export function getDurationInputValues(): unknown[] {
  return ['Hours', 'Minutes', 'Seconds'].map(
    label => screen.getByLabelText(label).props.value as unknown,
  );
}

/** The sounds that the app played, each with its offset from `startMs` in seconds. */
export function listPlayedSounds(app: TestApp, startMs: number): [string, number][] {
  return app.services.alertPlayer.playedSounds.map(({ sound, atMs }) => [
    sound,
    (atMs - startMs) / 1000,
  ]);
}
