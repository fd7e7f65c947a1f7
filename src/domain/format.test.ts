import {
  formatClock,
  formatDate,
  formatDateRange,
  formatDiaryDate,
  formatDuration,
  formatEntryCount,
  formatHoursMinutes,
  formatInteger,
  formatTimeOfDay,
  formatWeekdays,
} from './format';

const TODAY = '2027-01-14';

test.each([
  ['weekdayDayMonth', 'Thursday 14 January'],
  ['long', 'Thu 14 Jan 2027'],
  ['monthYear', 'January 2027'],
] as const)('formatDate with pattern %s is "%s"', (pattern, expectedText) => {
  expect(formatDate(TODAY, pattern)).toBe(expectedText);
});

test.each([
  ['2027-01-01', 'Fri 1 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('formatDiaryDate(%s) is "%s"', (date, expectedText) => {
  expect(formatDiaryDate(date, TODAY)).toBe(expectedText);
});

test.each([
  [TODAY, TODAY, 'Thu 14 Jan'],
  [TODAY, '2027-02-01', '14 Jan – 1 Feb'],
  ['2026-12-24', TODAY, '24 Dec 2026 – 14 Jan 2027'],
])('formatDateRange(%s, %s) is "%s"', (fromDate, toDate, expectedText) => {
  expect(formatDateRange(fromDate, toDate, TODAY)).toBe(expectedText);
});

test.each([
  ['18:05', true, '18:05'],
  ['18:05', false, '6:05 PM'],
  ['00:00', false, '12:00 AM'],
  ['12:00', false, '12:00 PM'],
])('formatTimeOfDay(%s, %s) is "%s"', (time, is24Hour, expectedText) => {
  expect(formatTimeOfDay(time, is24Hour)).toBe(expectedText);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 1, 'Every day'],
  [[5, 4, 3, 2, 1], 1, 'Mon–Fri'],
  [[1, 2], 1, 'Mon, Tue'],
  [[0, 5, 6], 1, 'Fri–Sun'],
  [[0, 5, 6], 0, 'Sun, Fri, Sat'],
] as [number[], 0 | 1, string][])(
  'formatWeekdays(%j, %i) is "%s"',
  (weekdays, weekStart, expectedText) => {
    expect(formatWeekdays(weekdays, weekStart)).toBe(expectedText);
  },
);

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [3599, '59:59'],
  [3723, '1:02:03'],
])('formatClock(%d) is "%s"', (totalSec, expectedText) => {
  expect(formatClock(totalSec)).toBe(expectedText);
});

test.each([
  [0, '0:00'],
  [45, '45 s'],
  [59.6, '0:01'],
  [89, '0:01'],
  [90, '0:02'],
  [3570, '1:00'],
  [4_464_300, '1,240:05'],
])('formatHoursMinutes(%d) is "%s"', (totalSec, expectedText) => {
  expect(formatHoursMinutes(totalSec)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [1, '1 s'],
  [1800, '30 min'],
  [3590, '1 h'],
  [3840, '1 h 4 min'],
])('formatDuration(%d) is "%s"', (totalSec, expectedText) => {
  expect(formatDuration(totalSec)).toBe(expectedText);
});

test.each([
  [999, '999'],
  [999.5, '1,000'],
  [1_234_567, '1,234,567'],
])('formatInteger(%d) is "%s"', (value, expectedText) => {
  expect(formatInteger(value)).toBe(expectedText);
});

test.each([
  [0, '0 entries'],
  [1, '1 entry'],
  [1240, '1,240 entries'],
])('formatEntryCount(%i) is "%s"', (eventCount, expectedText) => {
  expect(formatEntryCount(eventCount)).toBe(expectedText);
});
