import { buildTask, TODAY } from '../../../test/builders';
import { createNow, toEpochMs } from '../timeZones';
import type { NewEventFormValues } from './newEventForm';
import { createNewEventFormSchema, getNewEventDefaults } from './newEventForm';

const TIME_ZONE = 'Europe/Berlin';
const YESTERDAY = '2027-01-10';

const createNowAt = (time: string) => createNow(toEpochMs(TODAY, time, TIME_ZONE), TIME_ZONE);
const NOW = createNowAt('10:00');

function parseForm(overrides: Partial<NewEventFormValues>) {
  const values = { ...getNewEventDefaults(buildTask(), TODAY, NOW), ...overrides };
  return createNewEventFormSchema(() => NOW).safeParse(values);
}

function listInvalidFields(overrides: Partial<NewEventFormValues>) {
  return parseForm(overrides).error?.issues.map(issue => issue.path[0]) ?? [];
}

describe('the schema', () => {
  test('converts the date and the local start time to a timestamp', () => {
    expect(parseForm({ date: '2026-07-01', startTime: '00:30' }).data).toEqual({
      taskId: 'guitar',
      date: '2026-07-01',
      startedAt: '2026-06-30T22:30:00.000Z',
      durationSec: 1800,
      repetitions: null,
      note: null,
    });
  });

  test.each([
    ['accepts the current minute', { startTime: '10:00' }, []],
    ['accepts a late time on a past date', { date: YESTERDAY, startTime: '23:59' }, []],
    ['rejects the next minute', { startTime: '10:01' }, ['startTime']],
    ['rejects tomorrow', { date: '2027-01-12' }, ['date']],
    ['rejects a missing task', { taskId: '' }, ['taskId']],
    [
      'reports a future time together with other errors',
      { startTime: '10:01', repetitions: 'x' },
      ['repetitions', 'startTime'],
    ],
  ])('%s', (_title, overrides, expectedFields) => {
    expect(listInvalidFields(overrides)).toEqual(expectedFields);
  });
});

describe('getNewEventDefaults', () => {
  test('takes the duration from the planned minutes', () => {
    const { durationSec } = getNewEventDefaults(buildTask({ plannedMinutes: 90 }), TODAY, NOW);

    expect(durationSec).toEqual({ hours: '1', minutes: '30', seconds: '0' });
  });

  test.each([
    ['the planned time on a past date', '18:00', YESTERDAY, '18:00'],
    ['noon on a past date for an untimed task', null, YESTERDAY, '12:00'],
    ['the planned time once it has passed today', '07:00', TODAY, '07:00'],
    ['the planned minutes before now while the planned time is ahead', '18:00', TODAY, '09:30'],
  ])('starts at %s', (_title, startTime, date, expectedTime) => {
    expect(getNewEventDefaults(buildTask({ startTime }), date, NOW).startTime).toBe(expectedTime);
  });

  test('does not start before midnight', () => {
    expect(getNewEventDefaults(buildTask(), TODAY, createNowAt('00:10')).startTime).toBe('00:00');
  });
});
