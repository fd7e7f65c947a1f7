import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { insertEvents } from '../../src/domain/events';
import { buildEvent, buildTask } from '../builders';
import { openTab, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { renderStatistics } from './statisticsInteractions';

const TOAST_DURATION_SEC = 4;

function listToastNames(): unknown[] {
  return screen
    .queryAllByRole('status', { name: /awards? earned/i })
    .map(toast => toast.props['aria-label'] as unknown);
}

async function tickGuitar(plannedMinutes = 30) {
  const tasks = [buildTask({ plannedMinutes }), buildTask({ name: 'Run' })];
  const app = await renderApp({ data: { tasks } });
  await pressControl('checkbox', 'Guitar done');
  return app;
}

describe('the award toast', () => {
  test('names "First practice" after the first tick', async () => {
    await tickGuitar();

    expect(screen.getByRole('status', { name: /^Award earned/ })).toHaveTextContent(
      /First practice/,
    );
  });

  test('is announced to screen readers once', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    announce.mockClear();
    const app = await tickGuitar();

    await app.advanceClock(TOAST_DURATION_SEC);

    expect(announce.mock.calls.filter(([text]) => text.startsWith('Award'))).toEqual([
      ['Award earned: First practice'],
    ]);
  });

  test('plays the success haptic after that of the tick', async () => {
    const app = await tickGuitar();
    const trigger = jest.spyOn(app.services.haptics, 'trigger');

    await app.advanceClock(1);

    expect(trigger.mock.calls).toEqual([['success']]);
  });

  test('leaves by itself', async () => {
    const app = await tickGuitar();

    await app.advanceClock(TOAST_DURATION_SEC);

    expect(listToastNames()).toEqual([]);
  });

  test('shows two awards one after the other', async () => {
    const app = await tickGuitar(600);
    const firstNames = listToastNames();

    await app.advanceClock(TOAST_DURATION_SEC);

    expect([firstNames, listToastNames()]).toEqual([
      ['Award earned: First practice'],
      ['Award earned: 10 hours'],
    ]);
  });

  test('stands for all of them when four awards are earned at once', async () => {
    const app = await renderApp({ data: { tasks: [buildTask()] } });
    const events = Array.from({ length: 10 }, (_, index) =>
      buildEvent({ id: `event-${index}`, durationSec: 3600, repetitions: 100 }),
    );

    act(() => app.getState().commit({ eventsByMonth: insertEvents({}, events) }));
    const firstNames = listToastNames();
    await app.advanceClock(TOAST_DURATION_SEC);

    expect([firstNames, listToastNames()]).toEqual([
      ['4 awards earned: See them in Statistics'],
      [],
    ]);
  });

  test('waits until a sheet is closed', async () => {
    const app = await renderApp({ data: { tasks: [buildTask()] } });
    await pressButton('Settings');
    await pressButton(/^Theme/);
    act(() => void app.getState().toggleTick('guitar'));
    await app.advanceClock(TOAST_DURATION_SEC);

    await pressButton('Dismiss');

    expect(listToastNames()).toEqual(['Award earned: First practice']);
  });

  test('is not repeated on the next screen', async () => {
    const app = await tickGuitar();
    await app.advanceClock(1);
    await openTab('Statistics');

    await pressButton('Awards');

    expect(listToastNames()).toEqual([]);
  });

  test('appears on the screen that an editor returns to', async () => {
    const app = await renderApp({ data: { tasks: [buildTask()] } });
    await pressButton('Add entry');

    await pressButton('Save');
    await app.advanceClock(1);

    expect(listToastNames()).toEqual(['Award earned: First practice']);
  });
});

describe('the Awards screen', () => {
  const event = buildEvent();

  async function renderAwards() {
    const awards = [{ code: 'first_practice', earnedAt: '2027-01-10T23:30:00.000Z' }];
    const app = await renderStatistics({ data: { tasks: [buildTask()], events: [event], awards } });
    await pressButton('Awards');
    return app;
  }

  test('shows the local date of an earned award', async () => {
    await renderAwards();

    expect(
      screen.getByRole('button', { name: 'First practice, earned 11 Jan 2027' }),
    ).toBeOnTheScreen();
  });

  test('shows the progress of a locked award', async () => {
    await renderAwards();

    expect(screen.getByRole('button', { name: '10 occasions, locked, 1 of 10' })).toBeOnTheScreen();
  });

  test('names the closest locked award', async () => {
    await renderAwards();

    expect(screen.getByText('Closest: 7-day streak')).toBeOnTheScreen();
  });

  test('explains how an award is earned', async () => {
    await renderAwards();

    await pressButton(/^100 hours/);

    expect(screen.getByText(/^Practise one task for 100 hours/)).toBeOnTheScreen();
  });

  test('keeps an award after its entry is deleted', async () => {
    const app = await renderAwards();

    act(() => app.getState().deleteEvent(event));

    expect(screen.getByText('1 of 12 earned')).toBeOnTheScreen();
  });
});
