import { toTimestamp } from '../domain/dates';
import { listAllEvents } from '../domain/events';
import type { Now } from '../domain/timeZones';
import { writeExportCsv } from '../domain/transfer/exportCsv';
import type { PracticeHistory } from '../domain/transfer/exportFile';
import { createExportFile, writeExportJson } from '../domain/transfer/exportFile';
import { isWithinImportLimits } from '../domain/transfer/importLimits';
import type { HistoryCounts } from '../domain/transfer/importPreview';
import { countHistory } from '../domain/transfer/importPreview';
import type { ProgressCallback } from '../domain/transfer/progress';
import { scaleProgress } from '../domain/transfer/progress';
import type { StorageDamage } from '../storage/salvageHistory';
import { salvageHistory, writeStoredValues } from '../storage/salvageHistory';
import type { SliceContext } from './storeTypes';
import type { FileFormat } from './transferFiles';
import { createYieldingProgress, shareTextFile } from './transferFiles';

export interface SalvageReport extends StorageDamage {
  counts: HistoryCounts;
  /** False when no task or event could be read, so that nothing was shared. */
  hasFile: boolean;
}

/** One export runs at a time. A failure shows an error toast, and no action rejects. */
export interface ExportSlice {
  /** 0..1 while an export runs, otherwise null. */
  exportProgress: number | null;
  /** Shares the history. Only a JSON export counts as the last export: a CSV cannot be imported. */
  exportHistory: (format: FileFormat) => Promise<void>;
  /** Shares the readable history and never writes to storage. Null if cancelled or failed. */
  exportReadableHistory: () => Promise<SalvageReport | null>;
  /** Shares every stored key as it is, and never writes to storage. */
  exportStoredValues: () => Promise<void>;
}

const EXPORT_FAILURE_MESSAGE = 'Could not export. Check that your phone has free space.';
const OVERSIZED_EXPORT_MESSAGE = 'This backup is complete, but too large for Rondo to import.';

export function createExportSlice({ services, get, set }: SliceContext): ExportSlice {
  const { clock, fileTransfer, storage } = services;

  /** Null if the export fails, or if another one is running. */
  async function runExport<Result>(
    exportFile: (now: Now, onProgress: ProgressCallback) => Promise<Result>,
  ): Promise<Result | null> {
    if (get().exportProgress !== null) {
      return null;
    }
    set({ exportProgress: 0 });
    try {
      const onProgress = createYieldingProgress(clock, exportProgress => set({ exportProgress }));
      return await exportFile(get().readNow(), onProgress);
    } catch (error) {
      console.warn('Exporting failed', error);
      get().showToast({ message: EXPORT_FAILURE_MESSAGE, tone: 'error' });
      return null;
    } finally {
      set({ exportProgress: null });
    }
  }

  async function shareJson(
    name: string,
    history: PracticeHistory,
    now: Now,
    onProgress: ProgressCallback,
  ) {
    const file = createExportFile(history, now);
    const { outcome, byteCount } = await shareTextFile(
      fileTransfer,
      `${name}-${now.today}`,
      'json',
      writeText => writeExportJson(file, writeText, onProgress),
    );
    if (outcome === 'shared' && !isWithinImportLimits(file, byteCount)) {
      get().showToast({ message: OVERSIZED_EXPORT_MESSAGE, tone: 'error' });
    }
    return outcome;
  }

  async function shareBackup(now: Now, onProgress: ProgressCallback): Promise<void> {
    if ((await shareJson('rondo-backup', get().data, now, onProgress)) === 'shared') {
      get().updateSettings({ lastExportedAt: toTimestamp(now.nowMs) });
    }
  }

  async function shareCsv(now: Now, onProgress: ProgressCallback): Promise<void> {
    const events = listAllEvents(get().data.eventsByMonth);
    await shareTextFile(fileTransfer, `rondo-entries-${now.today}`, 'csv', writeText =>
      writeExportCsv(events, now.timeZone, writeText, onProgress),
    );
  }

  return {
    exportProgress: null,

    async exportHistory(format) {
      await runExport(format === 'json' ? shareBackup : shareCsv);
    },

    exportReadableHistory: () =>
      runExport(async (now, onProgress) => {
        // The loaded state is not used, because an invalid record in it can be the render error's cause.
        await get().waitForWrites();
        const { history, ...damage } = await salvageHistory(
          storage,
          now,
          scaleProgress(onProgress, 0, 0.7),
        );
        const counts = countHistory(history);
        if (counts.taskCount + counts.eventCount === 0) {
          return { ...damage, counts, hasFile: false };
        }
        const onWriteProgress = scaleProgress(onProgress, 0.7, 1);
        const outcome = await shareJson('rondo-recovered', history, now, onWriteProgress);
        return outcome === 'shared' ? { ...damage, counts, hasFile: true } : null;
      }),

    async exportStoredValues() {
      await runExport((now, onProgress) =>
        shareTextFile(fileTransfer, `rondo-stored-data-${now.today}`, 'json', writeText =>
          writeStoredValues(storage, writeText, onProgress),
        ),
      );
    },
  };
}
