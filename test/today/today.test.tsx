import { screen } from '@testing-library/react-native';

import { buildEvent, buildTask, FRIDAY, MONDAY, TUESDAY } from '../builders';
import { openTab, pressButton, pressControl } from '../interactions';
import { listSavedEvents } from '../listSavedEvents';
import { renderApp } from '../renderApp';

const GUITAR = buildTask();
const SPANISH = buildTask({ name: 'Spanish', weekdays: [MONDAY, TUESDAY] });

function listTickLabels() {
  return screen.getAllByRole('checkbox').map(checkbox => String(checkbox.props.accessibilityLabel));
}

describe('the list', () => {
  test('acceptance check 1: a fresh install shows the empty state and the way to Schedule', async () => {
    await renderApp();

    expect(screen.getByText('No tasks for today')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Go to Schedule' })).toBeVisible();
  });

  test('"Go to Schedule" opens the Schedule tab', async () => {
    await renderApp();

    await pressButton('Go to Schedule');

    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  test('tasks are ordered by start time, then untimed ones by name', async () => {
    const tasks = [
      buildTask({ name: 'Yoga' }),
      buildTask({ name: 'Run', startTime: '18:00' }),
      buildTask({ name: 'Chess' }),
      buildTask({ name: 'Stretch', startTime: '07:00' }),
    ];

    await renderApp({ data: { tasks } });

    expect(listTickLabels()).toEqual(['Stretch done', 'Run done', 'Chess done', 'Yoga done']);
  });

  test('a rest day shows the empty state and the next planned day', async () => {
    await renderApp({ data: { tasks: [buildTask({ weekdays: [FRIDAY] })] } });

    expect(screen.getByText('No tasks for today')).toBeVisible();
    expect(screen.getByText('· Friday 15 January')).toBeVisible();
  });

  test('unplanned practice is listed but is not in the ring', async () => {
    await renderApp({ data: { tasks: [GUITAR], events: [buildEvent({ taskName: 'Walk' })] } });

    expect(screen.getByRole('button', { name: /^Walk/ })).toBeVisible();
    expect(screen.getByLabelText('0 of 1 task done')).toBeVisible();
  });

  test('a start time follows the 12-hour clock setting', async () => {
    const app = await renderApp({ data: { tasks: [buildTask({ startTime: '18:00' })] } });

    app.services.clock.is24Hour = false;
    await app.spendInBackground(1);

    expect(screen.getByText('6:00 PM · 30 min')).toBeVisible();
  });
});

describe('ticking', () => {
  test('acceptance check 3: a tick logs 30:00, fills the ring and earns the first award', async () => {
    const app = await renderApp({ data: { tasks: [GUITAR] } });

    await pressControl('checkbox', 'Guitar done');

    expect(listSavedEvents(app)).toMatchObject([
      { durationSec: 1800, source: 'manual', completed: true },
    ]);
    expect(screen.getByText('1/1', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText(/First practice/)).toBeOnTheScreen();
  });

  test('a second tick deletes the event', async () => {
    const app = await renderApp({ data: { tasks: [GUITAR] } });

    await pressControl('checkbox', 'Guitar done');
    await pressControl('checkbox', 'Guitar done');

    expect(listSavedEvents(app)).toEqual([]);
    expect(screen.getByRole('checkbox', { name: 'Guitar done' })).not.toBeChecked();
  });

  test('Undo after unticking restores the same event with its note', async () => {
    const event = buildEvent({ note: 'Chorus clean' });
    const app = await renderApp({ data: { tasks: [GUITAR], events: [event] } });

    await pressControl('checkbox', 'Guitar done');
    await pressButton('Undo');

    expect(listSavedEvents(app)).toEqual([event]);
  });

  test('"Add note" after a tick opens that entry', async () => {
    await renderApp({ data: { tasks: [GUITAR] } });

    await pressControl('checkbox', 'Guitar done');
    await pressButton('Add note');

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });

  test.each([
    ['a timed event', [buildEvent({ source: 'timer' })]],
    ['two events', [buildEvent(), buildEvent()]],
  ])('the tick of a task with %s lists them and deletes nothing', async (_, events) => {
    const app = await renderApp({ data: { tasks: [GUITAR], events } });

    await pressControl('checkbox', 'Guitar done');

    expect(screen.getAllByRole('button', { name: '30 min at 09:00' })).toHaveLength(events.length);
    expect(listSavedEvents(app)).toEqual(events);
  });

  test('ticks on two tasks both survive the end of the process', async () => {
    const app = await renderApp({ data: { tasks: [GUITAR, SPANISH] } });

    await pressControl('checkbox', 'Guitar done');
    await pressControl('checkbox', 'Spanish done');
    await app.restart();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe('midnight', () => {
  const options = { localTime: '2027-01-11 23:59', data: { tasks: [GUITAR, SPANISH] } };

  describe.each(['advanceClock', 'spendInBackground'] as const)('passed with %s', passTime => {
    test('shows Tuesday’s list', async () => {
      const app = await renderApp(options);

      await app[passTime](120);

      expect(screen.getByRole('heading', { name: 'Tuesday' })).toBeVisible();
      expect(listTickLabels()).toEqual(['Spanish done']);
    });

    test('dates a tick Tuesday', async () => {
      const app = await renderApp(options);

      await app[passTime](120);
      await pressControl('checkbox', 'Spanish done');

      expect(listSavedEvents(app)).toMatchObject([{ date: '2027-01-12' }]);
    });
  });

  test('a time-zone change moves the date without a restart', async () => {
    const app = await renderApp(options);

    app.services.clock.timeZone = 'Asia/Tokyo';
    await app.spendInBackground(1);

    expect(screen.getByRole('heading', { name: 'Tuesday' })).toBeVisible();
  });
});

describe('the toast of a tick', () => {
  test('does not cover a screen that opens next', async () => {
    await renderApp({ data: { tasks: [GUITAR, SPANISH] } });
    await pressControl('checkbox', 'Guitar done');

    await pressButton('Start Spanish');

    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });
});

describe('the week strip', () => {
  const options = { localTime: '2027-01-12 10:00', data: { tasks: [SPANISH] } };

  test('a tick on a selected past day is logged on that day', async () => {
    const app = await renderApp(options);

    await pressControl('radio', /^Monday 11 January/);
    await pressControl('checkbox', 'Spanish done');

    expect(listSavedEvents(app)).toMatchObject([{ date: '2027-01-11' }]);
  });

  test('ticking a forgotten day brings back the streak', async () => {
    await renderApp(options);
    await pressControl('checkbox', 'Spanish done');

    await pressControl('radio', /^Monday 11 January/);
    await pressControl('checkbox', 'Spanish done');

    expect(screen.getByText('2-day streak')).toBeVisible();
  });

  test('pressing the Today tab returns from a selected day to today', async () => {
    await renderApp(options);
    await pressControl('radio', /^Monday 11 January/);

    await openTab('Today');

    expect(screen.getByRole('heading', { name: 'Tuesday' })).toBeVisible();
  });

  test('a future day cannot be ticked', async () => {
    await renderApp({ data: { tasks: [GUITAR] } });

    await pressControl('radio', /^Wednesday 13 January/);

    expect(screen.getByText('Guitar')).toBeVisible();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('it follows the week start', async () => {
    await renderApp({ data: { tasks: [GUITAR], settings: { weekStart: 0 } } });

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Sunday 10 January, Rest day');
  });

  test('a tick made while another tab was open shows on return', async () => {
    const app = await renderApp({ data: { tasks: [GUITAR] } });
    await openTab('Calendar');

    await app.run(state => state.toggleTick(GUITAR.id));
    await openTab('Today');

    expect(
      screen.getByRole('radio', { name: 'Monday 11 January, 1 of 1 task done' }),
    ).toBeVisible();
  });
});
