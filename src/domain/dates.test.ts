import {
  addDays,
  addMonths,
  countDaysInMonth,
  fromDayNumber,
  getWeekday,
  getWeekStartDate,
  listDates,
  listMonths,
  listWeekDates,
  listWeekdays,
  toDateInMonth,
  toDayNumber,
  toMinuteOfDay,
} from './dates';

test.each([
  ['1970-01-01', 0],
  ['1969-12-31', -1],
  ['2027-01-11', 20_829],
])('%s and day number %i convert to each other', (date, dayNumber) => {
  expect([toDayNumber(date), fromDayNumber(dayNumber)]).toEqual([dayNumber, date]);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2027-03-27', 2, '2027-03-29'],
])('addDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -1, '2026-12'],
  ['2027-01', -121, '2016-12'],
])('addMonths(%s, %i) is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  ['2027-01-10', 0],
  ['2027-01-11', 1],
  ['1969-12-27', 6],
])('getWeekday(%s) is %i', (date, expectedWeekday) => {
  expect(getWeekday(date)).toBe(expectedWeekday);
});

test.each([
  ['2027-02', 28],
  ['2000-02', 29],
  ['2027-04', 30],
  ['2027-12', 31],
])('%s has %i days', (month, expectedCount) => {
  expect(countDaysInMonth(month)).toBe(expectedCount);
});

test('toDateInMonth pads the day', () => {
  expect(toDateInMonth('2027-01', 5)).toBe('2027-01-05');
});

test('listDates includes both bounds', () => {
  expect(listDates('2027-10-30', '2027-11-01')).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});

test('listDates is empty for reversed bounds', () => {
  expect(listDates('2027-01-11', '2027-01-01')).toEqual([]);
});

test('listMonths includes both bounds', () => {
  expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('listWeekdays puts Sunday last in a week that starts on Monday', () => {
  expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});

test.each([
  [1, '2027-01-04'],
  [0, '2027-01-10'],
] as const)('with weekStart %i, the week of Sunday 2027-01-10 starts on %s', (weekStart, date) => {
  expect(getWeekStartDate('2027-01-10', weekStart)).toBe(date);
});

test('listWeekDates crosses the end of a year', () => {
  expect(listWeekDates('2027-01-01', 1)).toEqual(listDates('2026-12-28', '2027-01-03'));
});

test('toMinuteOfDay counts from midnight', () => {
  expect(toMinuteOfDay('23:59')).toBe(1439);
});
