import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildTask } from '../builders';
import { pressButton } from '../interactions';
import { testOnAndroid, testOnIos } from '../platformTests';
import type { TestApp } from '../renderApp';
import { renderFinishSheet } from './timerInteractions';

const GUITAR = buildTask();

function pressBackButton(app: TestApp) {
  return app.run(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function tapReminder(app: TestApp) {
  return app.run(() => app.services.notifier.emit({ type: 'reminderPress', taskId: GUITAR.id }));
}

testOnIos('the escape gesture on the Finish sheet asks before discarding', async () => {
  await renderFinishSheet(GUITAR, 60);

  fireEvent(screen.getByText('Nice work'), 'accessibilityEscape');

  expect(screen.getByText('Discard this practice?')).toBeOnTheScreen();
});

testOnAndroid('the back button on the Finish sheet asks before discarding', async () => {
  const app = await renderFinishSheet(GUITAR, 60);

  await pressBackButton(app);

  expect(screen.getByText('Discard this practice?')).toBeOnTheScreen();
});

testOnAndroid('the back button closes a screen that covers an open sheet', async () => {
  const app = await renderFinishSheet(GUITAR, 60);
  await tapReminder(app);

  await pressBackButton(app);

  expect(screen.getByText('Nice work')).toBeOnTheScreen();
});

testOnAndroid('the back button closes a screen that covers an open dialog', async () => {
  const app = await renderFinishSheet(GUITAR, 60);
  await pressButton('Discard');
  await tapReminder(app);

  await pressBackButton(app);

  expect(screen.getByText('Discard this practice?')).toBeOnTheScreen();
});
