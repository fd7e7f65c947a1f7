import { buildTask } from '../builders';
import { renderApp } from '../renderApp';

test('without a timer, the only pending timeout is the one for midnight', async () => {
  const app = await renderApp({ data: { tasks: [buildTask()] } });

  await app.advanceClock(30);

  expect(jest.getTimerCount()).toBe(1);
});
