import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createLongHistory } from '../../dev/scenarios/createLongHistory';
import { seedStorage } from '../../dev/seedStorage';
import { buildAppData, buildEvent, buildTask } from '../../test/builders';
import type { AppData } from '../domain/appData';
import { EMPTY_APP_DATA } from '../domain/appData';
import { insertEvents } from '../domain/events';
import { createNow } from '../domain/timeZones';
import { createRepository } from './createRepository';
import { NewerFormatError } from './storageIndex';

const TWO_MONTHS = buildAppData({
  tasks: [buildTask()],
  events: [buildEvent({ date: '2026-12-30' }), buildEvent({ date: '2027-01-11' })],
});
const CJK_MONTH = buildAppData({
  events: Array.from({ length: 1000 }, () => buildEvent({ note: '練'.repeat(2000) })),
});

async function createSeededStorage(data: AppData) {
  const storage = createFakeStorage();
  await seedStorage(storage, data);
  return storage;
}

async function loadRepository(data: AppData) {
  const storage = await createSeededStorage(data);
  const repository = createRepository(storage);
  return { storage, repository, loadedData: await repository.load() };
}

describe('load', () => {
  test('returns empty data for an empty storage', async () => {
    await expect(createRepository(createFakeStorage()).load()).resolves.toBe(EMPTY_APP_DATA);
  });

  test.each([
    ['two months', () => TWO_MONTHS],
    ['a month of 1,000 full-length CJK notes', () => CJK_MONTH],
    ['50,000 events', () => createLongHistory(50_000, createNow(Date.UTC(2027, 0, 11), 'UTC'))],
  ])('returns what was saved: %s', async (_, createData) => {
    const data = createData();

    const { loadedData } = await loadRepository(data);

    expect(loadedData).toEqual(data);
  });

  test.each([
    ['the index is missing', 'index', null],
    ['a month is missing', 'events:2026-12', null],
    ['a month is truncated', 'events:2026-12', '[{"id":'],
    ['a month is not an array', 'events:2026-12', '{}'],
    ['a month holds no events', 'events:2026-12', '[null]'],
    ['a task is invalid', 'tasks', '[{"id":"guitar"}]'],
    ['a value is above 2 MB', 'settings', `"${'x'.repeat(3_000_000)}"`],
  ])('rejects when %s', async (_, key, value) => {
    const storage = await createSeededStorage(TWO_MONTHS);
    await (value === null ? storage.removeItem(key) : storage.setItem(key, value));

    await expect(createRepository(storage).load()).rejects.toThrow();
  });

  test('rejects a newer format version', async () => {
    const storage = createFakeStorage(new Map([['index', '{"formatVersion":2}']]));

    await expect(createRepository(storage).load()).rejects.toThrow(NewerFormatError);
  });
});

describe('save', () => {
  test('is refused before a successful load', async () => {
    await expect(createRepository(createFakeStorage()).save(TWO_MONTHS)).rejects.toThrow(
      'requires a successful load',
    );
  });

  test('writes only the changed month and the index, in one batch', async () => {
    const { storage, repository, loadedData } = await loadRepository(TWO_MONTHS);
    const setMany = jest.spyOn(storage, 'setMany');

    await repository.save({
      ...loadedData,
      eventsByMonth: insertEvents(loadedData.eventsByMonth, [buildEvent()]),
    });

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
      ['events:2027-01', 'index'],
    ]);
  });

  test('keeps every value within 250,000 characters', async () => {
    const { values } = await createSeededStorage(CJK_MONTH);

    expect(Math.max(...Array.from(values.values(), value => value.length))).toBeLessThanOrEqual(
      250_000,
    );
  });

  test('removes the keys of data that no longer exists', async () => {
    const { storage, repository } = await loadRepository(CJK_MONTH);

    await repository.save(EMPTY_APP_DATA);

    expect((await storage.getAllKeys()).filter(key => key.startsWith('events:'))).toEqual([]);
  });

  test('removes stale keys that an earlier launch left behind', async () => {
    const storage = await createSeededStorage(TWO_MONTHS);
    await storage.setItem('events:2020-01', '[]');

    await seedStorage(storage, EMPTY_APP_DATA);

    expect(storage.values.has('events:2020-01')).toBe(false);
  });
});
