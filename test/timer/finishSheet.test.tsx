import { act, screen } from '@testing-library/react-native';

import { buildIntervalTask, buildTask } from '../builders';
import { openTab, pressButton, typeText } from '../interactions';
import { listSavedEvents } from '../listSavedEvents';
import {
  discardPractice,
  getDurationInputValues,
  pressNotificationAction,
  queryMountedDial,
  renderFinishSheet,
  renderRunningTimer,
} from './timerInteractions';

const GUITAR = buildTask();

test('Save stores the repetitions and the note, also after a restart', async () => {
  const app = await renderFinishSheet(GUITAR, 600);
  await typeText('Repetitions', '25');
  await typeText('Note', 'Chorus clean');
  await pressButton('Save');
  await app.restart();
  expect(listSavedEvents(app)).toMatchObject([
    { durationSec: 600, repetitions: 25, note: 'Chorus clean', source: 'timer' },
  ]);
});

test('Save returns to Today from another tab, with the task done', async () => {
  const app = await renderRunningTimer(GUITAR);
  await app.advanceClock(10);
  await pressButton('Minimise');
  await openTab('Schedule');
  await pressButton(/^Open timer/);
  await pressButton('Stop');
  await pressButton('Save');
  expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeChecked();
});

test('an edited duration is saved', async () => {
  const app = await renderFinishSheet(GUITAR, 600);
  await typeText('Minutes', '45');
  await pressButton('Save');
  expect(listSavedEvents(app)).toMatchObject([{ durationSec: 2700, repetitions: null }]);
});

test('a duration of zero is refused at the field', async () => {
  const app = await renderFinishSheet(GUITAR, 600);
  await typeText('Minutes', '0');
  await pressButton('Save');
  expect(screen.getByText('Enter a duration from 1 second to 24 hours')).toBeOnTheScreen();
  expect(listSavedEvents(app)).toEqual([]);
});

test('the sheet cannot be dismissed', async () => {
  await renderFinishSheet(GUITAR, 600);
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

test('the sheet returns after a restart', async () => {
  const app = await renderFinishSheet(GUITAR, 600);
  await app.restart(3600);
  expect(getDurationInputValues()).toEqual(['0', '10', '0']);
});

describe('Discard', () => {
  test('closes the timer and saves nothing', async () => {
    const app = await renderFinishSheet(GUITAR, 600);
    await discardPractice();
    expect(queryMountedDial()).toBeNull();
    expect(listSavedEvents(app)).toEqual([]);
  });

  test('keeps the typed note when it is not confirmed', async () => {
    await renderFinishSheet(GUITAR, 600);
    await typeText('Note', 'Chorus clean');
    await pressButton('Discard');
    await pressButton('Keep');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Chorus clean');
  });
});

describe('a session under 5 seconds', () => {
  test('closes the timer with a notice', async () => {
    await renderFinishSheet(GUITAR, 4);
    expect(queryMountedDial()).toBeNull();
    expect(screen.getByText('Under 5 seconds, so nothing was saved')).toBeOnTheScreen();
  });

  test('closes the timer when it is stopped from the notification', async () => {
    await pressNotificationAction(await renderRunningTimer(GUITAR), 'stop');
    expect(queryMountedDial()).toBeNull();
  });
});

describe('across midnight', () => {
  const LATE_MONDAY = { localTime: '2027-01-11 23:50' };

  test('Monday 23:50 to Tuesday 00:20 is one 30:00 event on Monday', async () => {
    const app = await renderRunningTimer(GUITAR, LATE_MONDAY);
    await app.spendInBackground(1800);
    await pressButton('Stop');
    await pressButton('Save');
    expect(listSavedEvents(app)).toMatchObject([{ date: '2027-01-11', durationSec: 1800 }]);
  });

  test('Stop from the notification at 23:58 freezes the duration until Save on Tuesday', async () => {
    const app = await renderRunningTimer(GUITAR, LATE_MONDAY);
    await act(() => app.phone.setForeground(false));
    await act(() => app.phone.jumpClock(480));
    await pressNotificationAction(app, 'stop');
    await app.spendInBackground(8 * 3600);
    await pressButton('Save');
    expect(listSavedEvents(app)).toMatchObject([{ date: '2027-01-11', durationSec: 480 }]);
  });
});

describe('a timer forgotten for 30 hours', () => {
  test('says so and leaves the duration empty', async () => {
    await renderFinishSheet(GUITAR, 30 * 3600);
    expect(screen.getByText('It ran for 30 h')).toBeOnTheScreen();
    expect(getDurationInputValues()).toEqual(['', '', '']);
  });

  test('is saved with the real duration', async () => {
    const app = await renderFinishSheet(GUITAR, 30 * 3600);
    await typeText('Minutes', '40');
    await pressButton('Save');
    expect(listSavedEvents(app)).toMatchObject([{ date: '2027-01-11', durationSec: 2400 }]);
  });
});

test.each([
  { title: 'Stop', durationSec: 10, closeSheet: undefined },
  { title: 'Discard', durationSec: 10, closeSheet: discardPractice },
  { title: 'Stop at 4 s', durationSec: 4, closeSheet: undefined },
])(
  '$title leaves no trigger, notification, sound or keep-awake',
  async ({ durationSec, closeSheet }) => {
    const app = await renderRunningTimer(buildIntervalTask(), {
      data: { settings: { keepAwake: true } },
    });
    await app.advanceClock(durationSec);
    await pressButton('Stop');
    await closeSheet?.();
    const { notifier, alertPlayer, keepAwake } = app.services;
    expect(notifier.listPending()).toEqual([]);
    expect(notifier.listDisplayed()).toEqual([]);
    expect(keepAwake.isEnabled).toBe(false);
    await app.advanceClock(90);
    expect(alertPlayer.playedSounds).toEqual([]);
  },
);
