import type { EventDetailsFormValues } from './eventDetailsForm';
import {
  DURATION_RANGE_MESSAGE,
  eventDetailsFormSchema,
  toEventDetailsFormValues,
} from './eventDetailsForm';

const VALID_VALUES = toEventDetailsFormValues({ durationSec: 60, repetitions: null, note: null });

function parseForm(overrides: Partial<EventDetailsFormValues>) {
  return eventDetailsFormSchema.safeParse({ ...VALID_VALUES, ...overrides });
}

function listMessages(overrides: Partial<EventDetailsFormValues>) {
  return parseForm(overrides).error?.issues.map(issue => issue.message);
}

test.each([
  ['', '', '1', 1],
  ['', '90', '', 5400],
  ['24', '0', '0', 86_400],
  ['0', '۳۰', '0', 1800],
  ['0', ' 30 ', '0', 1800],
])('%j h %j min %j s is %i seconds', (hours, minutes, seconds, expectedSec) => {
  const { data } = parseForm({ durationSec: { hours, minutes, seconds } });

  expect(data?.durationSec).toBe(expectedSec);
});

test.each([
  ['', '', ''],
  ['0', '0', '0'],
  ['24', '0', '1'],
])('%j h %j min %j s is out of range', (hours, minutes, seconds) => {
  expect(listMessages({ durationSec: { hours, minutes, seconds } })).toEqual([
    DURATION_RANGE_MESSAGE,
  ]);
});

test('text in one duration input is an error of that input alone', () => {
  const { error } = parseForm({ durationSec: { hours: '4,5', minutes: '0', seconds: '0' } });

  expect(error?.issues.map(issue => issue.path)).toEqual([['durationSec', 'hours']]);
});

test.each([
  ['', null],
  ['0', 0],
  ['100000', 100_000],
])('repetitions %j parse to %j', (repetitions, expectedCount) => {
  expect(parseForm({ repetitions }).data?.repetitions).toBe(expectedCount);
});

test.each(['100001', '-1', '4,5', '1e3'])('repetitions %j are rejected', repetitions => {
  expect(listMessages({ repetitions })).toEqual(['Enter a whole number from 0 to 100,000']);
});

test('a blank note parses to null', () => {
  expect(parseForm({ note: ' \n ' }).data?.note).toBeNull();
});

test('a note may hold 2,000 characters outside the BMP', () => {
  expect(parseForm({ note: '🎸'.repeat(2000) }).success).toBe(true);
});

test('a note of 2,001 characters is rejected', () => {
  expect(listMessages({ note: 'x'.repeat(2001) })).toEqual(['Use at most 2,000 characters']);
});

test('details survive a round trip through the form', () => {
  const details = { durationSec: 3723, repetitions: 0, note: 'Chorus clean' };

  expect(eventDetailsFormSchema.parse(toEventDetailsFormValues(details))).toEqual(details);
});
