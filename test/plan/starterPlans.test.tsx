import { screen } from '@testing-library/react-native';

import { buildTask } from '../builders';
import { pressButton, pressControl, typeText } from '../interactions';
import { renderApp } from '../renderApp';
import {
  chooseMenuOption,
  findTaskNamed,
  listTileNames,
  openTaskEditor,
  renderSchedule,
  restartOnSchedule,
} from './planInteractions';

const WORKOUT_TILES = ['Circuit on Monday', 'Tabata on Wednesday', 'Circuit on Friday'];

async function addWorkoutPlan(): Promise<void> {
  await pressButton(/^Interval workouts, /);
  await pressButton('Add to my week');
}

describe('from a fresh install', () => {
  test('runs a timer within five taps on a day of the plan', async () => {
    const app = await renderApp();
    await addWorkoutPlan();
    await pressButton('Start Circuit');

    expect(app.getState().data.session).toMatchObject({ taskName: 'Circuit', state: 'running' });
  });

  test('runs a timer within five taps on a rest day of the plan', async () => {
    const app = await renderApp({ localTime: '2027-01-12 10:00' });
    await addWorkoutPlan();
    await pressButton('Start a timer');
    await pressButton(/^Circuit, /);
    await pressButton('Start');

    expect(app.getState().data.session).toMatchObject({ taskName: 'Circuit', state: 'running' });
  });

  test('shows the week when the added plan has no task today', async () => {
    await renderApp({ localTime: '2027-01-12 10:00' });
    await addWorkoutPlan();

    expect(listTileNames()).toEqual(WORKOUT_TILES);
  });

  test('keeps the plan after a restart', async () => {
    const app = await renderApp();
    await addWorkoutPlan();
    await restartOnSchedule(app);

    expect(listTileNames()).toEqual(WORKOUT_TILES);
  });
});

describe('from the Schedule menu', () => {
  async function renderGallery() {
    const app = await renderSchedule({ tasks: [buildTask()] });
    await chooseMenuOption('Browse starter plans');
    return app;
  }

  test('previews a plan without adding it', async () => {
    const app = await renderGallery();
    await pressButton(/^Interval workouts, /);

    expect(screen.getByText('8 rounds of 0:20, with 0:10 rest')).toBeOnTheScreen();
    expect(app.getState().data.tasks).toHaveLength(1);
  });

  test('returns from a preview to the gallery', async () => {
    await renderGallery();
    await pressButton(/^Meditation, /);
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Starter plans' })).toBeOnTheScreen();
  });

  test('selects the added plan in the week view', async () => {
    await renderGallery();
    await addWorkoutPlan();

    expect(screen.getByRole('radio', { name: 'Interval workouts' })).toBeChecked();
  });

  test('does not offer to add a plan twice', async () => {
    await renderGallery();
    await addWorkoutPlan();
    await chooseMenuOption('Browse starter plans');
    await pressButton(/^Interval workouts, /);

    expect(screen.getByRole('button', { name: 'Already in your schedules' })).toBeDisabled();
  });

  test('lets an added task be edited like any other', async () => {
    const app = await renderGallery();
    await addWorkoutPlan();
    await openTaskEditor('Circuit');
    await typeText('Rounds', '10');
    await pressControl('checkbox', 'Friday');
    await pressButton('Save');

    expect(findTaskNamed(app, 'Circuit')).toMatchObject({ rounds: 10, weekdays: [1] });
  });
});
