import { act, fireEvent, screen } from '@testing-library/react-native';

import { listDates } from '../../src/domain/dates';
import { DIARY_PAGE_SIZE } from '../../src/domain/taskHistory';
import type { AppDataOverrides } from '../builders';
import { buildEvent, buildSchedule, buildTask, TODAY, TUESDAY } from '../builders';
import { pressButton } from '../interactions';
import { renderStatistics } from './statisticsInteractions';

/** Three of the four planned days are kept; 2026-12-30 is missed. */
const HISTORY = {
  tasks: [buildTask({ fromDate: '2026-12-28', startTime: '18:00' })],
  events: [
    buildEvent({ date: '2026-12-28', durationSec: 600 }),
    buildEvent({ date: '2027-01-04', durationSec: 1200, note: 'Chorus clean' }),
    buildEvent({ date: '2027-01-06', durationSec: 1800, note: 'Bridge rushes' }),
  ],
  awards: [{ code: 'first_practice', earnedAt: '2026-12-28T08:00:00.000Z' }],
};

async function renderTaskDetail(data: AppDataOverrides = HISTORY) {
  const app = await renderStatistics({ data });
  await pressButton(/^Guitar, .* of 10,000 hours$/);
  return app;
}

function listFigureNames(): unknown[] {
  return screen
    .getAllByRole('group', { name: /^(Total|Mean|Streak|Kept): / })
    .map(figure => figure.props['aria-label'] as unknown);
}

describe('the overview', () => {
  test('summarises the plan', async () => {
    await renderTaskDetail();

    expect(screen.getByText('Mon, Wed · 18:00 · 30 min')).toBeOnTheScreen();
  });

  test('shows the total, the mean, the streak and the share of days kept', async () => {
    await renderTaskDetail();

    expect(listFigureNames()).toEqual(['Total: 1:00', 'Mean: 0:20', 'Streak: 2', 'Kept: 75%']);
  });

  test('shows dashes for a task without history', async () => {
    await renderTaskDetail({ tasks: [buildTask()] });

    expect(listFigureNames()).toEqual(['Total: 0:00', 'Mean: —', 'Streak: 0', 'Kept: —']);
  });

  test('gives the heat map a text equivalent', async () => {
    await renderTaskDetail();

    expect(
      screen.getByRole('img', { name: 'Last 20 weeks: practised on 3 days, 1 h in total' }),
    ).toBeOnTheScreen();
  });

  test('dates the next milestone from earlier hours and the recent pace', async () => {
    await renderTaskDetail({ ...HISTORY, tasks: [buildTask({ priorHours: 97 })] });

    // 1 h in the 15 days since the first event, and 2 h remain to 100 h.
    expect(screen.getByText('98 h with earlier hours')).toBeOnTheScreen();
    expect(screen.getByText('At your recent pace: 10 Feb 2027')).toBeOnTheScreen();
  });

  test('says when the schedule is paused', async () => {
    await renderTaskDetail({ ...HISTORY, schedules: [buildSchedule({ active: false })] });

    expect(screen.getByText('Not planned while “My week” is paused.')).toBeOnTheScreen();
  });
});

describe('the diary', () => {
  test('lists the newest entry first', async () => {
    await renderTaskDetail();

    const [firstNote] = screen.getAllByText(/^(Chorus clean|Bridge rushes)$/);

    expect(firstNote).toHaveTextContent('Bridge rushes');
  });

  test('loads one more page at its end', async () => {
    const events = listDates('2026-10-01', TODAY).map(date => buildEvent({ date }));
    await renderTaskDetail({ ...HISTORY, events });

    fireEvent(screen.getByTestId('task-diary'), 'endReached');

    expect(screen.getByTestId('task-diary').props.data).toHaveLength(2 * DIARY_PAGE_SIZE);
  });

  test('an added entry updates the figures', async () => {
    await renderTaskDetail();

    await pressButton('Add entry');
    await pressButton('Save');

    expect(listFigureNames()).toEqual(['Total: 1:30', 'Mean: 0:23', 'Streak: 3', 'Kept: 80%']);
  });
});

describe('the timer', () => {
  test('Start runs the task and opens the timer', async () => {
    const app = await renderTaskDetail();

    await pressButton('Start');

    expect(app.getState().data.session).toMatchObject({ taskId: 'guitar', state: 'running' });
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('a running task offers its timer in place of Start', async () => {
    await renderTaskDetail();
    await pressButton('Start');

    await pressButton('Minimise');

    expect(screen.getByText('Timer running')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open timer' })).toBeOnTheScreen();
  });
});

test('Edit opens the editor on the task', async () => {
  await renderTaskDetail();

  await pressButton('Edit');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Guitar');
});

describe('archiving', () => {
  test('Archive takes the task off the plan from today', async () => {
    const app = await renderTaskDetail();

    await pressButton('Archive');

    expect(app.getState().data.tasks[0]?.planRevisions[1]).toEqual({
      fromDate: TODAY,
      weekdays: [],
    });
  });

  test('Restore puts it back on the plan', async () => {
    await renderTaskDetail();
    await pressButton('Archive');

    await pressButton('Restore');

    expect(screen.getByText('Planned for today')).toBeOnTheScreen();
  });
});

describe('skipping today', () => {
  test('excuses only this task on this date', async () => {
    const app = await renderTaskDetail();

    await pressButton('Skip today');

    expect(app.getState().data.skipPeriods).toMatchObject([
      { taskId: 'guitar', fromDate: TODAY, toDate: TODAY },
    ]);
  });

  test('can be undone', async () => {
    const app = await renderTaskDetail();
    await pressButton('Skip today');

    await pressButton('Undo skip');

    expect(app.getState().data.skipPeriods).toEqual([]);
  });

  test.each([
    ['is not planned today', { tasks: [buildTask({ weekdays: [TUESDAY] })] }],
    ['is done today', { tasks: [buildTask()], events: [buildEvent()] }],
    [
      'is covered by a break',
      { ...HISTORY, skipPeriods: [{ id: 'break', taskId: null, fromDate: TODAY, toDate: TODAY }] },
    ],
  ])('is not offered when the task %s', async (_, data) => {
    await renderTaskDetail(data);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Skip today' })).toBeNull();
  });
});

test('a deleted task keeps its diary and loses its actions', async () => {
  const app = await renderTaskDetail();

  act(() => app.getState().deleteTask('guitar'));

  expect(screen.getByText('Chorus clean')).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /^(Start|Edit|Archive|Restore|Add entry)$/ }),
  ).toEqual([]);
});

test('a task that disappears while it is open leads back to Today', async () => {
  const app = await renderTaskDetail({ tasks: [buildTask()] });
  act(() => app.getState().commitPlan({ tasks: [] }));

  await pressButton('Go to Today');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
