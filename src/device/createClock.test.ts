import { getTimeZone, uses24HourClock } from 'react-native-localize';

import { createClock } from './createClock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn(), uses24HourClock: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(createClock().getNowMs()).toBe(1_800_000_000_000);
});

test('follows a time-zone change without a restart', () => {
  jest.mocked(getTimeZone).mockReturnValueOnce('Europe/London').mockReturnValueOnce('Asia/Tokyo');
  const clock = createClock();

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/London', 'Asia/Tokyo']);
});

test('follows a change of the 24-hour setting', () => {
  jest.mocked(uses24HourClock).mockReturnValueOnce(true).mockReturnValueOnce(false);
  const clock = createClock();

  expect([clock.uses24HourClock(), clock.uses24HourClock()]).toEqual([true, false]);
});
