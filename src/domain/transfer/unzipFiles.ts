import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { checkByteCount } from './importLimits';
import { ImportRefusal } from './ImportRefusal';
import type { ProgressCallback } from './progress';

/** Deflate expands at most about 1,000 times, so one chunk unpacks to at most about 8 MB. */
const BYTES_PER_CHUNK = 8 * 1024;
const MAX_ENTRY_COUNT = 10_000;

function createDamagedRefusal(): ImportRefusal {
  return new ImportRefusal('The zip file is damaged or incomplete. Export it again.');
}

function refuseZipErrors(readZip: () => void): void {
  try {
    readZip();
  } catch (error) {
    throw error instanceof ImportRefusal ? error : createDamagedRefusal();
  }
}

/** The unpacked size of each entry, by path, as the zip's directory declares it. Unpacks nothing. */
function readDeclaredSizes(zipBytes: Uint8Array): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  let entryCount = 0;
  refuseZipErrors(() =>
    unzipSync(zipBytes, {
      filter({ name, originalSize }) {
        entryCount += 1;
        if (entryCount > MAX_ENTRY_COUNT) {
          throw new ImportRefusal('The zip file holds far more files than a Loop export does.');
        }
        sizesByPath.set(name, originalSize);
        return false;
      },
    }),
  );
  return sizesByPath;
}

/**
 * Unpacks the entries whose path matches `pathPattern`. The declared sizes are checked against the
 * limit first, and unpacking stops as soon as an entry exceeds its declared size.
 */
export async function unzipFiles(
  zipBytes: Uint8Array,
  pathPattern: RegExp,
  onProgress: ProgressCallback,
): Promise<Map<string, Uint8Array>> {
  const sizesByPath = readDeclaredSizes(zipBytes);
  const totalByteCount = Array.from(sizesByPath.values()).reduce((sum, size) => sum + size, 0);
  checkByteCount(totalByteCount, 'Unpacked, it is');

  const expectedPaths = Array.from(sizesByPath.keys()).filter(path => pathPattern.test(path));
  const pendingPaths = new Set(expectedPaths);
  const filesByPath = new Map<string, Uint8Array>();
  const unzip = new Unzip(entry => {
    if (!pendingPaths.delete(entry.name)) {
      return;
    }
    const bytes = new Uint8Array(sizesByPath.get(entry.name) ?? 0);
    let byteCount = 0;
    entry.ondata = (error, chunk, isFinal) => {
      if (error || byteCount + chunk.length > bytes.length) {
        throw createDamagedRefusal();
      }
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
      if (isFinal && byteCount === bytes.length) {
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
