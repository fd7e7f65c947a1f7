import { screen } from '@testing-library/react-native';

import { countEvents } from '../../src/domain/events';
import { buildEvent, buildSchedule, buildTask, MONDAY } from '../builders';
import { openTab, pressButton, pressControl, typeText } from '../interactions';
import {
  beginNewTask,
  chooseMenuOption,
  findTaskNamed,
  listReminders,
  listTileNames,
  renderSchedule,
  restartOnSchedule,
} from './planInteractions';

const GUITAR = buildTask({ weekdays: [MONDAY], startTime: '18:00', reminderOn: true });
const FITNESS = buildSchedule({ id: 'fitness', name: 'Fitness' });
const RUN = buildTask({ name: 'Run', scheduleId: 'fitness', weekdays: [MONDAY] });
const TWO_SCHEDULES = { schedules: [buildSchedule(), FITNESS], tasks: [GUITAR, RUN] };
const PAUSED_FITNESS = {
  schedules: [buildSchedule(), { ...FITNESS, active: false }],
  tasks: [GUITAR, { ...RUN, planRevisions: [] }],
};

describe('the filter chips', () => {
  test('show the tasks of one schedule', async () => {
    await renderSchedule(TWO_SCHEDULES);
    await pressControl('radio', 'Fitness');

    expect(listTileNames()).toEqual(['Run on Monday']);
  });

  test('leave paused schedules out of "All"', async () => {
    await renderSchedule(PAUSED_FITNESS);

    expect(listTileNames()).toEqual(['Guitar on Monday']);
  });

  test('choose the schedule of a new task', async () => {
    const app = await renderSchedule(TWO_SCHEDULES);
    await pressControl('radio', 'Fitness');
    await beginNewTask('Swim');
    await pressButton('Save');

    expect(findTaskNamed(app, 'Swim')?.scheduleId).toBe('fitness');
  });
});

describe('naming a schedule', () => {
  test('selects a newly created schedule', async () => {
    await renderSchedule({ tasks: [GUITAR] });
    await chooseMenuOption('New schedule');
    await typeText('Schedule name', ' Exam term ');
    await pressButton('Create');

    expect(screen.getByRole('radio', { name: 'Exam term' })).toBeChecked();
  });

  test.each([
    [' ', 'Enter a name'],
    ['x'.repeat(41), 'Use at most 40 characters'],
  ])('rejects "%s" at the field', async (name, expectedMessage) => {
    const app = await renderSchedule();
    await chooseMenuOption('New schedule');
    await typeText('Schedule name', name);
    await pressButton('Create');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.getState().data.schedules).toEqual([]);
  });

  test('keeps a new name after a restart', async () => {
    const app = await renderSchedule(TWO_SCHEDULES);
    await chooseMenuOption('Fitness');
    await pressButton('Rename');
    await typeText('Schedule name', 'Sport');
    await pressButton('Save');
    await restartOnSchedule(app);

    expect(app.getState().data.schedules.map(({ name }) => name)).toEqual(['My week', 'Sport']);
  });
});

describe('deleting a schedule', () => {
  test('names the task count before it deletes anything', async () => {
    const app = await renderSchedule({ tasks: [GUITAR, buildTask({ name: 'Piano' })] });
    await chooseMenuOption('Delete');

    expect(screen.getByText(/^Its 2 tasks will be deleted too/)).toBeOnTheScreen();
    expect(app.getState().data.schedules).toHaveLength(1);
  });

  test('deletes its tasks and no others', async () => {
    const app = await renderSchedule(TWO_SCHEDULES);
    await pressControl('radio', 'Fitness');
    await chooseMenuOption('Delete');
    await pressButton('Delete');
    await restartOnSchedule(app);

    expect(listTileNames()).toEqual(['Guitar on Monday']);
    expect(screen.queryByText('Run')).toBeNull();
  });

  test('keeps the events', async () => {
    const app = await renderSchedule({ tasks: [GUITAR], events: [buildEvent()] });
    await chooseMenuOption('Delete');
    await pressButton('Delete');

    expect(countEvents(app.getState().data.eventsByMonth)).toBe(1);
  });
});

describe('pausing a schedule', () => {
  test('takes its tasks out of Today, also after a restart', async () => {
    const app = await renderSchedule({ tasks: [GUITAR] });
    await chooseMenuOption('Pause');
    await app.restart();

    expect(screen.getByText('No tasks for today')).toBeOnTheScreen();
  });

  test('cancels its reminders', async () => {
    const app = await renderSchedule({ tasks: [GUITAR] });
    expect(listReminders(app)).toHaveLength(1);
    await chooseMenuOption('Pause');

    expect(listReminders(app)).toEqual([]);
  });

  test('plans its tasks again on resume', async () => {
    await renderSchedule(PAUSED_FITNESS);
    await pressControl('radio', 'Fitness, paused');
    await pressButton('Resume schedule');
    await openTab('Today');

    expect(screen.getByRole('checkbox', { name: 'Run done' })).toBeOnTheScreen();
  });
});

describe('duplicating a schedule', () => {
  test('keeps a paused copy with the same tasks after a restart', async () => {
    const app = await renderSchedule({ tasks: [GUITAR] });
    await chooseMenuOption('Duplicate');
    await restartOnSchedule(app);
    await pressControl('radio', 'My week copy, paused');

    expect(listTileNames()).toEqual(['Guitar on Monday']);
  });

  test('does not double the tasks of today', async () => {
    await renderSchedule({ tasks: [GUITAR] });
    await chooseMenuOption('Duplicate');
    await openTab('Today');

    expect(screen.getAllByRole('checkbox', { name: 'Guitar done' })).toHaveLength(1);
  });

  test('does not double the reminders', async () => {
    const app = await renderSchedule({ tasks: [GUITAR] });
    await chooseMenuOption('Duplicate');

    expect(listReminders(app)).toHaveLength(1);
  });
});

test('opens the days off from "Take a break"', async () => {
  await renderSchedule({ tasks: [GUITAR] });
  await chooseMenuOption('Take a break');

  expect(screen.getByRole('heading', { name: 'Days off' })).toBeOnTheScreen();
});
