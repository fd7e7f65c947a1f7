import { screen } from '@testing-library/react-native';

import { buildTask } from '../builders';
import { pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

async function tickGuitarWithFullStorage() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await renderApp({ data: { tasks: [buildTask(), buildTask({ name: 'Spanish' })] } });
  app.services.storage.shouldFailWrites = true;
  await pressControl('checkbox', 'Guitar done');
  app.services.storage.shouldFailWrites = false;
  return app;
}

test('a failed write keeps the tick and shows an error', async () => {
  await tickGuitarWithFullStorage();

  expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeChecked();
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

test('the next save retries a failed write', async () => {
  const app = await tickGuitarWithFullStorage();

  await pressControl('checkbox', 'Spanish done');
  await app.restart();

  expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeChecked();
});

test('returning to the foreground retries a failed write', async () => {
  const app = await tickGuitarWithFullStorage();

  await app.spendInBackground(1);
  await app.restart();

  expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeChecked();
});

test('an error during the Finish sheet waits until the sheet closes', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await renderApp({ data: { tasks: [buildTask()] } });
  await pressButton('Start Guitar');
  await app.spendInBackground(60);
  app.services.storage.shouldFailWrites = true;

  await pressButton('Stop');
  await app.advanceClock(30);

  expect(app.getState().toast).toMatchObject({ tone: 'error' });
});
