/** Reads dates and times as an app writes them, and as a spreadsheet rewrites them on saving. */
import moment from 'moment';

import { MS_PER_MINUTE } from '../dates';
import { DATE_LIMITS } from '../limits';
import { localDateSchema } from '../schemas';
import { toEpochMs } from '../timeZones';
import type { CsvRow } from './csvTable';
import { quoteText } from './ImportRefusal';

/** The order of day and month in dates that end with the year. Null if the file does not show it. */
export type DateOrder = 'dayFirst' | 'monthFirst' | null;

const DATE_TIME_PATTERN =
  /^(\d{1,4})([-/.])(\d{1,2})\2(\d{1,4}),?[T\s]+(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*([AP]M)?\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/](\d{1,2})[-/]/;
const MONTH_NAME_PATTERN = /^(\d{1,2})[ -]([a-z]{3})[a-z]*[ -]/i;
const MONTHS_PER_YEAR = 12;
const EXPECTED_FORM = 'Write it like 2027-01-31 18:30:00.';

/** A day above 12 shows the order: 13/01/2027 is day first, and 01/02/2027 could be either. */
export function detectDateOrder(text: string): DateOrder {
  const [, first, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (Number(first) > MONTHS_PER_YEAR) {
    return 'dayFirst';
  }
  return Number(second) > MONTHS_PER_YEAR ? 'monthFirst' : null;
}

/** Rewrites "4 Jan 2027" as "4.1.2027". An unknown month becomes 0, which is then refused. */
function replaceMonthName(text: string): string {
  return text.replace(MONTH_NAME_PATTERN, (_match, day: string, name: string) => {
    const monthNames = moment.monthsShort().map(monthName => monthName.toLowerCase());
    return `${day}.${monthNames.indexOf(name.toLowerCase()) + 1}.`;
  });
}

function joinDate(year: string, month: string, day: string): string {
  return `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Null if the day and the month cannot be told apart. */
function toIsoDateText(parts: string[], dateOrder: DateOrder): string | null {
  const [first = '', separator, second = '', third = ''] = parts;
  if (first.length === 4) {
    return joinDate(first, second, third);
  }
  // Every locale that ends a dotted date with the year starts it with the day.
  if (separator === '.' || dateOrder === 'dayFirst' || Number(first) === Number(second)) {
    return joinDate(third, second, first);
  }
  return dateOrder === 'monthFirst' ? joinDate(third, first, second) : null;
}

function toHourOfDay(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined) {
    return hour;
  }
  return (hour % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
}

/** Minutes east of UTC, for "Z", "UTC", "+02", "+0200" or "+02:00". */
function parseUtcOffsetMin(text: string): number {
  const digits = text.replace(/\D/g, '');
  const offsetMin = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return text.startsWith('-') ? -offsetMin : offsetMin;
}

/** Epoch milliseconds of the cell in `column`. A time without an offset is local to `timeZone`. */
export function readDateTime(
  row: CsvRow,
  column: string,
  dateOrder: DateOrder,
  timeZone: string,
): number {
  const text = row.getCell(column);
  const refuse = (fault: string) => row.refuse(`has ${quoteText(text)} in “${column}”, ${fault}`);
  const match =
    DATE_TIME_PATTERN.exec(replaceMonthName(text)) ??
    refuse(`which is not a date and time. ${EXPECTED_FORM}`);
  const date =
    toIsoDateText(match.slice(1, 5), dateOrder) ??
    refuse(`where the day and the month are ambiguous. ${EXPECTED_FORM}`);
  const [hourText, minuteText = '', secondText = '0', meridiem, offsetText] = match.slice(5);
  const hour = toHourOfDay(Number(hourText), meridiem);
  const second = Number(secondText);
  if (
    !localDateSchema.safeParse(date).success ||
    hour > 23 ||
    Number(minuteText) > 59 ||
    second > 59
  ) {
    refuse(`which is not a real date and time from ${DATE_LIMITS.min} to ${DATE_LIMITS.max}.`);
  }

  const time = `${String(hour).padStart(2, '0')}:${minuteText}`;
  const minuteStartMs =
    offsetText === undefined
      ? toEpochMs(date, time, timeZone)
      : toEpochMs(date, time, 'UTC') - parseUtcOffsetMin(offsetText) * MS_PER_MINUTE;
  return minuteStartMs + second * 1000;
}
