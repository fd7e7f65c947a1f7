import { screen } from '@testing-library/react-native';

import { buildEvent, buildIntervalTask, buildTask, FRIDAY } from '../builders';
import { pressButton } from '../interactions';
import { listSavedEvents } from '../listSavedEvents';
import { renderApp } from '../renderApp';
import {
  discardPractice,
  getDial,
  getDurationInputValues,
  renderRunningTimer,
} from './timerInteractions';

const GUITAR = buildTask();
const TABATA = buildIntervalTask();

describe('the timer button without a session', () => {
  async function renderIdleTimer() {
    const app = await renderApp({ data: { tasks: [TABATA] } });
    await pressButton('Start a timer');
    await pressButton(/^Tabata/);
    return app;
  }

  test('offers every active task, with the unfinished ones of today first', async () => {
    const tasks = [
      GUITAR,
      TABATA,
      buildTask({ name: 'Chess', weekdays: [FRIDAY] }),
      buildTask({ name: 'Drums', archived: true, planRevisions: [] }),
    ];
    await renderApp({ data: { tasks, events: [buildEvent()] } });
    await pressButton('Start a timer');
    const names = screen.getAllByText(/^(Chess|Drums|Guitar|Tabata)$/);
    expect(names.map(name => name.children[0])).toEqual(['Tabata', 'Chess', 'Guitar']);
  });

  test('leads to the task editor when there are no tasks', async () => {
    await renderApp();
    await pressButton('Start a timer');
    await pressButton('Add task');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('opens a preview of the chosen task and starts nothing', async () => {
    const app = await renderIdleTimer();
    expect(getDial()).toHaveAccessibleName('1:20, 3 rounds');
    expect(app.getState().data.session).toBeNull();
  });

  test('Start in the preview runs the timer', async () => {
    const app = await renderIdleTimer();
    await pressButton('Start');
    await app.advanceClock(6);
    expect(getDial()).toHaveAccessibleName('Work, round 1 of 3, 0:14 left');
  });
});

describe('a minimised timer', () => {
  async function renderMinimizedTimer(task = GUITAR) {
    const app = await renderRunningTimer(task);
    await pressButton('Minimise');
    return app;
  }

  test('ticks on the timer button, whose name has no time in it', async () => {
    const app = await renderMinimizedTimer();
    await app.advanceClock(12);
    expect(screen.getByRole('button', { name: 'Open timer, Guitar, running' })).toHaveTextContent(
      '0:12',
    );
  });

  test('opens again from the timer button', async () => {
    const app = await renderMinimizedTimer();
    await app.advanceClock(12);
    await pressButton(/^Open timer/);
    expect(getDial()).toHaveAccessibleName('0:12 of 30 min');
  });

  test('opens the Finish sheet when its last round ends', async () => {
    const app = await renderMinimizedTimer(TABATA);
    await app.spendInBackground(78);
    await app.advanceClock(2);
    expect(getDurationInputValues()).toEqual(['0', '1', '20']);
  });
});

describe('starting Tabata while Guitar runs', () => {
  async function renderSwitchPrompt(elapsedSec = 60) {
    const app = await renderRunningTimer(GUITAR, { data: { tasks: [GUITAR, TABATA] } });
    await app.spendInBackground(elapsedSec);
    await pressButton('Minimise');
    await pressButton('Start Tabata');
    return app;
  }

  test('asks to stop Guitar first', async () => {
    await renderSwitchPrompt();
    expect(screen.getByRole('heading', { name: 'Stop Guitar first?' })).toBeOnTheScreen();
  });

  test('keeps Guitar running when that is declined', async () => {
    const app = await renderSwitchPrompt();
    await pressButton('Keep this timer');
    await app.advanceClock(1);
    expect(getDial()).toHaveAccessibleName('1:01 of 30 min');
  });

  test('does not start Tabata later when that was declined', async () => {
    const app = await renderSwitchPrompt();
    await pressButton('Keep this timer');
    await pressButton('Stop');
    await pressButton('Save');
    expect(app.getState().data.session).toBeNull();
  });

  test('starts Tabata after Guitar is saved', async () => {
    const app = await renderSwitchPrompt();
    await pressButton('Stop and switch');
    await pressButton('Save');
    expect(listSavedEvents(app)).toMatchObject([{ taskName: 'Guitar', durationSec: 60 }]);
    expect(getDial()).toHaveAccessibleName('Work, round 1 of 3, 0:20 left');
  });

  test('starts Tabata after Guitar is discarded', async () => {
    await renderSwitchPrompt();
    await pressButton('Stop and switch');
    await discardPractice();
    expect(getDial()).toHaveAccessibleName('Work, round 1 of 3, 0:20 left');
  });

  test('starts Tabata at once when Guitar was too short to save', async () => {
    await renderSwitchPrompt(2);
    await pressButton('Stop and switch');
    expect(getDial()).toHaveAccessibleName('Work, round 1 of 3, 0:20 left');
  });
});
