/** Fails or kills the storage at each write of an action, then compares the state after a restart. */
import { createPickedFile } from '../../dev/fakes/createFakeFileTransfer';
import type { AppData } from '../../src/domain/appData';
import { createNow } from '../../src/domain/timeZones';
import { createExportFile } from '../../src/domain/transfer/exportFile';
import { encodeUtf8 } from '../../src/domain/transfer/utf8';
import type { ImportMode } from '../../src/store/transferImportSlice';
import { buildAppData, buildEvent, buildTask } from '../builders';
import type { TestPhone } from '../createTestPhone';
import { createTestPhone } from '../createTestPhone';

const GUITAR = buildTask();
const DECEMBER_EVENT = buildEvent({ date: '2026-12-30' });
const DETAILS = { durationSec: 600, repetitions: 5, note: 'Chorus clean' };
const IMPORTED_DATA = buildAppData({
  tasks: [buildTask({ name: 'Piano' })],
  events: ['2026-10-05', '2026-11-02'].map(date => buildEvent({ taskName: 'Piano', date })),
});

interface Scenario {
  setUp?: (phone: TestPhone) => Promise<void>;
  act: (phone: TestPhone) => unknown;
}

async function finishTimer(phone: TestPhone): Promise<void> {
  phone.getState().startTimer(GUITAR.id);
  await phone.advanceClock(600);
  phone.getState().stopTimer();
}

function createImportScenario(mode: ImportMode): Scenario {
  const json = JSON.stringify(
    createExportFile(IMPORTED_DATA, createNow(Date.UTC(2027, 0, 1), 'UTC')),
  );
  return {
    async setUp(phone) {
      phone.services.fileTransfer.fileToPick = createPickedFile({
        name: 'backup.json',
        bytes: encodeUtf8(json),
      });
      await phone.getState().startImport();
    },
    act: phone => phone.getState().commitImport(mode),
  };
}

const SCENARIOS: Record<string, Scenario> = {
  tick: { act: phone => phone.getState().toggleTick(GUITAR.id) },
  Finish: { setUp: finishTimer, act: phone => phone.getState().saveSession(DETAILS) },
  edit: { act: phone => phone.getState().updateEvent(DECEMBER_EVENT, DETAILS) },
  delete: { act: phone => phone.getState().deleteEvent(DECEMBER_EVENT) },
  Merge: createImportScenario('merge'),
  Replace: createImportScenario('replace'),
};

/** What happens to the write at the fault point. After a kill, no later write reaches the storage. */
const FAULTS = [
  'fails',
  'is killed before it is applied',
  'is killed after it is applied',
] as const;

type Fault = (typeof FAULTS)[number];

/** Counts the writes, and injects `fault` at the one with index `faultIndex`. */
function interceptWrites(
  { services: { storage } }: TestPhone,
  fault?: Fault,
  faultIndex = Infinity,
) {
  const originalMethods = { setMany: storage.setMany, removeMany: storage.removeMany };
  let writeCount = 0;

  async function runWrite(write: () => Promise<void>): Promise<void> {
    const writeIndex = writeCount++;
    if (writeIndex < faultIndex || (fault === 'fails' && writeIndex > faultIndex)) {
      return write();
    }
    if (fault === 'fails') {
      throw new Error(`write ${writeIndex} failed`);
    }
    if (fault === 'is killed after it is applied') {
      await write();
    }
    return new Promise(() => {});
  }

  storage.setMany = entries => runWrite(() => originalMethods.setMany(entries));
  storage.removeMany = keys => runWrite(() => originalMethods.removeMany(keys));
  return {
    getWriteCount: () => writeCount,
    restore: () => Object.assign(storage, originalMethods),
  };
}

/** Returns the data before the action and after a restart. Generated ids are the same in each run. */
async function runScenario({ setUp, act }: Scenario, fault?: Fault, faultIndex?: number) {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await createTestPhone({ data: { tasks: [GUITAR], events: [DECEMBER_EVENT] } });
  await setUp?.(phone);
  await phone.advanceClock(0);
  const dataBefore: AppData = phone.getState().data;

  const interceptor = interceptWrites(phone, fault, faultIndex);
  void act(phone);
  await phone.advanceClock(1);
  phone.kill();
  interceptor.restore();
  await phone.launch();

  const { data: dataAfter, loadStatus } = phone.getState();
  return { dataBefore, dataAfter, loadStatus, writeCount: interceptor.getWriteCount() };
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each(Object.entries(SCENARIOS))('%s', (_, scenario) => {
  test.each(FAULTS)('leaves the state wholly before or after when any write %s', async fault => {
    const { dataBefore, dataAfter, writeCount } = await runScenario(scenario);
    expect(dataAfter).not.toEqual(dataBefore);

    for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
      const result = await runScenario(scenario, fault, faultIndex);

      // The first write is the action's batch; a later one only removes stale keys.
      const isBatchStored = faultIndex > 0 || fault === 'is killed after it is applied';
      expect(result.loadStatus).toBe('ready');
      expect(result.dataAfter).toEqual(isBatchStored ? dataAfter : dataBefore);
    }
  });
});

test('a timer saved just before the process dies is not offered again', async () => {
  const scenario = {
    setUp: finishTimer,
    act: (phone: TestPhone) => phone.getState().saveSession(DETAILS),
  };

  const { dataAfter } = await runScenario(scenario, 'is killed after it is applied', 0);

  expect(dataAfter.session).toBeNull();
});
