export interface SerialQueue {
  /** Runs `job` after every earlier job has settled, and settles with its result. */
  enqueue<Result>(job: () => Promise<Result>): Promise<Result>;
  /** Resolves when no job is running or waiting, including jobs enqueued in the meantime. */
  waitUntilIdle(): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();

  return {
    enqueue(job) {
      const result = tail.then(job);
      tail = result.catch(() => undefined);
      return result;
    },
    async waitUntilIdle() {
      let awaitedTail;
      while (awaitedTail !== tail) {
        awaitedTail = tail;
        await awaitedTail;
      }
    },
  };
}
