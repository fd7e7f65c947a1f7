import { screen } from '@testing-library/react-native';

import { buildTask } from '../builders';
import { pressButton } from '../interactions';
import type { TestApp } from '../renderApp';
import { renderApp } from '../renderApp';

function tapDisplayedNotification(app: TestApp) {
  const { notifier } = app.services;
  return app.run(() => notifier.tap(notifier.listDisplayed()[0]?.notification.id ?? ''));
}

test('a tap on a reminder opens its task', async () => {
  const app = await renderApp({
    data: { tasks: [buildTask({ startTime: '10:30', reminderOn: true })] },
  });
  await app.spendInBackground(30 * 60);

  await tapDisplayedNotification(app);

  expect(screen.getByRole('heading', { name: 'Guitar' })).toBeVisible();
});

test('a tap on the ongoing notification opens the timer', async () => {
  const app = await renderApp({ data: { tasks: [buildTask()] } });
  await pressButton('Start Guitar');
  await pressButton('Minimise');
  await app.run(() => app.phone.setForeground(false));

  await tapDisplayedNotification(app);

  expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
});
