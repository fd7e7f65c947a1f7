import { toTimestamp } from './dates';
import { createNow, getUtcOffsetMin, toEpochMs, toLocalDate, toLocalTime } from './timeZones';

const BERLIN = 'Europe/Berlin';

test.each([
  [BERLIN, '2027-01-11T12:00Z', 60],
  [BERLIN, '2027-07-11T12:00Z', 120],
  ['America/New_York', '2027-01-11T12:00Z', -300],
  ['Asia/Kathmandu', '2027-01-11T12:00Z', 345],
  ['UTC', '2027-01-11T12:00Z', 0],
])('the offset of %s at %s is %i minutes', (timeZone, timestamp, expectedMin) => {
  expect(getUtcOffsetMin(Date.parse(timestamp), timeZone)).toBe(expectedMin);
});

test.each([
  [BERLIN, '2027-01-12', '00:30'],
  ['America/New_York', '2027-01-11', '18:30'],
])('23:30 UTC in %s is %s %s', (timeZone, expectedDate, expectedTime) => {
  const epochMs = Date.parse('2027-01-11T23:30Z');

  expect([toLocalDate(epochMs, timeZone), toLocalTime(epochMs, timeZone)]).toEqual([
    expectedDate,
    expectedTime,
  ]);
});

test.each([
  ['a winter time', '2027-03-22', '09:00', '2027-03-22T08:00:00.000Z'],
  ['a summer time', '2027-03-29', '09:00', '2027-03-29T07:00:00.000Z'],
  ['a skipped time by adding the gap', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['a repeated time to its first instant', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['the end of a 25-hour day', '2027-10-31', '23:30', '2027-10-31T22:30:00.000Z'],
])('toEpochMs converts %s', (_title, date, time, expectedTimestamp) => {
  expect(toTimestamp(toEpochMs(date, time, BERLIN))).toBe(expectedTimestamp);
});

test("a zone that is not in the bundled data uses the engine's offset", () => {
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);

  const localTime = toLocalTime(Date.parse('2027-01-11T12:00Z'), 'GMT+05:30');
  getOffset.mockRestore();

  expect(localTime).toBe('17:30');
});

test('createNow takes today from the zone', () => {
  expect(createNow(Date.parse('2027-01-11T23:30Z'), BERLIN).today).toBe('2027-01-12');
});
