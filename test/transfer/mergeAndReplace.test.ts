import { ALL_WEEKDAYS, listDates } from '../../src/domain/dates';
import { countEvents } from '../../src/domain/events';
import { calculateStreaks, calculateTaskStreaks } from '../../src/domain/streaks';
import { buildEvent, buildTask, TODAY } from '../builders';
import type { TestPhone } from '../createTestPhone';
import { createTestPhone } from '../createTestPhone';
import { buildExportFile } from './sampleFiles';
import { choosePickedFile, commitImport, importFile, readPreview } from './transferPhone';

/** A daily task from `fromDate`, with an event on each date until `toDate`. */
function buildHistory(name: string, fromDate: string, toDate = '2027-01-10') {
  return {
    tasks: [buildTask({ name, fromDate, weekdays: ALL_WEEKDAYS })],
    events: listDates(fromDate, toDate).map(date => buildEvent({ taskName: name, date })),
  };
}

const OWN_DATA = buildHistory('Guitar', '2027-01-07');
const FILE = buildExportFile(buildHistory('Piano', '2027-01-01'));

const getTaskNames = (phone: TestPhone) => phone.getState().data.tasks.map(task => task.name);
const getStreaks = (phone: TestPhone) => calculateStreaks(phone.getState().data, TODAY);

afterEach(() => jest.restoreAllMocks());

describe('Merge', () => {
  test('adds the new records and stores them', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    await importFile(phone, FILE, 'merge');
    await phone.restart();
    expect(getTaskNames(phone)).toEqual(['Guitar', 'Piano']);
    expect(countEvents(phone.getState().data.eventsByMonth)).toBe(14);
  });

  test('keeps the phone’s version of an id that exists, even on another date', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    const { eventsByMonth } = phone.getState().data;
    const events = OWN_DATA.events.map(event => ({ ...event, date: '2026-05-05' }));
    await importFile(phone, buildExportFile({ events }), 'merge');
    expect(phone.getState().data.eventsByMonth).toEqual(eventsByMonth);
  });

  test('adds nothing the second time', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    const fileWithoutSchedules = { ...FILE, schedules: [] };
    await importFile(phone, fileWithoutSchedules, 'merge');
    const { data } = phone.getState();
    const { addedCounts } = await importFile(phone, fileWithoutSchedules, 'merge');
    expect(Object.values(addedCounts)).toEqual([0, 0, 0, 0, 0]);
    expect(phone.getState().data).toEqual(data);
  });

  test('keeps the earlier date of each award', async () => {
    const [early, late] = ['2026-01-01T00:00:00.000Z', '2026-06-01T00:00:00.000Z'];
    const buildAwards = (firstAt: string, streakAt: string) => [
      { code: 'first_practice', earnedAt: firstAt },
      { code: 'streak_7', earnedAt: streakAt },
    ];
    const phone = await createTestPhone({ data: { awards: buildAwards(early, late) } });
    await importFile(phone, buildExportFile({ awards: buildAwards(late, early) }), 'merge');
    expect(phone.getState().data.awards).toEqual(buildAwards(early, early));
  });

  test('earns the awards that the combined history reaches', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    await importFile(phone, FILE, 'merge');
    expect(phone.getState().pendingAwardCodes).toEqual(
      expect.arrayContaining(['streak_7', 'occasions_10']),
    );
  });

  test('keeps the whole plan of a task from a file that is up to date', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    await importFile(phone, FILE, 'merge');
    expect(phone.getState().data.tasks[1]).toEqual(FILE.tasks[0]);
  });

  test('does not break the user’s streak with a task that another phone stopped recording', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    await importFile(
      phone,
      buildExportFile(buildHistory('Piano', '2027-01-01', '2027-01-06')),
      'merge',
    );
    expect(getStreaks(phone)).toMatchObject({ currentStreak: 10, missedDayCount: 0 });
  });

  test('keeps a missed day that the file recorded, and the streak after it', async () => {
    const piano = buildHistory('Piano', '2027-01-01');
    const events = piano.events.filter(({ date }) => date !== '2027-01-08');
    const phone = await createTestPhone({ data: OWN_DATA });
    await importFile(phone, buildExportFile({ ...piano, events }), 'merge');
    const { data } = phone.getState();
    expect(calculateTaskStreaks(data, data.tasks[1], TODAY)).toMatchObject({
      currentStreak: 2,
      missedDayCount: 1,
    });
  });

  test('does not count a task as missed on the day on which the user changed phones', async () => {
    const piano = buildHistory('Piano', '2027-01-01', '2027-01-06');
    const events = [...piano.events, buildEvent({ taskName: 'Run', date: '2027-01-07' })];
    const phone = await createTestPhone({ data: OWN_DATA });
    await importFile(phone, buildExportFile({ ...piano, events }), 'merge');
    expect(getStreaks(phone)).toMatchObject({ currentStreak: 10, missedDayCount: 0 });
  });

  test('keeps the merged state and shows the error toast when storage fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const phone = await createTestPhone({ data: OWN_DATA });
    phone.services.storage.shouldFailWrites = true;
    await importFile(phone, FILE, 'merge');
    expect(getTaskNames(phone)).toEqual(['Guitar', 'Piano']);
    expect(phone.getState()).toMatchObject({
      importState: { status: 'idle' },
      toast: { tone: 'error' },
    });
  });

  test('is refused when the result could not be imported again', async () => {
    const tasks = Array.from({ length: 2000 }, (_, index) => buildTask({ name: `Task ${index}` }));
    const phone = await createTestPhone({ data: OWN_DATA });
    await importFile(phone, buildExportFile({ tasks }), 'merge');
    expect(phone.getState().importState).toMatchObject({
      reason: expect.stringContaining('2,000 tasks'),
    });
    expect(getTaskNames(phone)).toEqual(['Guitar']);
  });
});

