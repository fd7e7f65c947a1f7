import { crc32 } from '@exodus/bytes/crc.js';
import { Unzip, UnzipInflate } from 'fflate';

import { checkByteCount } from './importLimits';
import { ImportRefusal } from './ImportRefusal';
import type { ProgressCallback } from './progress';
import { readZipDirectory } from './zipDirectory';

/** Deflate expands at most about 1,000 times, so one chunk unpacks to at most about 8 MB. */
const BYTES_PER_CHUNK = 8 * 1024;

function createDamagedRefusal(): ImportRefusal {
  return new ImportRefusal('The zip file is damaged or incomplete. Export it again.');
}

function refuseZipErrors<Result>(readZip: () => Result): Result {
  try {
    return readZip();
  } catch (error) {
    throw error instanceof ImportRefusal ? error : createDamagedRefusal();
  }
}

/**
 * Unpacks the entries whose path matches `pathPattern`. The declared sizes are checked against the
 * limit first, and unpacking stops as soon as an entry exceeds its declared size. An entry whose
 * path, size or checksum differs from the zip's directory is refused.
 */
export async function unzipFiles(
  zipBytes: Uint8Array,
  pathPattern: RegExp,
  onProgress: ProgressCallback,
): Promise<Map<string, Uint8Array>> {
  const directory = refuseZipErrors(() => readZipDirectory(zipBytes));
  const totalByteCount = Array.from(directory.values()).reduce(
    (sum, entry) => sum + entry.byteCount,
    0,
  );
  checkByteCount(totalByteCount, 'Unpacked, it is');

  const expectedPaths = Array.from(directory.keys()).filter(path => pathPattern.test(path));
  const pendingPaths = new Set(expectedPaths);
  const filesByPath = new Map<string, Uint8Array>();
  const unzip = new Unzip(entry => {
    if (!pathPattern.test(entry.name)) {
      return;
    }
    const declaredEntry = directory.get(entry.name);
    if (!declaredEntry || !pendingPaths.delete(entry.name)) {
      throw createDamagedRefusal();
    }
    const bytes = new Uint8Array(declaredEntry.byteCount);
    let byteCount = 0;
    entry.ondata = (error, chunk, isFinal) => {
      if (error || byteCount + chunk.length > bytes.length) {
        throw createDamagedRefusal();
      }
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
      if (isFinal && byteCount === bytes.length && crc32(bytes) === declaredEntry.checksum) {
        filesByPath.set(entry.name, bytes);
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < zipBytes.length; offset += BYTES_PER_CHUNK) {
    const endOffset = Math.min(offset + BYTES_PER_CHUNK, zipBytes.length);
    const isFinal = endOffset === zipBytes.length;
    refuseZipErrors(() => unzip.push(zipBytes.subarray(offset, endOffset), isFinal));
    await onProgress(endOffset / zipBytes.length);
  }
  if (filesByPath.size < expectedPaths.length) {
    throw createDamagedRefusal();
  }
  return filesByPath;
}
