import { getIntervalLengthSec, getRoundName, getTimelineLengthSec, listPhases } from './intervals';

const CONFIG = { workSec: 20, restSec: 10, rounds: 3, prepareSec: 0, roundNames: [] };

test('the length has no rest after the last round', () => {
  expect(getIntervalLengthSec(CONFIG)).toBe(80);
});

test('the timeline includes get-ready time', () => {
  expect(getTimelineLengthSec({ ...CONFIG, prepareSec: 5 })).toBe(85);
});

test('work and rest alternate, and a rest belongs to the round that it follows', () => {
  expect(listPhases({ ...CONFIG, rounds: 2 })).toEqual([
    { kind: 'work', round: 1, startSec: 0, endSec: 20 },
    { kind: 'rest', round: 1, startSec: 20, endSec: 30 },
    { kind: 'work', round: 2, startSec: 30, endSec: 50 },
  ]);
});

test('get-ready comes first and delays the rounds', () => {
  expect(listPhases({ ...CONFIG, rounds: 1, prepareSec: 5 })).toEqual([
    { kind: 'prepare', round: 1, startSec: 0, endSec: 5 },
    { kind: 'work', round: 1, startSec: 5, endSec: 25 },
  ]);
});

test('round names repeat', () => {
  const config = { ...CONFIG, roundNames: ['Left', 'Right'] };
  expect([1, 2, 3].map(round => getRoundName(config, round))).toEqual(['Left', 'Right', 'Left']);
});

test('a round has no name when the list is empty', () => {
  expect(getRoundName(CONFIG, 1)).toBeNull();
});
