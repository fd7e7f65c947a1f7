import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import * as format from '../../src/domain/format';
import { buildEvent, buildTask } from '../builders';
import { pressButton } from '../interactions';
import type { TestApp } from '../renderApp';
import { renderApp } from '../renderApp';
import { getSharedBytes, importOnNewPhone } from './transferPhone';

type Storage = TestApp['services']['storage'];

const DECEMBER_KEY = 'events:2026-12';
const EVENTS = ['2026-11-02', '2026-12-07', '2026-12-14', '2027-01-04'].map(date =>
  buildEvent({ date }),
);
const DATA = { tasks: [buildTask()], events: EVENTS };

function editValue(storage: Storage, key: string, edit: (value: string) => string): void {
  storage.values.set(key, edit(storage.values.get(key) ?? ''));
}

const failReads = (storage: Storage) => void (storage.shouldFailReads = true);
const destroyDecember = (storage: Storage) => editValue(storage, DECEMBER_KEY, () => '\0\0\0');
const raiseFormatVersion = (storage: Storage) =>
  editValue(storage, 'index', json => json.replace('"formatVersion":1', '"formatVersion":2'));

async function launchWithFault(applyFault: (storage: Storage) => void): Promise<TestApp> {
  const app = await renderApp({ data: DATA });
  applyFault(app.services.storage);
  await app.restart();
  return app;
}

/** Exports from the recovery screen, and imports that file on another phone. */
async function recoverEvents(app: TestApp) {
  await pressButton(/^Export history/);
  screen.unmount();
  return (await importOnNewPhone(getSharedBytes(app.phone))).events;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['a failed read', failReads, 'Rondo can’t read your history'],
  ['a corrupt month', destroyDecember, 'Rondo can’t read your history'],
  ['a newer format', raiseFormatVersion, 'Update Rondo to continue'],
])(
  '%s reaches the recovery screen, which leaves the stored bytes untouched',
  async (_title, applyFault, heading) => {
    const app = await launchWithFault(applyFault);
    const storedValues = new Map(app.services.storage.values);
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();

    await pressButton('Try again');
    await pressButton(/^Share stored data/);
    await pressButton(/^Export history/);
    await app.spendInBackground(60);
    expect(app.services.storage.values).toEqual(storedValues);
  },
);

test('opens the app when Try again succeeds', async () => {
  const app = await launchWithFault(failReads);
  app.services.storage.shouldFailReads = false;
  await pressButton('Try again');
  expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeOnTheScreen();
});

test('says so when Try again fails', async () => {
  await launchWithFault(failReads);
  await pressButton('Try again');
  expect(screen.getByText(/^It still can’t be read/)).toBeOnTheScreen();
});

test('names the month that the export lacks', async () => {
  await launchWithFault(destroyDecember);
  await pressButton(/^Export history/);
  expect(
    screen.getByText(/2 entries\. Some or all of the entries of December 2026 could not be read/),
  ).toBeOnTheScreen();
});

test.each<[string, (storage: Storage) => void, number[]]>([
  ['a corrupt month', destroyDecember, [0, 3]],
  ['a missing month', storage => storage.values.delete(DECEMBER_KEY), [0, 3]],
  [
    'a truncated month',
    storage => editValue(storage, DECEMBER_KEY, json => json.slice(0, -20)),
    [0, 1, 3],
  ],
  [
    'an invalid record',
    storage => editValue(storage, DECEMBER_KEY, json => json.replace('1800', '"x"')),
    [0, 2, 3],
  ],
  ['a lost index', storage => storage.values.delete('index'), [0, 1, 2, 3]],
  ['corrupt tasks', storage => editValue(storage, 'tasks', () => '{'), [0, 1, 2, 3]],
])('exports every readable entry despite %s', async (_title, applyFault, expectedIndexes) => {
  const events = await recoverEvents(await launchWithFault(applyFault));
  expect(events).toEqual(expectedIndexes.map(index => EVENTS[index]));
});

test('shares no file when nothing can be read', async () => {
  const app = await launchWithFault(({ values }) =>
    values.forEach((_value, key) => values.set(key, '')),
  );
  await pressButton(/^Export history/);
  expect(screen.getByText('No history could be read')).toBeOnTheScreen();
  expect(app.services.fileTransfer.sharedFiles).toEqual([]);
});

test('does not report an export when the share sheet is cancelled', async () => {
  const app = await launchWithFault(destroyDecember);
  app.services.fileTransfer.shouldCancelShare = true;
  await pressButton(/^Export history/);
  expect(screen.queryByText('History exported')).toBeNull();
});

test('shares the stored data exactly as it is', async () => {
  const app = await launchWithFault(destroyDecember);
  await pressButton(/^Share stored data/);
  expect(JSON.parse(strFromU8(getSharedBytes(app.phone)))).toEqual(
    Object.fromEntries(app.services.storage.values),
  );
});

describe('after a render error', () => {
  function failDateFormatting() {
    return jest.spyOn(format, 'formatDate').mockImplementation(() => {
      throw new Error('formatDate failed on purpose');
    });
  }

  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await renderApp({ data: DATA });
    const formatDate = failDateFormatting();
    await app.restart();
    formatDate.mockRestore();
    return app;
  }

  test('exports the whole history', async () => {
    expect(await recoverEvents(await causeRenderError())).toEqual(EVENTS);
  });

  test('says so when Try again meets the same error', async () => {
    await causeRenderError();
    const formatDate = failDateFormatting();

    await pressButton('Try again');
    formatDate.mockRestore();

    expect(screen.getByRole('alert')).toHaveTextContent(/^It happened again/);
  });

  test('returns to the app on Try again', async () => {
    await causeRenderError();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await pressButton('Try again');
    expect(screen.getByRole('checkbox', { name: 'Guitar done' })).toBeOnTheScreen();
  });
});
