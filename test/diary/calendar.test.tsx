import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildEvent, buildTask } from '../builders';
import { openTab, pressButton, pressControl, typeText } from '../interactions';
import type { TestApp } from '../renderApp';
import { renderFinishSheet } from '../timer/timerInteractions';
import { getSelectedDay, renderCalendar, selectDay } from './diaryInteractions';

const BREAK = { id: 'break', taskId: null, fromDate: '2027-01-04', toDate: '2027-01-08' };

async function swipeMonth(app: TestApp, translationX: number): Promise<void> {
  act(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await app.advanceClock(0.1);
}

test('acceptance check 7: Calendar shows a finished session with its note', async () => {
  await renderFinishSheet(buildTask(), 600);
  await typeText('Repetitions', '25');
  await typeText('Note', 'Chorus clean');
  await pressButton('Save');

  await openTab('Calendar');

  expect(
    screen.getByRole('button', { name: 'Guitar, 10:00, 25 repetitions, 10 min, Chorus clean' }),
  ).toHaveTextContent(/Chorus clean/);
});

describe('a day', () => {
  test('without events says "Nothing practised"', async () => {
    await renderCalendar();

    expect(screen.getByText('Nothing practised')).toBeVisible();
  });

  test('lists the task, start time, repetitions, duration and note of each event', async () => {
    const event = buildEvent({ date: '2027-01-06', repetitions: 25, note: 'Chorus clean' });
    await renderCalendar({ data: { events: [event] } });

    await selectDay('Wednesday 6 January');

    expect(screen.getByRole('button', { name: /^Guitar, 09:00/ })).toHaveTextContent(
      'Guitar30:00Started 09:00 · 25 repetitionsChorus clean',
    );
  });

  test('in the future shows its plan', async () => {
    await renderCalendar({ data: { tasks: [buildTask()] } });

    await selectDay('Wednesday 13 January');

    expect(screen.getByText('Planned: Guitar')).toBeVisible();
  });

  test('in the future does not offer "Add entry"', async () => {
    await renderCalendar();

    await selectDay('Tuesday 12 January');

    expect(screen.queryByRole('button', { name: 'Add entry' })).toBeNull();
  });

  test('in a break links to the days off', async () => {
    await renderCalendar({ data: { skipPeriods: [BREAK] } });
    await selectDay('Tuesday 5 January, nothing practised, day off');

    await pressButton(/^On a break, 4 Jan – 8 Jan/);

    expect(screen.getByRole('heading', { name: 'Days off' })).toBeVisible();
  });

  test('names its skipped task', async () => {
    const skipPeriod = { id: 'a', taskId: 'guitar', fromDate: '2027-01-11', toDate: '2027-01-11' };
    await renderCalendar({ data: { tasks: [buildTask()], skipPeriods: [skipPeriod] } });

    expect(screen.getByText('Skipped: Guitar')).toBeVisible();
  });
});

describe('changing the month', () => {
  test('the previous month opens on its last practised day', async () => {
    await renderCalendar({ data: { events: [buildEvent({ date: '2026-12-18' })] } });

    await pressButton('Previous month');

    expect(getSelectedDay()).toHaveAccessibleName('Friday 18 December, 1 entry, 30 min');
  });

  test.each([
    ['a swipe to the left', -120, 'February 2027'],
    ['a swipe to the right', 120, 'December 2026'],
    ['a short drag', 20, 'January 2027'],
  ])('%s of %i points shows %s', async (_title, translationX, expectedMonth) => {
    const app = await renderCalendar();

    await swipeMonth(app, translationX);

    expect(screen.getByLabelText(new RegExp(`^Choose month, ${expectedMonth}`))).toBeVisible();
  });

  test('"Back to today" returns from another month', async () => {
    await renderCalendar();
    await pressButton('Next month');

    await pressButton('Back to today');

    expect(getSelectedDay()).toHaveAccessibleName(/^Monday 11 January, today/);
  });

  test('a month years ago is three taps away', async () => {
    const event = buildEvent({ date: '2019-03-05', note: 'First lesson' });
    await renderCalendar({ data: { events: [event] } });

    await pressButton(/^Choose month/);
    await pressControl('radio', '2019');
    await pressControl('radio', 'March 2019, 30 min');

    expect(screen.getByText('First lesson')).toBeVisible();
  });
});

describe('time', () => {
  test('the week starts on the day chosen in the settings', async () => {
    await renderCalendar({ data: { settings: { weekStart: 0 } } });

    expect(screen.getByTestId('weekday-titles', { includeHiddenElements: true })).toHaveTextContent(
      'SunMonTueWedThuFriSat',
    );
  });

  test('today follows midnight into the next month', async () => {
    const app = await renderCalendar({ localTime: '2027-01-31 23:59' });

    await app.advanceClock(120);

    expect(getSelectedDay()).toHaveAccessibleName(/^Monday 1 February, today/);
  });

  test('another selected day stays selected at midnight', async () => {
    const app = await renderCalendar({ localTime: '2027-01-31 23:59' });
    await selectDay('Tuesday 5 January');

    await app.spendInBackground(120);

    expect(getSelectedDay()).toHaveAccessibleName(/^Tuesday 5 January/);
  });

  test('an event at 23:30 on the day that DST ends is listed on that day', async () => {
    const event = buildEvent({ date: '2027-10-31', startedAt: '2027-10-31T22:30:00.000Z' });
    await renderCalendar({ localTime: '2027-11-01 10:00', data: { events: [event] } });

    await pressButton('Previous month');
    await selectDay('Sunday 31 October, 1 entry');

    expect(screen.getByRole('button', { name: 'Guitar, 23:30, 30 min' })).toBeVisible();
  });

  test('an event keeps its date after a move from Berlin to New York', async () => {
    const event = buildEvent({ date: '2027-01-10', startedAt: '2027-01-09T23:30:00.000Z' });
    const app = await renderCalendar({ data: { events: [event] } });

    app.services.clock.timeZone = 'America/New_York';
    await app.spendInBackground(60);

    expect(screen.getByLabelText('Sunday 10 January, 1 entry, 30 min')).toBeVisible();
  });

  test("start times follow the phone's 12-hour clock", async () => {
    const app = await renderCalendar({ data: { events: [buildEvent()] } });

    app.services.clock.is24Hour = false;
    await app.spendInBackground(1);

    expect(screen.getByRole('button', { name: 'Guitar, 9:00 AM, 30 min' })).toBeVisible();
  });
});