describe('Replace', () => {
  test('removes the history and keeps the settings', async () => {
    const phone = await createTestPhone({ data: { ...OWN_DATA, settings: { weekStart: 0 } } });
    await importFile(phone, FILE, 'replace');
    await phone.restart();
    expect(phone.getState().data).toMatchObject({ tasks: FILE.tasks, settings: { weekStart: 0 } });
  });

  test('leaves the old data whole when storage fails, now and after a restart', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const phone = await createTestPhone({ data: OWN_DATA });
    const { data } = phone.getState();
    phone.services.storage.shouldFailWrites = true;
    await importFile(phone, FILE, 'replace');
    expect(phone.getState()).toMatchObject({ data, importState: { status: 'writeFailed' } });

    phone.services.storage.shouldFailWrites = false;
    await phone.setForeground(true);
    await phone.restart();
    expect(phone.getState().data).toEqual(data);
  });

  test('waits while a timer is running', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    phone.getState().startTimer('guitar');
    await importFile(phone, FILE, 'replace');
    expect(getTaskNames(phone)).toEqual(['Guitar']);

    phone.getState().discardSession();
    await commitImport(phone, 'replace');
    expect(getTaskNames(phone)).toEqual(['Piano']);
  });

  test('withdraws an Undo that refers to the removed history', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    phone.getState().toggleTick('guitar', '2027-01-10');
    await importFile(phone, FILE, 'replace');
    expect(phone.getState().toast).toBeNull();
  });

  test('cancels the reminders of the removed tasks', async () => {
    const tasks = [buildTask({ startTime: '18:00', reminderOn: true })];
    const phone = await createTestPhone({ data: { tasks } });
    await phone.getState().requestNotificationPermission();
    expect(phone.services.notifier.listPending()).not.toEqual([]);
    await importFile(phone, FILE, 'replace');
    await phone.advanceClock(0);
    expect(phone.services.notifier.listPending()).toEqual([]);
  });
});

describe('before the commit', () => {
  test('treats a cancelled picker as no import', async () => {
    const phone = await createTestPhone();
    await phone.getState().startImport();
    expect(phone.getState().importState).toEqual({ status: 'idle' });
  });

  test('commits nothing after the preview is closed', async () => {
    const phone = await createTestPhone({ data: OWN_DATA });
    await readPreview(phone, FILE);
    phone.getState().closeImport();
    await commitImport(phone, 'replace');
    expect(getTaskNames(phone)).toEqual(['Guitar']);
  });

  /** A phone on which each step of the reading takes long enough to yield. */
  async function startSlowImport() {
    const phone = await createTestPhone();
    let nowMs = Date.now();
    phone.services.clock.getNowMs = () => (nowMs += 100);
    const events = Array.from({ length: 5000 }, () => buildEvent());
    choosePickedFile(phone, buildExportFile({ events }));
    void phone.getState().startImport();
    return phone;
  }

  test('reports rising progress for a large file', async () => {
    const phone = await startSlowImport();
    const fractions: number[] = [];
    phone.store.subscribe(({ importState }) => {
      if (importState.status === 'reading') {
        fractions.push(importState.progress);
      }
    });
    await phone.advanceClock(1);
    expect(new Set(fractions).size).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  test('shows no preview after the reading is cancelled', async () => {
    const phone = await startSlowImport();
    await phone.advanceClock(0.002);
    expect(phone.getState().importState.status).toBe('reading');
    phone.getState().closeImport();
    await phone.advanceClock(1);
    expect(phone.getState().importState).toEqual({ status: 'idle' });
  });
});
