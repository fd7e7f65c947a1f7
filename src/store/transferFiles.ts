/** Moves files in and out in chunks, and keeps the UI responsive meanwhile. */
import type { TextWriter } from '../domain/transfer/exportFile';
import { checkByteCount } from '../domain/transfer/importLimits';
import type { ProgressCallback } from '../domain/transfer/progress';
import { encodeUtf8 } from '../domain/transfer/utf8';
import type { Clock } from '../services/Clock';
import type { FileTransfer, PickedFile } from '../services/FileTransfer';

const BYTES_PER_CHUNK = 256 * 1024;
/** A yield costs up to a frame, so work continues for this long between two of them. */
const MAX_BLOCKING_MS = 40;

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

export type FileFormat = keyof typeof MIME_TYPES;

/** Lets React render and touches arrive. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Calls `showProgress` and yields whenever the work has run for `MAX_BLOCKING_MS`. */
export function createYieldingProgress(
  clock: Clock,
  showProgress: (fraction: number) => void,
): ProgressCallback {
  let resumedAtMs = clock.getNowMs();
  return async fraction => {
    if (Math.abs(clock.getNowMs() - resumedAtMs) >= MAX_BLOCKING_MS) {
      showProgress(fraction);
      await yieldToEventLoop();
      resumedAtMs = clock.getNowMs();
    }
  };
}

/** Refuses an oversized file before it is copied, or before it is read if its size was unknown. */
export async function readPickedFile(
  pickedFile: PickedFile,
  onProgress: ProgressCallback,
): Promise<Uint8Array> {
  checkByteCount(pickedFile.reportedByteCount ?? 0);
  const file = await pickedFile.open();
  try {
    checkByteCount(file.byteCount);
    const bytes = new Uint8Array(file.byteCount);
    for (let offset = 0; offset < bytes.length;) {
      const chunk = await file.readChunk(offset, Math.min(BYTES_PER_CHUNK, bytes.length - offset));
      if (chunk.length === 0) {
        throw new Error(`file ended at offset ${offset}, expected ${bytes.length} bytes`);
      }
      bytes.set(chunk, offset);
      offset += chunk.length;
      await onProgress(offset / bytes.length);
    }
    return bytes;
  } finally {
    await file.close().catch((error: unknown) => console.warn('Removing the copy failed', error));
  }
}

/** Writes `baseName.format` through `writeContent`, then opens the share sheet. */
export async function shareTextFile(
  fileTransfer: FileTransfer,
  baseName: string,
  format: FileFormat,
  writeContent: (writeText: TextWriter) => Promise<void>,
): Promise<{ outcome: 'shared' | 'cancelled'; byteCount: number }> {
  const file = await fileTransfer.createFile(`${baseName}.${format}`, MIME_TYPES[format]);
  let byteCount = 0;
  await writeContent(text => {
    const bytes = encodeUtf8(text);
    byteCount += bytes.length;
    return file.appendChunk(bytes);
  });
  return { outcome: await file.share(), byteCount };
}
