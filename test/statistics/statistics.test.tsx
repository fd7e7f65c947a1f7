import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildEvent, buildTask } from '../builders';
import { pressButton } from '../interactions';
import { pickOption, renderStatistics } from './statisticsInteractions';

const GUITAR_AND_RUN = {
  tasks: [buildTask(), buildTask({ name: 'Run' })],
  events: [
    buildEvent({ date: '2027-01-08', durationSec: 2700 }),
    buildEvent({ date: '2027-01-09', durationSec: 900, taskName: 'Run' }),
  ],
};

function expectFigure(label: string, expectedValue: string): void {
  const tile = screen.getByRole('group', { name: new RegExp(`^${label}: `) });
  expect(within(tile).getByText(expectedValue)).toBeOnTheScreen();
}

function getChart() {
  return screen.getByRole('slider', { name: /^Daily minutes chart/ });
}

function stepChart(actionName: 'increment' | 'decrement'): void {
  fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('acceptance check 8: three events give total 1:00, mean 0:20, 20 repetitions and 3 occasions', async () => {
  const events = [
    buildEvent({ date: '2025-05-01', durationSec: 600, repetitions: 5 }),
    buildEvent({ date: '2026-12-01', durationSec: 1200, repetitions: null }),
    buildEvent({ durationSec: 1800, repetitions: 15 }),
  ];
  const app = await renderStatistics({ data: { tasks: [buildTask()], events } });

  await pickOption(app, 'Range', 'All time');

  expectFigure('Total time', '1:00');
  expectFigure('Mean time', '0:20');
  expectFigure('Repetitions', '20');
  expectFigure('Occasions', '3');
});

test.each([
  ['7 days', '0:00', '—'],
  ['30 days', '0:30', '0:30'],
])('one 30-minute event 10 days ago shows for %s as %s', async (range, total, mean) => {
  const app = await renderStatistics({ data: { events: [buildEvent({ date: '2027-01-01' })] } });

  await pickOption(app, 'Range', range);

  expectFigure('Total time', total);
  expectFigure('Mean time', mean);
});

test('a total below one minute shows as seconds', async () => {
  await renderStatistics({ data: { events: [buildEvent({ durationSec: 45 })] } });

  expectFigure('Total time', '45 s');
});

test('a fresh install offers to add a task', async () => {
  await renderStatistics();

  await pressButton('Add task');

  expect(screen.getByLabelText('Planned minutes')).toBeOnTheScreen();
});

describe('the task selector', () => {
  test('limits the figures to one task', async () => {
    const app = await renderStatistics({ data: GUITAR_AND_RUN });

    await pickOption(app, 'Task', 'Run');

    expectFigure('Total time', '0:15');
  });

  test('returns to all tasks', async () => {
    const app = await renderStatistics({ data: GUITAR_AND_RUN });
    await pickOption(app, 'Task', 'Run');

    await pickOption(app, 'Task', 'All tasks');

    expectFigure('Total time', '1:00');
  });

  test('offers a deleted task under its stored name', async () => {
    const app = await renderStatistics({ data: GUITAR_AND_RUN });
    act(() => app.getState().deleteTask('run'));

    await pickOption(app, 'Task', 'Run');

    expectFigure('Total time', '0:15');
  });

  test('offers a task that has events but no record', async () => {
    const app = await renderStatistics({ data: { events: GUITAR_AND_RUN.events } });

    await pickOption(app, 'Task', 'Guitar');

    expectFigure('Total time', '0:45');
  });

  test('tells a deleted task from a new one of the same name', async () => {
    const data = {
      tasks: [buildTask({ id: 'new-run', name: 'Run' })],
      events: GUITAR_AND_RUN.events,
    };
    const app = await renderStatistics({ data });

    await pickOption(app, 'Task', 'Run (deleted)');

    expectFigure('Total time', '0:15');
  });

  test('falls back to all tasks when the picked task disappears', async () => {
    const tasks = [...GUITAR_AND_RUN.tasks, buildTask({ name: 'Chess' })];
    const app = await renderStatistics({ data: { ...GUITAR_AND_RUN, tasks } });
    await pickOption(app, 'Task', 'Chess');

    act(() => app.getState().deleteTask('chess'));

    expectFigure('Total time', '1:00');
  });
});

describe('the chart', () => {
  test('has a text equivalent', async () => {
    await renderStatistics({ data: GUITAR_AND_RUN });

    expect(getChart()).toHaveAccessibleName(
      'Daily minutes chart. Practised in 2 of 30 days. Highest, Fri 8 Jan: 45 min.',
    );
  });

  test('steps to the next point for a screen reader', async () => {
    await renderStatistics({ data: GUITAR_AND_RUN });

    stepChart('increment');

    expect(getChart()).toHaveAccessibilityValue({ text: 'Sat 9 Jan: 15 min' });
  });

  test('stops stepping at today', async () => {
    await renderStatistics({ data: { events: [buildEvent()] } });

    stepChart('increment');

    expect(getChart()).toHaveAccessibilityValue({ text: 'Mon 11 Jan: 30 min' });
  });

  test('reads out the point under a tap', async () => {
    const app = await renderStatistics({ data: GUITAR_AND_RUN });
    // 29 steps of 10 between insets of 8.
    const layout = { width: 306 };
    fireEvent(screen.getByTestId('chart-plot'), 'layout', { nativeEvent: { layout } });
    await app.advanceClock(0);

    act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 280 }]));

    expect(screen.getByText('Sat 9 Jan · 15 min')).toBeOnTheScreen();
  });

  test('says that a year is averaged by week', async () => {
    const app = await renderStatistics({ data: GUITAR_AND_RUN });

    await pickOption(app, 'Range', '1 year');

    expect(screen.getByText('Daily average per week')).toBeOnTheScreen();
  });
});

test('the time in the range is split by task', async () => {
  await renderStatistics({ data: GUITAR_AND_RUN });

  expect(screen.getByRole('group', { name: 'Guitar: 45 min, 75%' })).toBeOnTheScreen();
});

test('earlier hours count toward 10,000 h but not toward the total time', async () => {
  const tasks = [buildTask({ priorHours: 1239.5 })];

  await renderStatistics({ data: { tasks, events: [buildEvent()] } });

  expect(
    screen.getByRole('button', { name: 'Guitar, 1,240 h, 12.4% of 10,000 hours' }),
  ).toBeOnTheScreen();
  expectFigure('Total time', '0:30');
});

test('a long list of tasks expands on request', async () => {
  const tasks = Array.from({ length: 7 }, (_, index) => buildTask({ name: `Task ${index}` }));
  await renderStatistics({ data: { tasks } });

  await pressButton('Show all 7, Toward 10,000 h');

  expect(screen.getAllByRole('button', { name: /of 10,000 hours$/ })).toHaveLength(7);
});
