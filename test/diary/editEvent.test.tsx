import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { Task } from '../../src/domain/schemas';
import { buildEvent, buildTask } from '../builders';
import { openTab, pressButton, pressControl, typeText } from '../interactions';
import { listSavedEvents } from '../listSavedEvents';
import { renderApp } from '../renderApp';
import { renderCalendar } from './diaryInteractions';

const EVENT = buildEvent({ repetitions: 10, note: 'Slow bridge' });
const RANGE_ERROR = 'Enter a duration from 1 second to 24 hours';

async function renderEditor(tasks: Task[] = [buildTask()]) {
  const app = await renderCalendar({ data: { tasks, events: [EVENT] } });
  await pressButton(/^Guitar, 09:00/);
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('Save', () => {
  test('shows the change in Calendar', async () => {
    await renderEditor();

    await typeText('Minutes', '45');
    await typeText('Repetitions', '25');
    await typeText('Note', 'Chorus clean');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Guitar, 09:00, 25 repetitions, 45 min, Chorus clean' }),
    ).toBeVisible();
  });

  test('survives a restart', async () => {
    const app = await renderEditor();
    await typeText('Note', 'Chorus clean');
    await pressButton('Save');

    await app.restart();

    expect(listSavedEvents(app)).toEqual([{ ...EVENT, note: 'Chorus clean' }]);
  });

  test.each([
    ['was deleted', [buildTask({ archived: true, deletedAt: '2027-01-11T08:30:00.000Z' })]],
    ['has no record', []],
  ])('works for an event whose task %s', async (_title, tasks) => {
    const app = await renderEditor(tasks);

    await typeText('Repetitions', '');
    await pressButton('Save');

    expect(listSavedEvents(app)).toEqual([{ ...EVENT, repetitions: null }]);
  });
});

describe('invalid input', () => {
  test.each([
    ['Minutes', RANGE_ERROR, '0'],
    ['Minutes', 'Minutes: enter a whole number from 0 to 1,440', '4,5'],
    ['Repetitions', 'Enter a whole number from 0 to 100,000', '100001'],
    ['Note', 'Use at most 2,000 characters', 'x'.repeat(2001)],
  ])('in %s shows "%s" and changes nothing', async (label, expectedMessage, text) => {
    const app = await renderEditor();

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listSavedEvents(app)).toEqual([EVENT]);
  });

  test.each(['Hours', 'Minutes', 'Seconds'])('a duration error clears from %s', async label => {
    await renderEditor();
    await typeText('Minutes', '0');
    await pressButton('Save');

    await typeText(label, '1');

    expect(screen.queryByText(RANGE_ERROR)).toBeNull();
  });
});

describe('Delete', () => {
  test('removes the event without asking about unsaved changes', async () => {
    await renderEditor();
    await typeText('Note', 'Unsaved');

    await pressButton('Delete entry');

    expect(screen.getByText('Nothing practised')).toBeVisible();
  });

  test('can be undone', async () => {
    const app = await renderEditor();
    await pressButton('Delete entry');

    await pressButton('Undo');

    expect(listSavedEvents(app)).toEqual([EVENT]);
  });

  test('survives a restart', async () => {
    const app = await renderEditor();
    await pressButton('Delete entry');

    await app.restart();

    expect(listSavedEvents(app)).toEqual([]);
  });
});

describe('leaving', () => {
  test('an unchanged form closes at once', async () => {
    await renderEditor();

    await pressButton('Close');

    expect(screen.queryByText('Edit entry')).toBeNull();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await renderEditor();
    await typeText('Note', 'Unsaved');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  test('"Discard" returns to the unchanged event', async () => {
    await renderEditor();
    await typeText('Note', 'Unsaved');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: /Slow bridge$/ })).toBeVisible();
  });

  test('the system back button asks about unsaved changes', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderEditor();
    await typeText('Note', 'Unsaved');

    const [[, navigationListener] = []] = addListener.mock.calls;
    act(() => void navigationListener?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });
});

test('tick, add a note, untick and Undo restores the same event with its note', async () => {
  const app = await renderApp({ data: { tasks: [buildTask()] } });
  await pressControl('checkbox', 'Guitar done');
  const [tickedEvent] = listSavedEvents(app);
  await openTab('Calendar');
  await pressButton(/^Guitar, 10:00/);
  await typeText('Note', 'Chorus clean');
  await pressButton('Save');
  await openTab('Today');

  await pressControl('checkbox', 'Guitar done');
  await pressButton('Undo');

  expect(listSavedEvents(app)).toEqual([{ ...tickedEvent, note: 'Chorus clean' }]);
});
