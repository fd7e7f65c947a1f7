import type { ExportFile } from '../../src/domain/transfer/exportFile';
import { createTestPhone } from '../createTestPhone';
import { listSavedEvents } from '../listSavedEvents';
import { readFixture } from './readFixture';
import { importOnNewPhone } from './transferPhone';

/** These files were written by version 1.0.0. Never regenerate them: later releases must open them. */
describe('format 1', () => {
  const exportJson = readFixture('format-1/export.json');
  const { schedules, tasks, skipPeriods, events } = JSON.parse(exportJson) as ExportFile;
  const awards = [{ code: 'first_practice', earnedAt: '2026-12-28T08:30:00.000Z' }];

  test('still imports', async () => {
    const imported = await importOnNewPhone(exportJson);
    expect(imported.data).toMatchObject({ schedules, tasks, skipPeriods, awards });
    expect(imported.events).toMatchObject(events);
  });

  test('still loads from storage', async () => {
    const phone = await createTestPhone();
    await phone.services.storage.setMany(
      JSON.parse(readFixture('format-1/stored.json')) as Record<string, string>,
    );
    await phone.restart();

    const { data } = phone.getState();
    expect(data).toMatchObject({ schedules, tasks, skipPeriods, awards });
    expect(data).toMatchObject({ settings: { theme: 'dark' }, session: { accumulatedSec: 25 } });
    expect(listSavedEvents(phone)).toMatchObject(events);
  });
});
