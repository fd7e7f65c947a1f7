import { MONDAY, SUNDAY } from '../../test/builders';
import { ALL_WEEKDAYS } from './dates';
import type { DayMask } from './dayMasks';
import { getDaysBefore, getDaysOnWeekdays, getDaysThrough, hasDay, toDayMask } from './dayMasks';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

function listDays(mask: DayMask): number[] {
  return DAYS_OF_MONTH.filter(day => hasDay(mask, day));
}

test.each([1, 16, 31])('the mask of day %i holds only that day', day => {
  expect(listDays(toDayMask(day))).toEqual([day]);
});

test.each([
  ['2026-12-31', []],
  ['2027-01-01', []],
  ['2027-01-03', [1, 2]],
  ['2027-02-01', DAYS_OF_MONTH],
])('getDaysBefore in January excludes %s and later dates', (date, expectedDays) => {
  expect(listDays(getDaysBefore('2027-01', date))).toEqual(expectedDays);
});

test.each([
  ['2026-12-31', []],
  ['2027-01-01', [1]],
  ['2027-01-31', DAYS_OF_MONTH],
  ['2027-02-01', DAYS_OF_MONTH],
])('getDaysThrough in January includes %s and earlier dates', (date, expectedDays) => {
  expect(listDays(getDaysThrough('2027-01', date))).toEqual(expectedDays);
});

test('getDaysOnWeekdays joins the days of each weekday', () => {
  expect(listDays(getDaysOnWeekdays('2027-01', [SUNDAY, MONDAY]))).toEqual([
    3, 4, 10, 11, 17, 18, 24, 25, 31,
  ]);
});

test.each([
  ['2027-02', 28],
  ['2028-02', 29],
  ['2027-04', 30],
])('getDaysOnWeekdays ends at the last day of %s', (month, expectedDayCount) => {
  expect(listDays(getDaysOnWeekdays(month, ALL_WEEKDAYS))).toHaveLength(expectedDayCount);
});
