import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildTask, MONDAY, SUNDAY, WEDNESDAY } from '../builders';
import { longPressButton, openTab, pressButton, pressControl, typeText } from '../interactions';
import {
  beginNewTask,
  findTaskNamed,
  listTileNames,
  renderSchedule,
  restartOnSchedule,
} from './planInteractions';

const GUITAR_TILES = ['Guitar on Monday', 'Guitar on Wednesday'];

describe('the week view', () => {
  test('acceptance check 2: a task for Monday and Wednesday appears under those days only', async () => {
    await renderSchedule();
    await beginNewTask('Guitar', ['Monday', 'Wednesday']);
    await typeText('Planned minutes', '30');
    await pressButton('Save');

    expect(listTileNames()).toEqual(GUITAR_TILES);
    expect(screen.getByRole('radio', { name: 'Monday, 1 task, 30 minutes' })).toBeOnTheScreen();
  });

  test('totals the planned time of the week', async () => {
    await renderSchedule({ tasks: [buildTask({ plannedMinutes: 45 })] });

    expect(screen.getByText('1 h 30 min planned a week')).toBeOnTheScreen();
  });

  test.each([
    [1, ['Guitar on Monday', 'Guitar on Sunday']],
    [0, ['Guitar on Sunday', 'Guitar on Monday']],
  ] as const)('orders the columns from week start %i', async (weekStart, expectedTiles) => {
    await renderSchedule({
      tasks: [buildTask({ weekdays: [SUNDAY, MONDAY] })],
      settings: { weekStart },
    });

    expect(listTileNames()).toEqual(expectedTiles);
  });

  test('lists the selected day in full when its column overflows', async () => {
    const tasks = Array.from({ length: 12 }, (_, index) =>
      buildTask({ name: `Drill ${index}`, weekdays: [WEDNESDAY] }),
    );
    await renderSchedule({ tasks });
    await pressControl('radio', /^Wednesday, 12 tasks/);

    expect(screen.getAllByRole('button', { name: /^Drill \d+, Wed/ })).toHaveLength(12);
  });

  test('selects a day when one of its tiles is pressed', async () => {
    await renderSchedule({ tasks: [buildTask()] });
    await pressButton('Guitar on Wednesday');

    expect(screen.getByRole('radio', { name: /^Wednesday, / })).toBeChecked();
  });

  test('opens the task detail from a row of the selected day', async () => {
    await renderSchedule({ tasks: [buildTask({ startTime: '18:00' })] });
    await pressButton(/^Guitar, 18:00 · Mon, Wed/);

    expect(screen.getByRole('heading', { name: 'Guitar' })).toBeOnTheScreen();
  });
});

describe('removing a task from a day', () => {
  test('removes only the long-pressed day, also after a restart', async () => {
    const app = await renderSchedule({ tasks: [buildTask()] });
    await longPressButton('Guitar on Wednesday');
    await restartOnSchedule(app);

    expect(listTileNames()).toEqual(['Guitar on Monday']);
  });

  test('removes the selected day on a long press of a row', async () => {
    await renderSchedule({ tasks: [buildTask()] });
    await longPressButton(/^Guitar, Mon, Wed/);

    expect(listTileNames()).toEqual(['Guitar on Wednesday']);
  });

  test('offers the removal as a screen-reader action', async () => {
    await renderSchedule({ tasks: [buildTask()] });
    const tile = screen.getByRole('button', { name: 'Guitar on Monday' });
    expect(tile).toHaveProp('accessibilityActions', [
      { name: 'longpress', label: 'Remove from Monday' },
    ]);
    fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

    expect(await screen.findByText('Guitar removed from Monday')).toBeOnTheScreen();
  });

  test('restores the day on Undo', async () => {
    await renderSchedule({ tasks: [buildTask()] });
    await longPressButton('Guitar on Wednesday');
    await pressButton('Undo');

    expect(listTileNames()).toEqual(GUITAR_TILES);
  });

  test('leaves the past plan and the events unchanged', async () => {
    const app = await renderSchedule({
      tasks: [buildTask({ fromDate: '2027-01-04' })],
      events: [buildEvent({ date: '2027-01-06' })],
    });
    const { eventsByMonth } = app.getState().data;
    await longPressButton('Guitar on Wednesday');

    expect(app.getState().data.eventsByMonth).toBe(eventsByMonth);
    expect(findTaskNamed(app, 'Guitar')?.planRevisions).toEqual([
      { fromDate: '2027-01-04', weekdays: [MONDAY, WEDNESDAY] },
      { fromDate: '2027-01-11', weekdays: [MONDAY] },
    ]);
  });
});

describe('archiving', () => {
  const mondayTask = buildTask({ weekdays: [MONDAY] });

  test('archives the task when the removal of its last day is confirmed', async () => {
    const app = await renderSchedule({ tasks: [mondayTask] });
    await longPressButton('Guitar on Monday');
    await pressButton('Archive');
    await restartOnSchedule(app);

    expect(listTileNames()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Guitar, archived' })).toBeOnTheScreen();
  });

  test('keeps the last day when the offer is cancelled', async () => {
    await renderSchedule({ tasks: [mondayTask] });
    await longPressButton('Guitar on Monday');
    await pressButton('Cancel');

    expect(listTileNames()).toEqual(['Guitar on Monday']);
  });

  test('plans a restored task again', async () => {
    await renderSchedule({ tasks: [buildTask({ archived: true, planRevisions: [] })] });
    await pressButton('Restore Guitar');
    await openTab('Today');

    expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeOnTheScreen();
  });
});
