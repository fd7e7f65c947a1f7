import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { deflateRawSync } from 'node:zlib';

import fc from 'fast-check';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { MAX_IMPORT_BYTE_COUNT } from '../../src/domain/transfer/importLimits';
import { ImportRefusal } from '../../src/domain/transfer/ImportRefusal';
import { parseImportBytes } from '../../src/domain/transfer/parseImport';
import { ignoreProgress } from '../../src/domain/transfer/progress';
import { buildEvent, buildTask } from '../builders';
import { createTestPhone } from '../createTestPhone';
import { readFixture } from './readFixture';
import { buildSampleLoopZip, NOW } from './sampleFiles';
import { commitImport, readFile } from './transferPhone';

const SEED = 20270111;
const RUN_COUNT = 250;
const MEGABYTE = 1024 * 1024;
const PROJECT_DIRECTORY = join(__dirname, '../..');
const OWN_DATA = {
  tasks: [buildTask({ name: 'Piano' })],
  events: [buildEvent({ taskName: 'Piano' })],
};

/** `bytes` cut short, or with up to three ranges overwritten, removed or inserted. */
function createMutationArbitrary(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0129-",\n')));
  const edit = fc.tuple(offset, fc.nat(2), fc.array(byte, { maxLength: 2 }));
  const overwrite = fc.tuple(
    offset,
    fc.constant(1),
    fc.array(byte, { minLength: 1, maxLength: 1 }),
  );
  const edited = fc.array(fc.oneof(edit, overwrite), { minLength: 1, maxLength: 3 }).map(edits => {
    const values = Array.from(bytes);
    edits.forEach(([start, removedCount, added]) => values.splice(start, removedCount, ...added));
    return Uint8Array.from(values);
  });
  const truncated = offset.map(length => bytes.slice(0, length));
  return fc.oneof({ arbitrary: edited, weight: 4 }, { arbitrary: truncated, weight: 1 });
}

