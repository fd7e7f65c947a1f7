import moment from 'moment';
import 'moment/locale/es';
import 'moment/locale/fa';
import Papa from 'papaparse';

import { AWARD_DEFINITIONS } from '../../src/domain/awards';
import type { ExportFile } from '../../src/domain/transfer/exportFile';
import { RECORDS_PER_BATCH } from '../../src/domain/transfer/progress';
import { buildEvent, buildTask } from '../builders';
import type { TestPhoneOptions } from '../createTestPhone';
import { createTestPhone } from '../createTestPhone';
import { exportText, getSharedBytes } from './transferPhone';

// Importing a locale also selects it.
moment.locale('en');

/** 6,000 bytes as UTF-8. */
const CJK_NOTE = '練'.repeat(2000);
const DATA = {
  tasks: [buildTask()],
  events: [buildEvent({ repetitions: 25, note: 'Chorus, "clean"\nnext: bridge' })],
  awards: [{ code: 'first_practice', earnedAt: '2027-01-11T08:30:00.000Z' }],
};

async function exportJson(options: TestPhoneOptions): Promise<ExportFile> {
  return JSON.parse(await exportText(await createTestPhone(options), 'json')) as ExportFile;
}

async function exportCsvRows(events: typeof DATA.events): Promise<string[][]> {
  const text = await exportText(await createTestPhone({ data: { events } }), 'csv');
  return Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
}

afterEach(() => {
  moment.locale('en');
});

describe('JSON export', () => {
  test('holds format 1 with every collection', async () => {
    expect(await exportJson({ data: DATA })).toMatchObject({
      formatVersion: 1,
      exportedAt: '2027-01-11T09:00:00.000Z',
      schedules: [{ name: 'My week' }],
      tasks: DATA.tasks,
      events: DATA.events,
      skipPeriods: [],
    });
  });

  test('lists every award with its derived progress', async () => {
    const { awards } = await exportJson({ data: DATA });
    expect(awards).toHaveLength(AWARD_DEFINITIONS.length);
    expect(awards).toContainEqual({ ...DATA.awards[0], progress: 1 });
    expect(awards).toContainEqual({ code: 'repetitions_1000', earnedAt: null, progress: 25 });
  });

  test('keeps every event of a history that is written in several chunks', async () => {
    const events = Array.from({ length: 2 * RECORDS_PER_BATCH + 1 }, () => buildEvent());
    expect((await exportJson({ data: { events } })).events).toEqual(events);
  });

  test.each([
    ['size', { events: Array.from({ length: 11_200 }, () => buildEvent({ note: CJK_NOTE })) }],
    [
      'task count',
      { tasks: Array.from({ length: 2001 }, (_, index) => buildTask({ name: `Task ${index}` })) },
    ],
  ])('warns when its %s is above the import limit', async (_limit, data) => {
    const phone = await createTestPhone({ data });
    await phone.getState().exportHistory('json');
    expect(phone.getState().toast?.message).toContain('too large for Rondo to import');
  });

  test('shows no warning within the import limits', async () => {
    const phone = await createTestPhone({ data: DATA });
    await phone.getState().exportHistory('json');
    expect(phone.getState().toast).toBeNull();
  });

  test('records the time of the export', async () => {
    const phone = await createTestPhone({ data: DATA });
    await phone.getState().exportHistory('json');
    expect(phone.getState().data.settings.lastExportedAt).toBe('2027-01-11T09:00:00.000Z');
  });

  test('treats a cancelled share as neither an export nor an error', async () => {
    const phone = await createTestPhone({ data: DATA });
    phone.services.fileTransfer.shouldCancelShare = true;
    await phone.getState().exportHistory('json');
    expect(phone.getState()).toMatchObject({
      toast: null,
      data: { settings: { lastExportedAt: null } },
    });
  });

  test('shares one file when it is started twice at once', async () => {
    const phone = await createTestPhone({ data: DATA });
    const { exportHistory } = phone.getState();
    await Promise.all([exportHistory('json'), exportHistory('json')]);
    expect(phone.services.fileTransfer.sharedFiles).toHaveLength(1);
  });
});

describe('CSV export', () => {
  test('has one row for each event, in local time', async () => {
    expect(await exportCsvRows(DATA.events)).toEqual([
      ['Date', 'Start time', 'Task', 'Duration (seconds)', 'Repetitions', 'Note'],
      ['2027-01-11', '09:00', 'Guitar', '1800', '25', 'Chorus, "clean"\nnext: bridge'],
    ]);
  });

  test('starts with a byte order mark', async () => {
    const phone = await createTestPhone({ data: DATA });
    await phone.getState().exportHistory('csv');
    expect(Array.from(getSharedBytes(phone).subarray(0, 3))).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each(['=1+1', '+44 scales', '- warm-up\n- scales', '@home'])(
    'keeps %j as text',
    async text => {
      const [, row] = await exportCsvRows([buildEvent({ taskName: text, note: text })]);
      expect([row?.[2], row?.[5]]).toEqual([`'${text}`, `'${text}`]);
    },
  );

  test('does not count as a backup', async () => {
    const phone = await createTestPhone({ data: DATA });
    await phone.getState().exportHistory('csv');
    expect(phone.getState().data.settings.lastExportedAt).toBeNull();
  });
});

test.each([
  ['fa', 'json'],
  ['fa', 'csv'],
  ['es', 'json'],
  ['es', 'csv'],
] as const)('writes ASCII dates and numbers under locale %s as %s', async (locale, format) => {
  const expectedText = await exportText(await createTestPhone({ data: DATA }), format);
  moment.locale(locale);
  const text = await exportText(await createTestPhone({ data: DATA }), format);
  expect(text).toBe(expectedText);
  expect(text).toMatch(/^\uFEFF?[ -~\r\n]+$/);
});
