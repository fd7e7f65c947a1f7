import { screen } from '@testing-library/react-native';

import { buildEvent, buildTask } from '../builders';
import { pressButton } from '../interactions';
import { getDial, listPlayedSounds, renderRunningTimer } from './timerInteractions';

const GUITAR = buildTask();

test('the clock counts up toward the planned time', async () => {
  const app = await renderRunningTimer(GUITAR);
  await app.advanceClock(3);
  expect(getDial()).toHaveAccessibleName('0:03 of 30 min');
});

test('acceptance check 4: two minutes in the background add two minutes', async () => {
  const app = await renderRunningTimer(GUITAR);
  await app.advanceClock(10);
  await app.spendInBackground(120);
  expect(getDial()).toHaveAccessibleName('2:10 of 30 min');
});

test('a paused timer says so and holds its time', async () => {
  const app = await renderRunningTimer(GUITAR);
  await app.advanceClock(10);
  await pressButton('Pause');
  await app.advanceClock(60);
  expect(getDial()).toHaveTextContent('0:10Paused');
});

test('Resume continues from the paused time', async () => {
  const app = await renderRunningTimer(GUITAR);
  await app.advanceClock(10);
  await pressButton('Pause');
  await app.advanceClock(60);
  await pressButton('Resume');
  await app.advanceClock(5);
  expect(getDial()).toHaveAccessibleName('0:15 of 30 min');
});

test('a restart reopens the timer with the time that passed', async () => {
  const app = await renderRunningTimer(GUITAR);
  await app.restart(3723);
  expect(getDial()).toHaveAccessibleName('1:02:03 of 30 min');
});

describe('the planned time', () => {
  const SHORT_TASK = buildTask({ plannedMinutes: 1 });

  test('is shown as a percentage and the time left', async () => {
    const app = await renderRunningTimer(GUITAR);
    await app.spendInBackground(768);
    expect(screen.getByText('42% of plan')).toBeOnTheScreen();
    expect(screen.getByText('17:12 left')).toBeOnTheScreen();
  });

  test('does not stop the timer', async () => {
    const app = await renderRunningTimer(SHORT_TASK);
    await app.spendInBackground(75);
    expect(screen.getByText('0:15 extra')).toBeOnTheScreen();
  });

  test('plays one alert', async () => {
    const app = await renderRunningTimer(SHORT_TASK);
    const startMs = Date.now();
    await app.spendInBackground(55);
    await app.advanceClock(15);
    expect(listPlayedSounds(app, startMs)).toEqual([['planned_time', 60]]);
  });

  test('plays no alert when that is turned off', async () => {
    const app = await renderRunningTimer(SHORT_TASK, {
      data: { settings: { plannedTimeAlert: false } },
    });
    await app.spendInBackground(55);
    await app.advanceClock(15);
    expect(app.services.alertPlayer.playedSounds).toEqual([]);
  });
});

describe('the repetition counter', () => {
  test('fills the Finish sheet', async () => {
    const app = await renderRunningTimer(GUITAR);
    await pressButton('Add a repetition');
    await pressButton('Add a repetition');
    await pressButton('Remove a repetition');
    await app.advanceClock(10);
    await pressButton('Stop');
    expect(screen.getByLabelText('Repetitions')).toHaveDisplayValue('1');
  });

  test('survives a restart', async () => {
    const app = await renderRunningTimer(GUITAR);
    await pressButton('Add a repetition');
    await pressButton('Add a repetition');
    await app.restart();
    expect(screen.getByText('2')).toBeOnTheScreen();
  });

  test('cannot go below zero', async () => {
    await renderRunningTimer(GUITAR);
    expect(screen.getByRole('button', { name: 'Remove a repetition' })).toBeDisabled();
  });
});

describe('the last note', () => {
  test.each([
    ['2027-01-06', 'Wednesday'],
    ['2026-11-02', '2 Nov 2026'],
  ])('of %s is shown under "%s"', async (date, expectedDateText) => {
    await renderRunningTimer(GUITAR, {
      data: { events: [buildEvent({ date, note: 'Start at 80' })] },
    });
    expect(
      screen.getByRole('button', { name: `Last note · ${expectedDateText}, Start at 80` }),
    ).toBeOnTheScreen();
  });

  test('opens in full', async () => {
    const events = [buildEvent({ date: '2027-01-06', note: 'Start at 80' })];
    await renderRunningTimer(GUITAR, { data: { events } });
    await pressButton(/^Last note/);
    expect(screen.getByText('Start at 80')).not.toHaveProp('numberOfLines');
  });
});

test('a banner explains that notifications are off', async () => {
  await renderRunningTimer(GUITAR, { permission: 'denied' });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
