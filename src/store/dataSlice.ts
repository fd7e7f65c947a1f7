import type { AppData } from '../domain/appData';
import { EMPTY_APP_DATA } from '../domain/appData';
import { evaluateAwards } from '../domain/awards';
import type { Settings } from '../domain/schemas';
import { createRepository } from '../storage/createRepository';
import { NewerFormatError } from '../storage/storageIndex';
import { createSerialQueue } from './createSerialQueue';
import type { SliceContext } from './storeTypes';

export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newerFormat';

export interface DataSlice {
  loadStatus: LoadStatus;
  data: AppData;
  /** Reads the stored data. On failure, `loadStatus` says why and nothing is ever written. */
  hydrate: () => Promise<void>;
  /** Applies `changes` now and queues the write. If the write fails, the state is kept. */
  commit: (changes: Partial<AppData>) => void;
  /** Writes `changes` first and applies them only on success. Rejects on failure, with no retry. */
  commitAfterWrite: (changes: Partial<AppData>) => Promise<void>;
  /** Queues a write of whatever is not yet stored. */
  persist: () => void;
  /** Resolves when the queue is empty: with false if the latest write of `persist` failed. */
  waitForWrites: () => Promise<boolean>;
  updateSettings: (changes: Partial<Settings>) => void;
}

const WRITE_FAILURE_MESSAGE = 'Could not save. Free up some space and Rondo will try again.';

export function createDataSlice({ services, get, set }: SliceContext): DataSlice {
  const repository = createRepository(services.storage);
  const queue = createSerialQueue();
  let hasWriteFailed = false;

  /** Adds the awards that `changes` earn, so that they are written in the same batch. */
  function includeAwards(changes: Partial<AppData>) {
    const data = { ...get().data, ...changes };
    const affectsAwards = changes.eventsByMonth ?? changes.skipPeriods ?? changes.tasks;
    const newAwards = affectsAwards ? evaluateAwards(data, get().readNow()) : [];
    return {
      changes:
        newAwards.length > 0 ? { ...changes, awards: [...data.awards, ...newAwards] } : changes,
      awardCodes: newAwards.map(award => award.code),
    };
  }

  function applyChanges({ changes, awardCodes }: ReturnType<typeof includeAwards>): void {
    const { data, pendingAwardCodes } = get();
    set({
      data: { ...data, ...changes },
      pendingAwardCodes:
        awardCodes.length > 0 ? [...pendingAwardCodes, ...awardCodes] : pendingAwardCodes,
    });
  }

  return {
    loadStatus: 'loading',
    data: EMPTY_APP_DATA,

    async hydrate() {
      try {
        set({ data: await queue.enqueue(() => repository.load()), loadStatus: 'ready' });
      } catch (error) {
        console.warn('Loading the stored data failed', error);
        set({ loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable' });
      }
    },

    commit(changes) {
      applyChanges(includeAwards(changes));
      get().persist();
    },

    async commitAfterWrite(changes) {
      await queue.enqueue(async () => {
        const update = includeAwards(changes);
        await repository.save({ ...get().data, ...update.changes });
        applyChanges(update);
      });
    },

    persist() {
      // The job reads the state when it runs, so a waiting write never stores outdated data.
      void queue.enqueue(async () => {
        try {
          await repository.save(get().data);
          hasWriteFailed = false;
        } catch (error) {
          hasWriteFailed = true;
          console.warn('Writing the data failed', error);
          get().showToast({ message: WRITE_FAILURE_MESSAGE, tone: 'error' });
        }
      });
    },

    async waitForWrites() {
      await queue.waitUntilIdle();
      return !hasWriteFailed;
    },

    updateSettings(changes) {
      get().commit({ settings: { ...get().data.settings, ...changes } });
    },
  };
}
