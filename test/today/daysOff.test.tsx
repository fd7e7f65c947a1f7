import { screen } from '@testing-library/react-native';

import { ALL_WEEKDAYS } from '../../src/domain/dates';
import { buildEvent, buildTask } from '../builders';
import { longPressButton, pickDateTime, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

const GUITAR = buildTask({ weekdays: ALL_WEEKDAYS, fromDate: '2027-01-07' });
const SPANISH = buildTask({ name: 'Spanish' });
const EVENTS_BEFORE_WEEKEND = [
  buildEvent({ date: '2027-01-07' }),
  buildEvent({ date: '2027-01-08' }),
];
const OPEN_DAYS_OFF = 'Skip a task or take a break';

async function skipGuitarToday() {
  await longPressButton(/^Guitar,/);
  await pressButton('Skip today');
}

describe('skipping one task', () => {
  test('takes it out of the ring and lists it as skipped', async () => {
    await renderApp({ data: { tasks: [GUITAR, SPANISH] } });

    await skipGuitarToday();

    expect(screen.getByLabelText('0 of 1 task done')).toBeVisible();
    expect(screen.getByText('Guitar skipped')).toBeVisible();
  });

  test('is possible without a long press', async () => {
    await renderApp({ data: { tasks: [GUITAR, SPANISH] } });

    await pressButton(OPEN_DAYS_OFF);
    await pressButton('What to skip, Everything');
    await pressControl('radio', 'Guitar');
    await pressButton('Save');

    expect(screen.getByText('Guitar skipped')).toBeVisible();
  });

  test.each(['Undo', /^Remove: Guitar skipped/])('is reverted by %s', async buttonName => {
    await renderApp({ data: { tasks: [GUITAR] } });
    await skipGuitarToday();

    await pressButton(buttonName);

    expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeVisible();
  });

  test('survives a restart', async () => {
    const app = await renderApp({ data: { tasks: [GUITAR] } });
    await skipGuitarToday();

    await app.restart();

    expect(screen.getByText('Guitar skipped')).toBeVisible();
  });

  test('cancels that day’s reminder', async () => {
    const app = await renderApp({
      data: { tasks: [{ ...GUITAR, startTime: '18:00', reminderOn: true }] },
    });
    await skipGuitarToday();

    await app.spendInBackground(12 * 3600);

    expect(app.services.notifier.deliveries).toEqual([]);
  });
});

describe('a break', () => {
  test('over missed past days joins the streak again', async () => {
    await renderApp({ data: { tasks: [GUITAR], events: EVENTS_BEFORE_WEEKEND } });

    await pressButton(OPEN_DAYS_OFF);
    await pickDateTime(/^First day/, '2027-01-09');
    await pickDateTime(/^Last day/, '2027-01-10');
    await pressButton('Save');

    expect(screen.getByText('2-day streak')).toBeVisible();
  });

  test('can be planned on a rest day', async () => {
    await renderApp({ localTime: '2027-01-12 10:00', data: { tasks: [SPANISH] } });

    await pressButton('Plan days off');

    expect(screen.getByRole('heading', { name: 'Days off' })).toBeVisible();
  });

  test('that ends before it starts gets a field error and is not saved', async () => {
    const app = await renderApp({ data: { tasks: [GUITAR] } });

    await pressButton(OPEN_DAYS_OFF);
    await pickDateTime(/^Last day/, '2027-01-10');
    await pressButton('Save');

    expect(screen.getByText('The last day cannot be before the first')).toBeVisible();
    expect(app.getState().data.skipPeriods).toEqual([]);
  });

  test('ended early keeps its past days excused', async () => {
    const skipPeriods = [
      { id: 'break', taskId: null, fromDate: '2027-01-09', toDate: '2027-01-20' },
    ];
    await renderApp({ data: { tasks: [GUITAR], events: EVENTS_BEFORE_WEEKEND, skipPeriods } });

    await pressButton(/^End now/);
    await pressControl('checkbox', 'Guitar done');

    expect(screen.getByText('3-day streak')).toBeVisible();
  });
});
