import { TextDecoder as Utf8Decoder } from '@exodus/bytes/encoding-lite.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { ImportRefusal } from './ImportRefusal';
import type { ProgressCallback } from './progress';

const BYTES_PER_CHUNK = 256 * 1024;

/** An unpaired surrogate becomes U+FFFD, so that one damaged note cannot block an export. */
export function encodeUtf8(text: string): Uint8Array {
  return utf8fromStringLoose(text);
}

/** Strips a byte order mark, and refuses bytes that are not UTF-8. */
export async function decodeUtf8(bytes: Uint8Array, onProgress: ProgressCallback): Promise<string> {
  const decoder = new Utf8Decoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CHUNK) {
    const endOffset = Math.min(offset + BYTES_PER_CHUNK, bytes.length);
    const stream = endOffset < bytes.length;
    try {
      parts.push(decoder.decode(bytes.subarray(offset, endOffset), { stream }));
    } catch {
      throw new ImportRefusal(
        'It is not UTF-8 text. If it came from a spreadsheet, save it again as “CSV UTF-8”.',
      );
    }
    await onProgress(endOffset / bytes.length);
  }
  return parts.join('');
}