test.each([
  ['JSON', strToU8(readFixture('format-1/export.json'))],
  ['CSV', strToU8(readFixture('simple-time-tracker.csv'))],
  ['zip', buildSampleLoopZip()],
])('a mutated %s file is imported, or refused with a cause and no change', async (_kind, bytes) => {
  const statuses = new Set<string>();
  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(bytes), async mutatedBytes => {
      const phone = await createTestPhone({ data: OWN_DATA });
      const dataBefore = phone.getState().data;
      await readFile(phone, mutatedBytes);
      await commitImport(phone, 'merge');
      const { importState, data } = phone.getState();
      statuses.add(importState.status);

      expect([
        { status: 'refused', reason: expect.stringMatching(/\w.*\.$/s) },
        expect.objectContaining({ status: 'done' }),
      ]).toContainEqual(importState);
      await phone.restart();
      expect(phone.getState().data).toEqual(importState.status === 'done' ? data : dataBefore);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
  expect(statuses).toEqual(new Set(['done', 'refused']));
});

test('a zip with one flipped bit is refused, or gives the same history as the intact zip', async () => {
  const zipBytes = buildSampleLoopZip();
  const expectedImport = await parseImportBytes(zipBytes, NOW, ignoreProgress);
  const misreadOffsets: number[] = [];

  for (const offset of zipBytes.keys()) {
    const flippedBytes = zipBytes.map((byte, index) => (index === offset ? byte ^ 1 : byte));
    const result = await parseImportBytes(flippedBytes, NOW, ignoreProgress).catch(
      (error: unknown) => error,
    );
    if (!(result instanceof ImportRefusal) && !isDeepStrictEqual(result, expectedImport)) {
      misreadOffsets.push(offset);
    }
  }

  expect(misreadOffsets).toEqual([]);
});

describe('an oversized file', () => {
  test.each([
    ['is not copied when its size is reported', MAX_IMPORT_BYTE_COUNT + 1, 0],
    ['is not read when its size is unknown until it is copied', null, 1],
  ])('%s', async (_title, reportedByteCount, expectedCopyCount) => {
    const phone = await createTestPhone();
    const file = {
      byteCount: MAX_IMPORT_BYTE_COUNT + 1,
      readChunk: jest.fn(),
      close: jest.fn().mockResolvedValue(undefined),
    };
    const open = jest.fn().mockResolvedValue(file);
    phone.services.fileTransfer.fileToPick = { name: 'large.json', reportedByteCount, open };
    await phone.getState().startImport();

    expect(phone.getState().importState).toMatchObject({
      reason: 'It is 65 MB, and the limit is 64 MB.',
    });
    expect(file.readChunk).not.toHaveBeenCalled();
    expect(open).toHaveBeenCalledTimes(expectedCopyCount);
    expect(file.close).toHaveBeenCalledTimes(expectedCopyCount);
  });
});

/** A zip of about 2 MB whose Habits.csv inflates to 2,000 MB, whatever size it declares. */
function buildZipBomb(declaredByteCount: number): Uint8Array {
  const Z_FULL_FLUSH = 3;
  const block = deflateRawSync(Buffer.alloc(10 * MEGABYTE), { finishFlush: Z_FULL_FLUSH });
  const deflated = Buffer.concat([...new Array<Buffer>(200).fill(block), deflateRawSync('')]);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = Object.assign(new ZipPassThrough('Habits.csv'), {
    compression: 8,
    size: declaredByteCount,
  });
  zip.add(entry);
  entry.ondata(null, new Uint8Array(deflated), true);
  zip.end();
  return Buffer.concat(chunks);
}

describe('inspect-import, with a heap of 128 MB', () => {
  /** Buffers are outside the heap limit, so the peak resident size is checked as well. */
  const PRINT_PEAK_MEMORY =
    'data:text/javascript,process.on("exit",()=>console.error("peakKb="+process.resourceUsage().maxRSS))';
  const MAX_PEAK_KB = 400 * 1024;
  const directory = mkdtempSync(join(tmpdir(), 'rondo-import-'));
  const path = join(directory, 'file');

  afterAll(() => rmSync(directory, { recursive: true }));

  function runInspectImport() {
    const nodeOptions = [
      '--max-old-space-size=128',
      '--import',
      'tsx',
      '--import',
      PRINT_PEAK_MEMORY,
    ];
    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      [...nodeOptions, 'dev/inspectImport.ts', path, '--today', '2027-01-11'],
      { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
    );
    return { status, stdout, stderr, peakKb: Number(/peakKb=(\d+)/.exec(stderr)?.[1]) };
  }

  test('prints the figures of a valid file', () => {
    writeFileSync(path, readFixture('format-1/export.json'));
    expect(JSON.parse(runInspectImport().stdout)).toEqual({
      taskCount: 2,
      eventCount: 5,
      skippedRowCount: 0,
      totalSec: 6380,
      occasionCount: 5,
      repetitionCount: 25,
      currentStreak: 5,
      longestStreak: 5,
      awardCodes: ['first_practice'],
    });
  });

  test.each([
    ['a file of 1 GB', () => truncateSync(path, 1024 * MEGABYTE), 'It is 1,024 MB'],
    [
      'a zip bomb',
      () => writeFileSync(path, buildZipBomb(2000 * MEGABYTE)),
      'Unpacked, it is 2,000 MB',
    ],
    [
      'a zip bomb with false sizes',
      () => writeFileSync(path, buildZipBomb(1000)),
      'The zip file is damaged',
    ],
  ])('refuses %s', (_title, writeFile, expectedCause) => {
    writeFileSync(path, '');
    writeFile();
    const { status, stderr, peakKb } = runInspectImport();
    expect(stderr).toContain(`This file is not a valid practice export\n${expectedCause}`);
    expect(status).toBe(1);
    expect(peakKb).toBeLessThan(MAX_PEAK_KB);
  });
});
