import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildEvent,
  buildSchedule,
  buildTask,
  FRIDAY,
  MONDAY,
  SATURDAY,
  WEDNESDAY,
} from '../builders';
import { pickDateTime, pressButton, pressControl, typeText } from '../interactions';
import { listSavedEvents } from '../listSavedEvents';
import {
  beginNewTask,
  findTaskNamed,
  listTileNames,
  openTaskEditor,
  renderSchedule,
} from './planInteractions';

describe('a new task', () => {
  test('starts with no day checked', async () => {
    await renderSchedule();
    await pressButton('Add task');

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(7);
  });

  test('needs only a name and a day, and creates the schedule "My week"', async () => {
    const app = await renderSchedule();
    await beginNewTask('Guitar');
    await pressButton('Save');

    expect(app.getState().data.schedules).toMatchObject([
      { id: findTaskNamed(app, 'Guitar')?.scheduleId, name: 'My week' },
    ]);
  });

  test('"Select all" checks all seven days', async () => {
    await renderSchedule();
    await pressButton('Add task');
    await pressButton('Select all');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(7);
  });

  test('"Clear all" unchecks them again', async () => {
    await renderSchedule();
    await pressButton('Add task');
    await pressButton('Select all');
    await pressButton('Clear all');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  test('is stored once after two quick taps on Save and a restart', async () => {
    const app = await renderSchedule();
    await beginNewTask('Guitar');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      await app.phone.advanceClock(0);
      fireEvent.press(saveButton);
    });
    await app.restart();

    expect(app.getState().data.tasks).toHaveLength(1);
  });

  test('takes sound and vibration from the settings', async () => {
    const app = await renderSchedule({ settings: { sound: false, vibrate: false } });
    await beginNewTask('Guitar');
    await pressButton('Save');

    expect(findTaskNamed(app, 'Guitar')).toMatchObject({ sound: false, vibrate: false });
  });

  test('takes its icon from the name', async () => {
    const app = await renderSchedule();
    await beginNewTask('Evening piano');
    await pressButton('Save');

    expect(findTaskNamed(app, 'Evening piano')?.icon).toBe('piano');
  });

  test('keeps a picked colour and icon when the name changes', async () => {
    const app = await renderSchedule();
    await beginNewTask('Piano');
    await pressButton('Colour and icon');
    await pressControl('radio', 'Rose');
    await pressControl('radio', 'Heart');
    await pressButton('Done');
    await typeText('Name', 'Guitar');
    await pressButton('Save');

    expect(findTaskNamed(app, 'Guitar')).toMatchObject({ color: 'rose', icon: 'heart' });
  });

  test('can go in a schedule that is created from the editor', async () => {
    const app = await renderSchedule();
    await beginNewTask('Run');
    await pressButton('Schedule, My week');
    await pressButton('New schedule');
    await typeText('Schedule name', 'Fitness');
    await pressButton('Create');
    await pressButton('Save');

    expect(app.getState().data.schedules).toMatchObject([
      { id: findTaskNamed(app, 'Run')?.scheduleId, name: 'Fitness' },
    ]);
  });
});

describe('validation', () => {
  test('shows an error at each required field', async () => {
    await renderSchedule();
    await pressButton('Add task');
    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  test.each(['۳۰', ' 30 '])('reads "%s" as 30 minutes', async text => {
    const app = await renderSchedule();
    await beginNewTask('Guitar');
    await typeText('Planned minutes', text);
    await pressButton('Save');

    expect(findTaskNamed(app, 'Guitar')?.plannedMinutes).toBe(30);
  });

  test('rejects "4,5" minutes at the field and keeps what was typed', async () => {
    const app = await renderSchedule();
    await beginNewTask('Guitar');
    await typeText('Planned minutes', '4,5');
    await pressButton('Save');

    expect(app.getState().data.tasks).toEqual([]);
    expect(screen.getByText('Enter a whole number from 1 to 600')).toBeOnTheScreen();
    expect(screen.getByLabelText('Planned minutes')).toHaveDisplayValue('4,5');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Guitar');
  });
});

describe('editing', () => {
  test('keeps the weekdays of a task after another task was edited', async () => {
    const app = await renderSchedule({
      tasks: [buildTask(), buildTask({ name: 'Run', weekdays: [FRIDAY] })],
    });
    await openTaskEditor('Run', 'Friday');
    await pressControl('checkbox', 'Saturday');
    await pressButton('Save');
    await pressButton('Back');
    await openTaskEditor('Guitar');
    await pickDateTime(/^Start time/, '18:30');
    await pressButton('Save');

    expect(app.getState().data.tasks).toMatchObject([
      { name: 'Guitar', weekdays: [MONDAY, WEDNESDAY], startTime: '18:30' },
      { name: 'Run', weekdays: [FRIDAY, SATURDAY], startTime: null },
    ]);
  });

  test('moves the task to another schedule', async () => {
    const app = await renderSchedule({
      schedules: [buildSchedule(), buildSchedule({ id: 'music', name: 'Music' })],
      tasks: [buildTask()],
    });
    await openTaskEditor('Guitar');
    await pressButton('Schedule, My week');
    await pressControl('radio', 'Music');
    await pressButton('Save');

    expect(findTaskNamed(app, 'Guitar')?.scheduleId).toBe('music');
  });
});

describe('closing', () => {
  test('asks nothing when nothing changed', async () => {
    await renderSchedule({ tasks: [buildTask()] });
    await openTaskEditor('Guitar');
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Guitar' })).toBeOnTheScreen();
  });

  test('keeps what was typed on "Keep editing"', async () => {
    await renderSchedule();
    await beginNewTask('Guitar');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Guitar');
  });

  test('saves nothing on "Discard"', async () => {
    await renderSchedule();
    await beginNewTask('Guitar');
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Your week is wide open')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function requestDeletion() {
    const app = await renderSchedule({ tasks: [buildTask()], events: [buildEvent()] });
    await openTaskEditor('Guitar');
    await typeText('Name', 'Unsaved name');
    await pressButton('Delete task');
    return app;
  }

  test('keeps the task when the confirmation is cancelled', async () => {
    const app = await requestDeletion();
    await pressButton('Cancel');

    expect(findTaskNamed(app, 'Guitar')?.deletedAt).toBeNull();
  });

  test('returns to the tabs without the task', async () => {
    await requestDeletion();
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
    expect(listTileNames()).toEqual([]);
  });

  test('keeps the events under the stored task name', async () => {
    const app = await requestDeletion();
    await pressButton('Delete');
    await app.restart();

    expect(listSavedEvents(app)).toMatchObject([{ taskName: 'Guitar' }]);
  });
});
