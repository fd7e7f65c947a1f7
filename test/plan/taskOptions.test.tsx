import { screen } from '@testing-library/react-native';

import { buildIntervalTask, buildTask } from '../builders';
import { pickDateTime, pressButton, pressControl, typeText } from '../interactions';
import {
  beginNewTask,
  findTaskNamed,
  listReminders,
  openTaskEditor,
  renderSchedule,
} from './planInteractions';

describe('intervals', () => {
  async function renderNewTabata() {
    const app = await renderSchedule();
    await beginNewTask('Tabata');
    await pressControl('radio', 'Intervals');
    await typeText('Work seconds', '20');
    await typeText('Rest seconds', '10');
    await typeText('Rounds', '8');
    return app;
  }

  test('keeps every interval setting after a restart', async () => {
    const app = await renderNewTabata();
    await pressControl('switch', 'Vibration');
    await pressButton('More options');
    await typeText('Get-ready seconds', '15');
    await typeText('Round names', 'Left\nRight');
    await pressButton('Save');
    await app.restart();

    expect(findTaskNamed(app, 'Tabata')).toMatchObject({
      mode: 'interval',
      workSec: 20,
      restSec: 10,
      rounds: 8,
      sound: true,
      vibrate: false,
      prepareSec: 15,
      roundNames: ['Left', 'Right'],
    });
  });

  test('shows the total length', async () => {
    await renderNewTabata();

    expect(screen.getByLabelText('Total length 3:50')).toBeOnTheScreen();
  });

  test('plans the total length for a new task', async () => {
    await renderNewTabata();

    expect(screen.getByLabelText('Planned minutes')).toHaveDisplayValue('4');
  });

  test('plans the initial minutes again in plain mode', async () => {
    await renderNewTabata();
    await pressControl('radio', 'Plain timer');

    expect(screen.getByLabelText('Planned minutes')).toHaveDisplayValue('20');
  });

  test('keeps planned minutes that were typed', async () => {
    await renderNewTabata();
    await typeText('Planned minutes', '10');
    await typeText('Rounds', '4');

    expect(screen.getByLabelText('Planned minutes')).toHaveDisplayValue('10');
  });

  test('offers the total length in place of planned minutes that were typed', async () => {
    await renderNewTabata();
    await typeText('Planned minutes', '10');
    await pressButton('Plan 4 min to match the intervals');

    expect(screen.getByLabelText('Planned minutes')).toHaveDisplayValue('4');
  });

  test('names the invalid field in its error', async () => {
    await renderNewTabata();
    await typeText('Rounds', '100');
    await pressButton('Save');

    expect(screen.getByText('Rounds: Enter a whole number from 1 to 99')).toBeOnTheScreen();
  });

  test('saves a plain task although a hidden interval field is invalid', async () => {
    const app = await renderNewTabata();
    await typeText('Work seconds', '1');
    await pressButton('Save');
    await pressControl('radio', 'Plain timer');
    await pressButton('Save');

    expect(findTaskNamed(app, 'Tabata')).toMatchObject({ mode: 'plain', workSec: null });
  });

  test('keeps typed values across a switch to plain and back', async () => {
    await renderNewTabata();
    await pressControl('radio', 'Plain timer');
    await pressControl('radio', 'Intervals');

    expect(screen.getByLabelText('Work seconds')).toHaveDisplayValue('20');
  });
});

describe('more options', () => {
  const PRIOR_HOURS_LABEL = 'Hours practised before Rondo';

  async function renderWithPriorHours(text: string) {
    const app = await renderSchedule();
    await beginNewTask('Guitar');
    await pressButton('More options');
    await typeText(PRIOR_HOURS_LABEL, text);
    await pressButton('More options');
    return app;
  }

  test('keeps the hours practised before Rondo after a restart', async () => {
    const app = await renderWithPriorHours('250');
    await pressButton('Save');
    await app.restart();

    expect(findTaskNamed(app, 'Guitar')?.priorHours).toBe(250);
  });

  test.each([
    ['keeps imported fractional hours when the name is edited', 'Name', 'Bass', 12.5],
    ['replaces imported fractional hours with typed ones', PRIOR_HOURS_LABEL, '20', 20],
  ])('%s', async (_title, label, text, expectedHours) => {
    const app = await renderSchedule({ tasks: [buildTask({ priorHours: 12.5 })] });
    await openTaskEditor('Guitar');
    await typeText(label, text);
    await pressButton('Save');

    expect(app.getState().data.tasks).toMatchObject([{ priorHours: expectedHours }]);
  });

  test('expands to show the error of a collapsed field', async () => {
    await renderWithPriorHours('lots');
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 0 to 100,000')).toBeOnTheScreen();
  });

  test('stays expanded once the error is corrected', async () => {
    await renderWithPriorHours('lots');
    await pressButton('Save');
    await typeText(PRIOR_HOURS_LABEL, '2');

    expect(screen.getByLabelText(PRIOR_HOURS_LABEL)).toHaveDisplayValue('2');
  });

  test('starts expanded for a task that uses one of its fields', async () => {
    await renderSchedule({ tasks: [buildIntervalTask({ roundNames: ['Left', 'Right'] })] });
    await openTaskEditor('Tabata');

    expect(screen.getByLabelText('Round names')).toHaveDisplayValue('Left\nRight');
  });
});

describe('the reminder', () => {
  const START_TIME_ERROR = 'A reminder needs a start time';

  async function renderWithReminder(permission: 'granted' | 'denied' | 'notAsked' = 'granted') {
    const app = await renderSchedule();
    app.services.notifier.permission = permission;
    await beginNewTask('Guitar');
    await pressControl('switch', 'Reminder');
    return app;
  }

  test('acceptance check 11: with permission denied, a banner links to the system settings', async () => {
    const app = await renderWithReminder('denied');
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    await pressButton('Open system settings');

    expect(app.services.notifier.openedSettingsPages).toHaveLength(1);
  });

  test('asks for permission when it is switched on', async () => {
    const app = await renderWithReminder('notAsked');

    expect(app.services.notifier.promptCount).toBe(1);
  });

  test('shows no banner with permission granted', async () => {
    await renderWithReminder();

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  test('cannot be saved without a start time', async () => {
    const app = await renderWithReminder();
    await pressButton('Save');

    expect(screen.getByText(START_TIME_ERROR)).toBeOnTheScreen();
    expect(app.getState().data.tasks).toEqual([]);
  });

  test('clears the start time error when a time is picked', async () => {
    await renderWithReminder();
    await pickDateTime(/^Start time/, '18:00');

    expect(screen.queryByText(START_TIME_ERROR)).toBeNull();
  });

  test('clears the start time error when it is switched off', async () => {
    await renderWithReminder();
    await pressControl('switch', 'Reminder');

    expect(screen.queryByText(START_TIME_ERROR)).toBeNull();
  });

  test('is scheduled at the start time less the offset', async () => {
    const app = await renderWithReminder();
    await pickDateTime(/^Start time/, '18:00');
    await typeText('Minutes before the start', '30');
    await pressButton('Save');

    // 17:30 in Berlin.
    expect(listReminders(app)).toMatchObject([{ dueMs: Date.parse('2027-01-11T16:30:00Z') }]);
  });
});
