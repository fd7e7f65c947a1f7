import { mergeImport, replaceWithImport } from '../domain/transfer/applyImport';
import type { HistoryCounts, ImportPreview } from '../domain/transfer/importPreview';
import { createImportPreview } from '../domain/transfer/importPreview';
import { ImportRefusal } from '../domain/transfer/ImportRefusal';
import { applyMinutesPerTick, DEFAULT_MINUTES_PER_TICK } from '../domain/transfer/minutesPerTick';
import type { ImportSource, ParsedImport } from '../domain/transfer/parseImport';
import { parseImportBytes } from '../domain/transfer/parseImport';
import type { ProgressCallback } from '../domain/transfer/progress';
import { scaleProgress } from '../domain/transfer/progress';
import type { PickedFile } from '../services/FileTransfer';
import { createUuid } from './createUuid';
import type { SliceContext } from './storeTypes';
import { createYieldingProgress, readPickedFile, yieldToEventLoop } from './transferFiles';

export type ImportMode = 'merge' | 'replace';

export type ImportState =
  | { status: 'idle' | 'picking' | 'saving' | 'readFailed' | 'writeFailed' }
  | { status: 'reading'; fileName: string; progress: number }
  | { status: 'preview'; preview: ImportPreview }
  | { status: 'refused'; reason: string }
  /** `counts` is what Merge added, or what the phone holds after Replace. */
  | { status: 'done'; mode: ImportMode; source: ImportSource; counts: HistoryCounts };

export interface ImportSlice {
  importState: ImportState;
  /** Opens the picker, then reads and validates the file. It changes no data. */
  startImport: () => Promise<void>;
  /** Applies to the preview only. Replace does nothing while there is a timer session. */
  commitImport: (mode: ImportMode, minutesPerTick?: number) => Promise<void>;
  /** Cancels the reading, or closes the preview or result. It does nothing while saving. */
  closeImport: () => void;
}

export function createImportSlice({ services, get, set }: SliceContext): ImportSlice {
  /** Identifies the import in progress. A step that finds another value here was cancelled. */
  let currentImportId = 0;
  let parsedImport: ParsedImport | null = null;

  function setImportState(importState: ImportState): void {
    set({ importState });
  }

  function showFailure(error: unknown, status: 'readFailed' | 'writeFailed'): void {
    if (error instanceof ImportRefusal) {
      setImportState({ status: 'refused', reason: error.reason });
    } else {
      console.warn(`Importing failed with status ${status}`, error);
      setImportState({ status });
    }
  }

  async function readImport(file: PickedFile, importId: number): Promise<void> {
    const showProgress = (progress: number) =>
      setImportState({ status: 'reading', fileName: file.name, progress });
    const reportProgress = createYieldingProgress(services.clock, showProgress);

    function checkNotCancelled(): void {
      if (importId !== currentImportId) {
        throw new Error(`import ${importId} was cancelled`);
      }
    }
    const onProgress: ProgressCallback = fraction => {
      checkNotCancelled();
      return reportProgress(fraction);
    };

    checkNotCancelled();
    showProgress(0);
    const bytes = await readPickedFile(file, scaleProgress(onProgress, 0, 0.25));
    const parsed = await parseImportBytes(
      bytes,
      get().readNow(),
      scaleProgress(onProgress, 0.25, 1),
    );
    checkNotCancelled();
    parsedImport = parsed;
    setImportState({ status: 'preview', preview: createImportPreview(get().data, parsed) });
  }

  /** Resolves with false if the write failed. The merge then stays, and the next save retries it. */
  function saveMerge(parsed: ParsedImport): Promise<boolean> {
    get().commit(mergeImport(get().data, parsed, get().readNow(), createUuid()));
    return get().waitForWrites();
  }

  /** Rejects if the write fails, and then changes nothing. */
  async function saveReplacement(parsed: ParsedImport): Promise<boolean> {
    await get().commitAfterWrite(replaceWithImport(parsed, get().readNow(), createUuid()));
    return true;
  }

  return {
    importState: { status: 'idle' },

    async startImport() {
      if (['picking', 'reading', 'saving'].includes(get().importState.status)) {
        return;
      }
      currentImportId += 1;
      const importId = currentImportId;
      setImportState({ status: 'picking' });
      try {
        const file = await services.fileTransfer.pickFile();
        if (file) {
          await readImport(file, importId);
        } else {
          get().closeImport();
        }
      } catch (error) {
        if (importId === currentImportId) {
          showFailure(error, 'readFailed');
        }
      }
    },

    async commitImport(mode, minutesPerTick = DEFAULT_MINUTES_PER_TICK) {
      const { importState, data } = get();
      const parsed = parsedImport;
      if (importState.status !== 'preview' || !parsed || (mode === 'replace' && data.session)) {
        return;
      }
      parsedImport = null;
      // A visible Undo could bring back a record of the history that Replace removes.
      set({ importState: { status: 'saving' }, toast: null });
      await yieldToEventLoop();
      try {
        const saveImport = mode === 'merge' ? saveMerge : saveReplacement;
        const isStored = await saveImport(applyMinutesPerTick(parsed, minutesPerTick));
        const { source, addedCounts, fileCounts } = importState.preview;
        const counts = mode === 'merge' ? addedCounts : fileCounts;
        // The result would cover the toast that reports the failed write.
        setImportState(isStored ? { status: 'done', mode, source, counts } : { status: 'idle' });
      } catch (error) {
        showFailure(error, 'writeFailed');
      }
    },

    closeImport() {
      if (get().importState.status !== 'saving') {
        currentImportId += 1;
        parsedImport = null;
        setImportState({ status: 'idle' });
      }
    },
  };
}
