import { fireEvent, screen } from '@testing-library/react-native';

import { ALL_WEEKDAYS } from '../../src/domain/dates';
import type { Task } from '../../src/domain/schemas';
import { buildEvent, buildTask } from '../builders';
import { openTab, pickDateTime, pressButton, pressControl, typeText } from '../interactions';
import { listSavedEvents } from '../listSavedEvents';
import { renderCalendar, selectDay } from './diaryInteractions';

const GUITAR = buildTask({ startTime: '18:00' });
const SPANISH = buildTask({ name: 'Spanish', plannedMinutes: 15, startTime: '07:30' });

async function renderEditor(tasks: Task[] = [GUITAR, SPANISH]) {
  const app = await renderCalendar({ data: { tasks } });
  await pressButton('Add entry');
  return app;
}

async function selectTask(name: string): Promise<void> {
  await pressButton(/^Task, /);
  await pressControl('radio', name);
}

test("an entry on a past day takes its task's planned time and minutes", async () => {
  await renderCalendar({ data: { tasks: [GUITAR, SPANISH] } });
  await selectDay('Tuesday 5 January');
  await pressButton('Add entry');

  await selectTask('Spanish');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Spanish, 07:30, 15 min' })).toBeVisible();
});

test('a task that was missed on a past day is logged in two taps', async () => {
  const events = [buildEvent({ date: '2027-01-11' })];
  await renderCalendar({
    localTime: '2027-01-12 10:00',
    data: { tasks: [GUITAR, SPANISH], events },
  });
  await selectDay('Monday 11 January');

  await pressButton(/^Missed: Spanish/);
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Spanish, 07:30, 15 min' })).toBeVisible();
});

test('an empty past day opens an entry for its first planned task', async () => {
  await renderCalendar({ localTime: '2027-01-12 10:00', data: { tasks: [GUITAR, SPANISH] } });
  await selectDay('Monday 11 January');

  await pressButton(/^Nothing practised/);

  expect(screen.getByRole('button', { name: 'Task, Spanish' })).toBeVisible();
});

test('an entry with a picked date and time survives a restart', async () => {
  const app = await renderEditor([GUITAR]);
  await pickDateTime(/^Date, /, '2026-07-01');
  await pickDateTime(/^Start time, /, '21:15');
  await pressButton('Save');

  await app.restart();

  expect(listSavedEvents(app)).toMatchObject([
    { taskId: 'guitar', date: '2026-07-01', startedAt: '2026-07-01T19:15:00.000Z' },
  ]);
});

test('choosing a task keeps the duration and start time that the user entered', async () => {
  const app = await renderEditor();
  await typeText('Minutes', '42');
  await pickDateTime(/^Start time, /, '06:00');

  await selectTask('Spanish');
  await pressButton('Save');

  expect(listSavedEvents(app)).toMatchObject([
    { durationSec: 2520, startedAt: '2027-01-11T05:00:00.000Z' },
  ]);
});

test('two quick taps on Save add one event', async () => {
  const app = await renderEditor([GUITAR]);
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await app.advanceClock(0);

  expect(listSavedEvents(app)).toHaveLength(1);
});

test('a missing task is a field error and adds nothing', async () => {
  const app = await renderEditor();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a task');
  expect(listSavedEvents(app)).toEqual([]);
});

test('a start time in the future is a field error and adds nothing', async () => {
  const app = await renderEditor([GUITAR]);

  await pickDateTime(/^Start time, /, '10:01');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a time that has passed');
  expect(listSavedEvents(app)).toEqual([]);
});

test('moving the date into the past clears the start time error', async () => {
  await renderEditor([GUITAR]);
  await pickDateTime(/^Start time, /, '22:00');

  await pickDateTime(/^Date, /, '2027-01-10');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('archived tasks are offered and deleted tasks are not', async () => {
  const archivedTask = buildTask({ name: 'Piano', archived: true });
  const deletedTask = buildTask({ name: 'Run', archived: true, deletedAt: GUITAR.createdAt });
  await renderEditor([GUITAR, archivedTask, deletedTask]);

  await pressButton(/^Task, /);

  expect(screen.getByRole('radio', { name: 'Piano' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Run' })).toBeNull();
});

test('closing after choosing a task asks before discarding', async () => {
  await renderEditor();
  await selectTask('Spanish');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('without tasks, adding one leads on to its entry', async () => {
  await renderEditor([]);

  await pressButton('Add task');
  await typeText('Name', 'Piano');
  await pressControl('checkbox', 'Monday');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Task, Piano' })).toBeVisible();
});

test('an entry for a missed yesterday joins the streak again', async () => {
  const task = buildTask({ weekdays: ALL_WEEKDAYS, fromDate: '2027-01-08' });
  const events = ['2027-01-08', '2027-01-09', '2027-01-11'].map(date => buildEvent({ date }));
  await renderCalendar({ data: { tasks: [task], events } });

  await selectDay('Sunday 10 January');
  await pressButton('Add entry');
  await pressButton('Save');
  await openTab('Today');

  expect(screen.getByText('4-day streak')).toBeVisible();
});
