/**
 * Imports a file into an empty store, as the app would, and prints what arrives.
 * Usage: npm run -s inspect-import -- FILE [--today YYYY-MM-DD]
 */
import { open, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { localDateSchema } from '../src/domain/schemas';
import { calculateStreaks } from '../src/domain/streaks';
import { getAllTimeTotalsByTask, sumTotals } from '../src/domain/summaries';
import { toEpochMs } from '../src/domain/timeZones';
import { countSkippedRows } from '../src/domain/transfer/importNotices';
import { countHistory } from '../src/domain/transfer/importPreview';
import { INVALID_FILE_MESSAGE } from '../src/domain/transfer/ImportRefusal';
import type { PickedFile } from '../src/services/FileTransfer';
import { createAppStore } from '../src/store/createAppStore';
import type { ImportState } from '../src/store/transferImportSlice';
import { createFakeServices } from './fakes/createFakeServices';

const USAGE = 'Usage: npm run -s inspect-import -- FILE [--today YYYY-MM-DD]';

async function pickDiskFile(path: string): Promise<PickedFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    reportedByteCount: size,
    async open() {
      const handle = await open(path);
      return {
        byteCount: size,
        async readChunk(offset, byteCount) {
          const bytes = new Uint8Array(byteCount);
          const { bytesRead } = await handle.read(bytes, 0, byteCount, offset);
          return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
  };
}

function createImportError(importState: ImportState): Error {
  return new Error(
    importState.status === 'refused'
      ? `${INVALID_FILE_MESSAGE}\n${importState.reason}`
      : `import ended with status ${importState.status}`,
  );
}

async function inspectImport(path: string, today: string | undefined) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const services = createFakeServices({ timeZone });
  if (today) {
    services.clock.getNowMs = () => toEpochMs(today, '12:00', timeZone);
  }
  services.fileTransfer.fileToPick = await pickDiskFile(path);
  const { getState } = createAppStore(services);
  await getState().hydrate();

  await getState().startImport();
  const previewState = getState().importState;
  if (previewState.status !== 'preview') {
    throw createImportError(previewState);
  }
  await getState().commitImport('replace');
  const { importState, data, readNow } = getState();
  if (importState.status !== 'done') {
    throw createImportError(importState);
  }

  const { taskCount, eventCount } = countHistory(data);
  const { currentStreak, longestStreak } = calculateStreaks(data, readNow().today);
  return {
    taskCount,
    eventCount,
    skippedRowCount: countSkippedRows(previewState.preview.notices),
    ...sumTotals(getAllTimeTotalsByTask(data.eventsByMonth).values()),
    currentStreak,
    longestStreak,
    awardCodes: data.awards.map(award => award.code).sort(),
  };
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { today: { type: 'string' } },
    allowPositionals: true,
  });
  const [path, ...extraArguments] = positionals;
  if (!path || extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  if (!localDateSchema.optional().safeParse(values.today).success) {
    throw new RangeError(`--today must be a date as YYYY-MM-DD, received ${values.today}`);
  }
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  console.log(JSON.stringify(await inspectImport(absolutePath, values.today)));
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
